import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { createTimeline } from '../../components/playback/timeline';
import PuzzlePicture from '../../components/PuzzlePicture';
import Touchable from '../../components/Touchable';
import { formatColorText } from '../../puzzles/palette';
import { SPACING } from '../../theme/tokens';
import { createThumbnailExample, formatStepPosition } from './lessons';
import { useHeldCube } from './useHeldCube';

const PICTURE_TURN_FRACTION = 0.3;

/** A lesson in the list, pictured by its first step. `stepIndex` is where the user left it. */
export default function LessonRow({ lesson, lessonNumber, stepIndex, isDone, onPress }) {
  const { puzzle, heldState, heldPalette } = useHeldCube();
  const picture = useMemo(() => {
    const example = createThumbnailExample(lesson, heldState);
    const dimmedIndices = createTimeline({ puzzle, ...example }).getDimmedIndices(0);
    return { state: example.state, move: example.moves[0], dimmedIndices };
  }, [puzzle, lesson, heldState]);
  const title = `${lessonNumber}. ${formatColorText(lesson.title, heldPalette)}`;
  const position = !isDone && stepIndex > 0 ? formatStepPosition(lesson, stepIndex) : null;
  const labelParts = [title, isDone ? 'done' : position];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={onPress}
    >
      <PuzzlePicture puzzle={puzzle} size={52} fraction={PICTURE_TURN_FRACTION} {...picture} />
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{formatColorText(lesson.summary, heldPalette)}</AppText>
        {position && (
          <AppText variant="caption" color="primary">
            {position}
          </AppText>
        )}
      </View>
      <Icon
        name={isDone ? 'check-circle' : 'chevron-right'}
        color={isDone ? 'success' : 'mutedText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap, paddingVertical: 4 },
  texts: { flex: 1 },
});
