import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import HoldSurface, { PHASE_COLORS } from '../../../components/timing/HoldSurface';
import TimeDigits from '../../../components/timing/TimeDigits';
import { useHoldTimer } from '../../../components/timing/useHoldTimer';
import TopBar from '../../../components/TopBar';
import { useSafeHeight } from '../../../components/useSafeHeight';
import { formatCount } from '../../../puzzles/text';
import { formatTime } from '../../../times/results';
import AlgorithmDialog from './AlgorithmDialog';
import AttemptCard from './AttemptCard';
import ScramblePanel from './ScramblePanel';
import { useCaseScramble } from './useCaseScramble';
import { useLatestAttempt } from './useLatestAttempt';

const MIN_REGULAR_HEIGHT = 700;
const COMPACT_DIGIT_SIZE = 64;

/** Presents and times `cases`, a memoised array that is not empty. */
export default function TrainingSession({ cases, onChooseCases }) {
  const isCompact = useSafeHeight() < MIN_REGULAR_HEIGHT;
  const scramble = useCaseScramble(cases);
  const { attempt, saveAttempt, deleteAttempt, restoreAttempt } = useLatestAttempt();
  const [revealedCase, setRevealedCase] = useState(null);
  const timer = useHoldTimer({
    disabled: !scramble.moves,
    onStop({ ms }) {
      saveAttempt(scramble.lastLayerCase, ms);
      scramble.advance();
    },
  });
  const savedAttempt = attempt?.isDeleted ? null : attempt;

  const header = (
    <TopBar title="Case trainer" subtitle={formatCount(cases.length, 'case')}>
      <IconButton icon="refresh" label="Skip this case" onPress={scramble.advance} />
      <IconButton icon="format-list-checks" label="Choose cases" onPress={onChooseCases} />
    </TopBar>
  );
  const footer = (
    <>
      {attempt && (
        <AttemptCard
          attempt={attempt}
          onOpen={() => setRevealedCase(attempt.lastLayerCase)}
          onDelete={deleteAttempt}
          onRestore={restoreAttempt}
        />
      )}
      <Button
        variant="secondary"
        icon="eye-outline"
        label="Show algorithm"
        compact={isCompact}
        disabled={!scramble.moves}
        onPress={() => setRevealedCase(scramble.lastLayerCase)}
      />
    </>
  );

  return (
    <>
      <HoldSurface timer={timer}>
        <Screen header={header} footer={footer}>
          <ScramblePanel scramble={scramble} isCompact={isCompact} />
          <View style={styles.result}>
            <View style={styles.badge}>
              {savedAttempt?.isBest && <Badge tone="success" icon="trophy" label="New best" />}
            </View>
            <TimeDigits
              text={formatTime(savedAttempt?.ms ?? 0)}
              size={isCompact ? COMPACT_DIGIT_SIZE : undefined}
              color={PHASE_COLORS[timer.phase]}
            />
            <AppText variant="secondary">
              {scramble.moves ? 'Hold until green, then let go' : 'The timer needs a scramble'}
            </AppText>
          </View>
        </Screen>
      </HoldSurface>
      {revealedCase && (
        <AlgorithmDialog lastLayerCase={revealedCase} onClose={() => setRevealedCase(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: { minHeight: 24 },
});
