import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import COLOR_SCHEMES from '../../data/colorSchemes.json';
import { usePalette } from '../../theme/usePalette';
import ColorSwatch from './ColorSwatch';

const SWATCH_SIZE = 14;
const SWATCH_GAP = 3;
const SWATCHES_PER_ROW = 6;

export default function ColorSchemeRow({ colorSchemeId }) {
  const navigation = useNavigation();
  const palette = usePalette({ colorSchemeId });
  return (
    <ListRow
      label={COLOR_SCHEMES[colorSchemeId].name}
      onPress={() => navigation.navigate('ColorScheme', { colorSchemeId })}
    >
      <View style={styles.swatches}>
        {Object.entries(palette).map(([code, { hex }]) => (
          <ColorSwatch key={code} hex={hex} size={SWATCH_SIZE} />
        ))}
      </View>
      <Icon name="chevron-right" color="mutedText" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  swatches: {
    width: SWATCHES_PER_ROW * (SWATCH_SIZE + SWATCH_GAP),
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SWATCH_GAP,
  },
});
