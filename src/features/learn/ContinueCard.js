import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import LESSONS from '../../data/lessons.json';
import { formatColorText } from '../../puzzles/palette';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatStepPosition, getSavedStepIndex, summarizeProgress } from './lessons';
import { useHeldCube } from './useHeldCube';

/** Opens the first lesson that is not done in `progress`, or says that all are. */
export default function ContinueCard({ progress, onOpenLesson }) {
  const { colors } = useTheme();
  const { heldPalette } = useHeldCube();
  const { doneCount, nextIndex } = summarizeProgress(progress);

  if (nextIndex === -1) {
    return (
      <Card style={[styles.card, { backgroundColor: colors.successContainer }]}>
        <Icon name="trophy" size={40} color="success" />
        <View style={styles.texts}>
          <AppText variant="title" color="success">
            Every lesson done
          </AppText>
          <AppText variant="secondary" color="text">
            Scramble your cube and solve it again, or make a pattern.
          </AppText>
        </View>
      </Card>
    );
  }

  const lesson = LESSONS[nextIndex];
  const stepIndex = getSavedStepIndex(lesson, progress);
  const isFirstVisit = doneCount === 0 && stepIndex === 0;
  const description =
    stepIndex === 0
      ? lesson.summary
      : `${formatStepPosition(lesson, stepIndex)}: ${formatColorText(lesson.steps[stepIndex].title, heldPalette)}`;
  return (
    <Card
      style={[styles.card, { backgroundColor: colors.primary, borderColor: colors.primary }]}
      onPress={() => onOpenLesson(lesson)}
    >
      <View style={styles.texts}>
        <AppText variant="label" color="onPrimary">
          {`${isFirstVisit ? 'Start' : 'Continue'} · Lesson ${nextIndex + 1}`}
        </AppText>
        <AppText variant="headline" color="onPrimary">
          {formatColorText(lesson.title, heldPalette)}
        </AppText>
        <AppText variant="secondary" color="onPrimary">
          {formatColorText(description, heldPalette)}
        </AppText>
      </View>
      <Icon name="play-circle" size={48} color="onPrimary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1, gap: 2 },
});
