import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import Touchable from './Touchable';

/** A bordered surface, which is a button when it has `onPress`. */
export default function Card({ style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, borderWidth: 1, borderRadius: RADII.card },
});
