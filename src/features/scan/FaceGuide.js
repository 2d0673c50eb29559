import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { describeStep } from './describeStep';
import { getScanSteps } from './scanSteps';
import TurnPicture from './TurnPicture';

/** Says how to hold the cube, what to check, or why the face should be retaken. */
export default function FaceGuide({ session, palette, isCompact }) {
  const { colors } = useTheme();
  const { title, hint, isProblem, turnDirection } = describeStep(session, palette);
  useAnnouncement(`${title}. ${hint}`);
  const pictureSize = isCompact ? 60 : 84;
  const problemStyle = { backgroundColor: colors.warningContainer, borderColor: colors.warning };
  return (
    <Card style={[styles.card, isProblem && problemStyle]}>
      <View style={[styles.picture, { width: pictureSize, height: pictureSize }]}>
        {isProblem ? (
          <Icon name="alert-outline" size={36} color="warning" />
        ) : (
          <TurnPicture
            heldState={getScanSteps()[session.step].heldState}
            direction={turnDirection}
            size={pictureSize}
          />
        )}
      </View>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant={isCompact ? 'caption' : 'strong'}>{title}</AppText>
        <AppText variant="secondary" color={isProblem ? 'text' : 'mutedText'}>
          {hint}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    padding: 6,
    paddingRight: SPACING.smallGap,
  },
  picture: { alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, gap: 2 },
});
