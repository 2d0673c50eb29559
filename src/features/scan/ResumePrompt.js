import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PuzzlePicture from '../../components/PuzzlePicture';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { useIsCompact } from '../../components/useIsCompact';
import { getPuzzle } from '../../puzzles/catalog';
import { isUnfinishedScan } from '../../store/documents/scan';
import { createPartialDraft } from './scanDraft';
import { createSession } from './scanSession';
import { SCAN_PUZZLE_ID } from './scanSteps';

/** Asks whether the stored `scan` still shows the user's cube. */
export default function ResumePrompt({ scan, onResume, onRestart }) {
  const isCompact = useIsCompact();
  const { state } = createPartialDraft(createSession(scan.faces).faces);
  const progressText = isUnfinishedScan(scan)
    ? `You have scanned ${scan.faces.length} of 6 faces.`
    : 'Your last scan did not fit together. You can retake any face.';
  return (
    <Screen header={<TopBar title="Scan your cube" />}>
      <EmptyState
        picture={
          <PuzzlePicture
            puzzle={getPuzzle(SCAN_PUZZLE_ID)}
            state={state}
            size={isCompact ? 110 : 200}
          />
        }
        title="Same cube?"
        message={`${progressText} If you have turned a layer since, start again.`}
        actions={
          <>
            <Button icon="camera-outline" label="Carry on scanning" onPress={onResume} />
            <Button variant="secondary" label="Start again" onPress={onRestart} />
          </>
        }
      />
    </Screen>
  );
}
