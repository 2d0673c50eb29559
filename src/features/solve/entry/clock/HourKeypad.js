import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import { HOUR_COUNT } from '../../../../puzzles/clock/dials';
import { MAX_DENSE_FONT_SCALE, RADII, TOUCH_TARGET_SIZE } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';

const HOURS = Array.from({ length: HOUR_COUNT }, (_, hour) => hour);
const DEGREES_PER_HOUR = 360 / HOUR_COUNT;

/** The hours from 0 to 11, each with the direction in which its hand points. */
export default function HourKeypad({ selectedHour, onSelect }) {
  const { colors } = useTheme();
  return (
    <Card role="radiogroup" aria-label="Hour of the selected dial" style={styles.keypad}>
      {HOURS.map((hour) => {
        const isSelected = hour === selectedHour;
        return (
          <Touchable
            key={hour}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${hour || HOUR_COUNT} o’clock`}
            testID={`hour-${hour}`}
            style={[styles.key, isSelected && { backgroundColor: colors.primary }]}
            onPress={() => onSelect(hour)}
          >
            <View style={{ transform: [{ rotate: `${hour * DEGREES_PER_HOUR}deg` }] }}>
              <Icon name="arrow-up" size={14} color={isSelected ? 'onPrimary' : 'mutedText'} />
            </View>
            <AppText
              variant="title"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            >
              {hour}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', padding: 3 },
  key: {
    width: '16.6%',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.token,
  },
});
