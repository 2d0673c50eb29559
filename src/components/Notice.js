import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

const ICONS = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline message with an optional action and an optional dismiss button. */
export default function Notice({
  tone = 'primary',
  message,
  actionLabel,
  onAction,
  onDismiss,
  style,
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={ICONS[tone]} size={20} color={foreground} />
      <AppText role="alert" aria-live="polite" variant="secondary" color="text" style={styles.text}>
        {message}
      </AppText>
      {onAction && <Button compact variant="text" label={actionLabel} onPress={onAction} />}
      {onDismiss && <IconButton plain icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gap,
    borderRadius: RADII.card,
  },
  text: { flex: 1, padding: 10 },
});
