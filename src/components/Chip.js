import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import Badge from './Badge';
import Touchable from './Touchable';

/** A pressable badge, such as a filter or a stage, inside a full-size touch target. */
export default function Chip({ label, icon, tone = 'neutral', selected = false, ...props }) {
  return (
    <Touchable aria-label={label} aria-selected={selected} style={styles.target} {...props}>
      <Badge label={label} icon={icon} tone={selected ? 'selected' : tone} style={styles.pill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: 4,
  },
  pill: { paddingVertical: 6, paddingHorizontal: 12, justifyContent: 'center' },
});
