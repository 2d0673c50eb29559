import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { MAX_DENSE_FONT_SCALE, RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** An icon over its label, sharing a row equally with its siblings. */
export default function ActionButton({ icon, label, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.border }]}
      {...props}
    >
      <Icon name={icon} />
      <AppText
        adjustsFontSizeToFit
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.smallGap,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  label: { fontSize: 12 },
});
