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
import { describeProgress } from './describeStep';
import FaceGuide from './FaceGuide';
import FaceReview from './FaceReview';
import FaceThumbnails from './FaceThumbnails';
import PhotoSamples from './PhotoSamples';
import ScanActions from './ScanActions';
import {
  addPhoto,
  confirmFace,
  correctSticker,
  dismissProblem,
  isCaptured,
  isComplete,
  rotateFace,
  selectStep,
  startRetake,
} from './scanSession';
import { SCAN_PUZZLE_ID } from './scanSteps';
import TypeInsteadDialog from './TypeInsteadDialog';
import { useCameraCapture } from './useCameraCapture';
import { useCameraPermission } from './useCameraPermission';
import { useScanExit } from './useScanExit';
import { useScanSession } from './useScanSession';

/** Owns the scan session. It outlives a camera failure, so no scanned face is lost to one. */
export default function ScanFlow({ method }) {
  const palette = usePalette(getPuzzle(SCAN_PUZZLE_ID));
  const playTick = useHaptics();
  const isCompact = useIsCompact();
  const [session, setSession] = useScanSession();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTypeDialogOpen, setIsTypeDialogOpen] = useState(false);
  const { faces, step, isReviewing, problem } = session;
  const capturedCount = faces.filter(isCaptured).length;
  const exit = useScanExit(method, palette);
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
    if (isComplete(nextSession)) exit.finishScan(nextSession.faces);
    else setSession(nextSession);
  }

  function handleType() {
    if (capturedCount > 0) setIsTypeDialogOpen(true);
    else exit.openInput();
  }

  function typeRemainingFaces() {
    setIsTypeDialogOpen(false);
    exit.typeRemainingFaces(faces);
  }

  function discardScan() {
    setIsTypeDialogOpen(false);
    exit.discardScan();
  }

  return (
    <Screen
      header={
        <TopBar
          title="Scan your cube"
          subtitle={showsProblem ? undefined : describeProgress(session)}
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
        <CameraProblem cause={cameraProblem} onRetry={restartCamera} onType={handleType} />
      ) : (
        <>
          <FaceGuide session={session} palette={palette} isCompact={isCompact} />
          <CameraStage
            viewProps={viewProps}
            isStarting={status === 'starting'}
            isTorchOn={isTorchOn}
          >
            {problem && <PhotoSamples samples={problem.face.samples} />}
            {isReviewing && !problem && (
              <FaceReview
                face={faces[step]}
                palette={palette}
                onCorrect={(cell, code) => setSession(correctSticker(session, cell, code, palette))}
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
            isFinishing={exit.isFinishing}
            isCompact={isCompact}
            onCapture={() => capturePhoto(handlePhoto)}
            onRetake={() => setSession(startRetake(session))}
            onContinue={() => setSession(dismissProblem(session, palette))}
            onRotate={() => setSession(rotateFace(session))}
            onConfirm={handleConfirm}
            onType={handleType}
          />
        </>
      )}
      {isTypeDialogOpen && (
        <TypeInsteadDialog
          faceCount={capturedCount}
          onKeep={typeRemainingFaces}
          onDiscard={discardScan}
          onCancel={() => setIsTypeDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
