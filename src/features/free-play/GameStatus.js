import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import RunningDigits from '../../components/timing/RunningDigits';
import TimeDigits from '../../components/timing/TimeDigits';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useSafeHeight } from '../../components/useSafeHeight';
import { formatCount } from '../../puzzles/text';
import { formatTime } from '../../times/results';
import { isRaceStarted } from './game';
import { useBestTime } from './useBestTime';

const MIN_REGULAR_HEIGHT = 740;
const REGULAR_LAYOUT = { digitSize: 46, minHeight: 92 };
const COMPACT_LAYOUT = { digitSize: 32, minHeight: 60 };

function describeCube({ moves, race }, isSolved) {
  if (isRaceStarted(race)) return `Racing · ${formatCount(moves.length, 'turn')}`;
  if (race) return 'Your first turn starts the clock';
  if (moves.length > 0) return isSolved ? 'Solved' : 'Keep going';
  return isSolved ? 'Swipe a layer, or scramble' : 'Scrambled';
}

/** The race clock or the turn counter, or the progress of `scrambleRequest` while there is one. */
export default function GameStatus({ game, cube, isSolved, scrambleRequest }) {
  const isCompact = useSafeHeight() < MIN_REGULAR_HEIGHT;
  const { digitSize, minHeight } = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const bestMs = useBestTime(game.puzzle.id);
  const bestText = bestMs === null ? '' : ` · best ${formatTime(bestMs)}`;
  const counterStyle = { fontSize: digitSize * 0.75, lineHeight: Math.round(digitSize * 1.15) };
  const description = describeCube(cube, isSolved);
  const turnText = formatCount(cube.moves.length, 'turn');
  useAnnouncement(cube.race ? description : `${turnText}. ${description}`);

  return (
    <View style={[styles.status, { minHeight }]}>
      {scrambleRequest.status === 'pending' && (
        <Notice
          tone="neutral"
          message="Scrambling…"
          actionLabel="Cancel"
          onAction={scrambleRequest.cancel}
        />
      )}
      {scrambleRequest.status === 'failed' && (
        <Notice
          tone="error"
          message="The cube could not be scrambled."
          actionLabel="Retry"
          onAction={scrambleRequest.retry}
        />
      )}
      {scrambleRequest.status === 'idle' && (
        <>
          {isRaceStarted(cube.race) && (
            <RunningDigits getElapsedMs={game.getElapsedMs} size={digitSize} />
          )}
          {cube.race?.elapsedMs === null && <TimeDigits text={formatTime(0)} size={digitSize} />}
          {!cube.race && (
            <AppText
              aria-live="polite"
              variant="statistic"
              align="center"
              allowFontScaling={false}
              style={counterStyle}
            >
              {turnText}
            </AppText>
          )}
          <AppText
            adjustsFontSizeToFit
            aria-live="polite"
            variant="secondary"
            align="center"
            numberOfLines={1}
          >
            {description + (cube.race ? bestText : '')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'center' } });
