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
import { createExample } from './lessons';
import StepCard from './StepCard';
import StepProgress from './StepProgress';
import { useHeldCube } from './useHeldCube';

export default function LessonScreen({ navigation, route }) {
  const { lessonId } = route.params;
  const lessonIndex = LESSONS.findIndex(({ id }) => id === lessonId);
  const lesson = LESSONS[lessonIndex];
  const { puzzle, heldState, heldPalette } = useHeldCube();
  const isDone = useAppStore((store) => Boolean(store.lessons[lessonId]?.done));
  const setLessonDone = useAppStore((store) => store.setLessonDone);
  const [stepIndex, setStepIndex] = useState(0);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const step = lesson.steps[stepIndex];
  const stepCount = lesson.steps.length;
  const isLastStep = stepIndex === stepCount - 1;
  const example = useMemo(() => createExample(lesson, step, heldState), [lesson, step, heldState]);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function finishLesson() {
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
        variant="secondary"
        icon={isDone ? undefined : 'check'}
        label={isDone ? 'Mark not done' : 'Mark done'}
        style={styles.button}
        onPress={() => setLessonDone(lessonId, !isDone)}
      />
      <Button
        label={isLastStep ? 'Finish lesson' : 'Next step'}
        style={styles.button}
        onPress={isLastStep ? finishLesson : () => setStepIndex(stepIndex + 1)}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <ExamplePlayer puzzle={puzzle} example={example}>
        <StepCard
          step={step}
          stepIndex={stepIndex}
          stepCount={stepCount}
          palette={heldPalette}
          onPrevious={() => setStepIndex(stepIndex - 1)}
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
