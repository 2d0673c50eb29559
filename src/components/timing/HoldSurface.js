import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatTime } from '../../times/results';
import AppText from '../AppText';
import Button from '../Button';
import InspectionDigits from './InspectionDigits';
import RunningDigits from './RunningDigits';
import TimeDigits from './TimeDigits';

/** The colour role of the digits in the phases that have one. */
export const PHASE_COLORS = { pressed: 'success', holding: 'error', ready: 'success' };

/**
 * Wraps a screen and gives `timer`, from useHoldTimer, every touch that no control takes. From the
 * end of the hold until the solve stops, it covers the screen with the digits.
 * Render dialogs outside it, because their touches would bubble up to it.
 */
export default function HoldSurface({ timer, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { phase, inspectionStartMs } = timer;
  const isInspecting = inspectionStartMs !== null;
  const isCovered = isInspecting || phase === 'ready' || phase === 'running';

  function renderDigits() {
    if (phase === 'running') return <RunningDigits getElapsedMs={timer.getElapsedMs} />;
    const color = PHASE_COLORS[phase];
    return (
      <>
        {isInspecting ? (
          <InspectionDigits startMs={inspectionStartMs} color={color} />
        ) : (
          <TimeDigits text={formatTime(0)} color={color} />
        )}
        <AppText variant="secondary" style={styles.hint}>
          {phase === 'ready' ? 'Let go to start' : 'Hold until green, then let go'}
        </AppText>
      </>
    );
  }

  // A view that a touch began on stays mounted until the touch ends, or its end is never reported.
  return (
    <View testID="hold-surface" collapsable={false} style={styles.fill} {...timer.responderProps}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {(isCovered || phase === 'stopped') && (
        <View
          collapsable={false}
          style={[styles.cover, isCovered && { backgroundColor: colors.background }]}
        >
          {isCovered && <View style={styles.digits}>{renderDigits()}</View>}
          {isInspecting && (
            <Button
              variant="text"
              label="Cancel"
              style={[styles.cancelButton, { top: insets.top + SPACING.smallGap }]}
              onPress={timer.reset}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, userSelect: 'none' },
  cover: { position: 'absolute', inset: 0, justifyContent: 'center' },
  digits: { alignItems: 'center', pointerEvents: 'none' },
  hint: { position: 'absolute', top: '100%' },
  cancelButton: { position: 'absolute', left: SPACING.smallGap },
});
