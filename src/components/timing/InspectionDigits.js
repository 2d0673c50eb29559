import { useKeepAwake } from 'expo-keep-awake';
import { getInspectionPenalty, INSPECTION_CUES_MS, INSPECTION_MS } from '../../times/holdTimer';
import AppText from '../AppText';
import TimeDigits from './TimeDigits';
import { useFrameValue } from './useFrameValue';

const PENALTY_LABELS = { plus2: '+2', dnf: 'DNF' };

/** The inspection countdown with its cues. `color` replaces the colour of the digits. */
export default function InspectionDigits({ startMs, color }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const seconds = useFrameValue(() =>
    Math.max(0, Math.floor((performance.now() - startMs) / 1000)),
  );
  const penaltyLabel = PENALTY_LABELS[getInspectionPenalty(seconds * 1000)];
  const cueMs = INSPECTION_CUES_MS.findLast((ms) => seconds * 1000 >= ms);
  const cueColor = cueMs ? 'warning' : undefined;
  return (
    <>
      <AppText aria-live="polite" variant="title" color={cueColor ?? 'mutedText'}>
        {cueMs ? `${cueMs / 1000} seconds` : 'Inspection'}
      </AppText>
      <TimeDigits
        text={penaltyLabel ?? String(INSPECTION_MS / 1000 - seconds)}
        color={color ?? cueColor}
      />
    </>
  );
}
