import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import LESSONS from '../../data/lessons.json';
import { formatColorText } from '../../puzzles/palette';
import { useAppStore } from '../../store/useAppStore';
import { SPACING } from '../../theme/tokens';
import ExamplePlayer from './ExamplePlayer';
import HelpDialog from './HelpDialog';
import { createExample, findStartStepIndex } from './lessons';
import StepCard from './StepCard';
import StepProgress from './StepProgress';
import { useHeldCube } from './useHeldCube';

/** Shows `params.lessonId` from its saved step, or from the one that teaches `params.caseId`. */
export default function LessonScreen({ navigation, route }) {
  const { lessonId, caseId } = route.params;
  const lessonIndex = LESSONS.findIndex(({ id }) => id === lessonId);
  const lesson = LESSONS[lessonIndex];
  const { puzzle, heldState, heldPalette } = useHeldCube();
  const progress = useAppStore((store) => store.lessons);
  const setLessonDone = useAppStore((store) => store.setLessonDone);
  const setLessonStep = useAppStore((store) => store.setLessonStep);
  const [stepIndex, setStepIndex] = useState(() => findStartStepIndex(lesson, progress, caseId));
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const isDone = Boolean(progress[lessonId]?.done);
  const step = lesson.steps[stepIndex];
  const stepCount = lesson.steps.length;
  const isLastStep = stepIndex === stepCount - 1;
  const example = useMemo(() => createExample(lesson, step, heldState), [lesson, step, heldState]);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function showStep(index) {
    setStepIndex(index);
    setLessonStep(lessonId, index);
  }

  function finishLesson() {
    setLessonStep(lessonId, 0);
    if (!isDone) setLessonDone(lessonId, true);
    navigation.goBack();
  }

  const header = (
    <>
      <TopBar
        title={formatColorText(lesson.title, heldPalette)}
        subtitle={`Lesson ${lessonIndex + 1} of ${LESSONS.length}${isDone ? ' · Done' : ''}`}
      >
        <IconButton icon="lifebuoy" label="Help with my cube" onPress={() => setIsHelpOpen(true)} />
      </TopBar>
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
    </>
  );
  const footer = (
    <View style={styles.footer}>
      <Button
        dense
        variant="secondary"
        icon={isDone ? undefined : 'check'}
        label={isDone ? 'Mark not done' : 'Mark done'}
        style={styles.button}
        onPress={() => setLessonDone(lessonId, !isDone)}
      />
      <Button
        dense
        label={isLastStep ? 'Finish lesson' : 'Next step'}
        style={styles.button}
        onPress={isLastStep ? finishLesson : () => showStep(stepIndex + 1)}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <ExamplePlayer puzzle={puzzle} example={example}>
        <StepCard
          lesson={lesson}
          stepIndex={stepIndex}
          palette={heldPalette}
          onPrevious={() => showStep(stepIndex - 1)}
        />
      </ExamplePlayer>
      {isHelpOpen && <HelpDialog onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.smallGap },
  button: { flex: 1 },
});
