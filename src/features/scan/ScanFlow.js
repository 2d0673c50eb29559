import { useState } from 'react';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { useHaptics } from '../../components/useHaptics';
import { useIsCompact } from '../../components/useIsCompact';
import { getPuzzle } from '../../puzzles/catalog';
import { usePalette } from '../../theme/usePalette';
import CameraProblem from './CameraProblem';
import CameraStage from './CameraStage';
import FaceGuide from './FaceGuide';
import FaceReview from './FaceReview';
import FaceThumbnails from './FaceThumbnails';
import LeaveDialog from './LeaveDialog';
import ScanActions from './ScanActions';
import { createCompleteDraft, createPartialDraft } from './scanDraft';
import {
  addPhoto,
  confirmFace,
  correctSticker,
  createSession,
  dismissProblem,
  isCaptured,
  isComplete,
  rotateFace,
  selectStep,
  startRetake,
} from './scanSession';
import { SCAN_PUZZLE_ID } from './scanSteps';
import { useCameraCapture } from './useCameraCapture';
import { useCameraPermission } from './useCameraPermission';
import { useScanExit } from './useScanExit';

/** Owns the scan session. It outlives a camera failure, so no scanned face is lost to one. */
export default function ScanFlow({ method }) {
  const palette = usePalette(getPuzzle(SCAN_PUZZLE_ID));
  const playTick = useHaptics();
  const isCompact = useIsCompact();
  const [session, setSession] = useState(createSession);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { faces, step, isReviewing } = session;
  const capturedCount = faces.filter(isCaptured).length;
  const exit = useScanExit(method, capturedCount > 0);
  const permission = useCameraPermission();
  const { status, viewProps, capturePhoto, restartCamera } = useCameraCapture(
    permission === 'granted',
  );
  const cameraFailure = ['unavailable', 'captureFailed'].includes(status) ? status : null;
  const cameraProblem = permission === 'denied' ? permission : cameraFailure;
  const showsProblem = cameraProblem !== null && !isReviewing;

  function handlePhoto(image) {
    playTick();
    setSession(addPhoto(session, image, palette));
  }

  function handleConfirm() {
    const nextSession = confirmFace(session);
    if (isComplete(nextSession)) exit.finishScan(createCompleteDraft(nextSession.faces, palette));
    else setSession(nextSession);
  }

  return (
    <Screen
      header={
        <TopBar
          title="Scan your cube"
          subtitle={showsProblem ? undefined : `Face ${step + 1} of ${faces.length}`}
        >
          {!showsProblem && (
            <IconButton
              icon="flashlight"
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              selected={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </TopBar>
      }
    >
      {showsProblem ? (
        <CameraProblem cause={cameraProblem} onRetry={restartCamera} onType={exit.openInput} />
      ) : (
        <>
          <FaceGuide session={session} palette={palette} isCompact={isCompact} />
          <CameraStage
            viewProps={viewProps}
            isStarting={status === 'starting'}
            isTorchOn={isTorchOn}
          >
            {isReviewing && (
              <FaceReview
                face={faces[step]}
                palette={palette}
                onCorrect={(cell, code) => setSession(correctSticker(session, cell, code))}
              />
            )}
          </CameraStage>
          <FaceThumbnails
            session={session}
            palette={palette}
            disabled={status === 'capturing'}
            onSelect={(index) => setSession(selectStep(session, index))}
          />
          <ScanActions
            session={session}
            cameraStatus={status}
            isCompact={isCompact}
            onCapture={() => capturePhoto(handlePhoto)}
            onRetake={() => setSession(startRetake)}
            onContinue={() => setSession(dismissProblem)}
            onRotate={() => setSession(rotateFace)}
            onConfirm={handleConfirm}
            onType={exit.openInput}
          />
        </>
      )}
      {exit.isExitPending && (
        <LeaveDialog
          faceCount={capturedCount}
          onKeep={() => exit.finishScan(createPartialDraft(faces))}
          onDiscard={exit.confirmExit}
          onCancel={exit.cancelExit}
        />
      )}
    </Screen>
  );
}
