import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { useAppStore } from '../../../store/useAppStore';
import { MAX_DENSE_FONT_SCALE, RADII, SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useOpenVariant } from '../useOpenVariant';
import { formatVariant } from '../variants';
import VariantText from '../VariantText';

export default function VariantRow({ lastLayerCase, variantIndex, isPreferred }) {
  const { colors } = useTheme();
  const openVariant = useOpenVariant();
  const setPreferredVariant = useAppStore((store) => store.setPreferredVariant);
  const name = `Variant ${variantIndex + 1}`;
  const color = isPreferred ? 'primary' : 'mutedText';
  const backgroundColor = isPreferred ? colors.primaryContainer : colors.background;
  return (
    <View style={[styles.row, { backgroundColor }]}>
      <Touchable
        role="radio"
        aria-label={`${name}: ${formatVariant(lastLayerCase, variantIndex)}`}
        aria-checked={isPreferred}
        style={styles.choice}
        onPress={() => setPreferredVariant(lastLayerCase.id, variantIndex)}
      >
        <Icon name={isPreferred ? 'star' : 'star-outline'} size={24} color={color} />
        <View style={styles.texts}>
          <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
            {isPreferred ? `${name} · Preferred` : name}
          </AppText>
          <VariantText lastLayerCase={lastLayerCase} variantIndex={variantIndex} />
        </View>
      </Touchable>
      <IconButton
        icon="play"
        label={`Play variant ${variantIndex + 1}`}
        onPress={() => openVariant(lastLayerCase, variantIndex)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.smallGap,
    borderRadius: RADII.iconButton,
  },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    padding: SPACING.smallGap,
    minHeight: 60,
  },
  texts: { flex: 1 },
});
