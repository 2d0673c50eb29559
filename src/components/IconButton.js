import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A square button. `label` is read by screen readers; `plain` drops the frame. */
export default function IconButton({ icon, label, color, selected, plain, style, ...props }) {
  const { colors } = useTheme();
  const frameStyle = {
    borderWidth: 1,
    borderColor: selected ? colors.primary : colors.border,
    backgroundColor: selected ? colors.primaryContainer : colors.surface,
  };
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      style={[styles.button, !plain && frameStyle, style]}
      {...props}
    >
      <Icon name={icon} color={color ?? (selected ? 'primary' : 'text')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconButton,
  },
});
