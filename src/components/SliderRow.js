import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';

/** `range` is `{ min, max, step }`. `inline` puts both texts beside the slider, not above it. */
export default function SliderRow({ label, valueText, range, value, inline, onChange }) {
  const { colors } = useTheme();
  const slider = (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuetext={valueText}
      style={[styles.slider, inline && styles.inlineSlider]}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      value={value}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      onValueChange={onChange}
    />
  );
  return (
    <View>
      <View style={styles.row}>
        <AppText variant={inline ? 'secondary' : 'body'}>{label}</AppText>
        {inline && slider}
        <AppText variant="secondary" style={styles.valueText}>
          {valueText}
        </AppText>
      </View>
      {!inline && slider}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.smallGap,
  },
  slider: { height: TOUCH_TARGET_SIZE },
  inlineSlider: { flex: 1 },
  valueText: { fontVariant: ['tabular-nums'] },
});
