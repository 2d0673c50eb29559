import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export default function PenaltyButton({ label, selected, onPress }) {
  const { colors } = useTheme();
  const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.primary };
  return (
    <Card
      aria-label={label}
      aria-selected={selected}
      style={[styles.button, selected && selectedStyle]}
      onPress={onPress}
    >
      <AppText variant="strong" color={selected ? 'onPrimary' : 'text'}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 56,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: RADII.iconButton,
  },
});
