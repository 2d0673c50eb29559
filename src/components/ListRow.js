import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row with an optional icon and description. `children` go at its end, in place of the chevron. */
export default function ListRow({ label, description, icon, color, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon && <Icon name={icon} color={color ?? 'mutedText'} />}
      <View style={styles.texts}>
        <AppText color={color}>{label}</AppText>
        {description && <AppText variant="secondary">{description}</AppText>}
      </View>
      {children ?? (props.onPress && <Icon name="chevron-right" color="mutedText" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 4,
  },
  texts: { flex: 1 },
});
