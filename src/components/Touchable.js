import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/tokens';

/** The base of every control: a button role, a pressed state and a disabled state. */
export default function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
