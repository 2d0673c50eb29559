import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { formatCaseTitle } from '../../../puzzles/lastLayerCases';
import { RADII } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import CaseDiagram from '../CaseDiagram';

export default function CaseTile({ lastLayerCase, isSelected, onPress }) {
  const { colors } = useTheme();
  const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.primaryContainer };
  return (
    <Touchable
      role="checkbox"
      aria-label={`${formatCaseTitle(lastLayerCase)}, ${lastLayerCase.name}`}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && selectedStyle]}
      onPress={onPress}
    >
      <CaseDiagram lastLayerCase={lastLayerCase} size={54} />
      <View style={styles.caption}>
        {isSelected && <Icon name="check" size={15} color="primary" />}
        <AppText variant="caption" color={isSelected ? 'primary' : 'mutedText'}>
          {lastLayerCase.label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 4,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.iconButton,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
