import { StyleSheet, View } from 'react-native';
import { TONES } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';

/** A short status in a pill. `tone` is a key of TONES. */
export default function Badge({ label, icon, tone = 'primary', style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText variant="caption" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 15,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
