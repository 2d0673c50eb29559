import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';

/** A small label over a number. `variant`, `color` and `align` are those of AppText. */
export default function Figure({ label, value, variant = 'title', color, align }) {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <AppText variant="label" color={color} align={align} numberOfLines={1}>
        {label}
      </AppText>
      <AppText
        adjustsFontSizeToFit
        variant={variant}
        color={color}
        align={align}
        numberOfLines={1}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ value: { fontVariant: ['tabular-nums'] } });
