import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { LIGHTS } from '../../../../dev/cubePhotos';
import { readStoredData } from '../../../__tests__/support/memoryStorage';
import { pressButton } from '../../../__tests__/support/pressing';
import { renderApp } from '../../../__tests__/support/renderApp';
import { createTestCamera } from '../../../__tests__/support/testCamera';
import { isCaptured } from '../scanSession';
import { createPhoto, createScanPhotos, createStickers, scanPhotos } from './support/captures';

const STICKERS = createStickers(3);
const PHOTOS = createScanPhotos(STICKERS, LIGHTS.even);
// The first face is held upside down relative to the net.
const FIRST_TOP_LEFT_INDEX = 8;

async function renderScan(cameraOverrides, appOptions) {
  AppState.addEventListener.mockClear();
  const camera = createTestCamera(cameraOverrides);
  const services = await renderApp({ route: 'Scan', services: { camera }, ...appOptions });
  await act(async () => {});
  return services;
}

function createScanDocument(photos) {
  return { faces: scanPhotos(photos).faces.filter(isCaptured) };
}

async function resumeScan(photos) {
  const services = await renderScan({}, { documents: { scan: createScanDocument(photos) } });
  await pressButton('Carry on scanning');
  return services;
}

function changeAppState(appState) {
  const { calls } = AppState.addEventListener.mock;
  return act(async () =>
    calls.forEach(([type, listener]) => type === 'change' && listener(appState)),
  );
}

function takePhoto(camera, photo) {
  camera.capturePixels.mockResolvedValueOnce(photo);
  return pressButton('Take photo');
}

async function scanFaces(camera, photos) {
  for (const photo of photos) {
    await takePhoto(camera, photo);
    await pressButton('Looks right');
  }
}

async function scanLastFace(camera, photo) {
  await scanFaces(camera, [photo]);
  await screen.findByText('Enter colours');
}

function readDraft(storage) {
  return waitFor(() => readStoredData(storage, 'entry').drafts['333'].state.stickers);
}

it('says how to hold each face and how to turn to it', async () => {
  const { camera } = await renderScan();
  expect(screen.getByText('White centre facing you, green on top')).toBeOnTheScreen();

  await scanFaces(camera, PHOTOS.slice(0, 1));

  expect(screen.getByText('Orange centre facing you, green on top')).toBeOnTheScreen();
  expect(screen.getByText('Turn the whole cube to the left')).toBeOnTheScreen();
});

it('shows progress while it classifies the six faces', async () => {
  const { camera } = await resumeScan(PHOTOS.slice(0, 5));
  await takePhoto(camera, PHOTOS[5]);

  fireEvent.press(screen.getByLabelText('Looks right'));

  expect(screen.getByText('Putting the six faces together…')).toBeOnTheScreen();
  await screen.findByText('Enter colours');
});

it('replaces itself with the filled net after the sixth face', async () => {
  const { camera, storage } = await resumeScan(PHOTOS.slice(0, 5));

  await scanLastFace(camera, PHOTOS[5]);

  expect(screen.getByText('Enter colours')).toBeOnTheScreen();
  expect(screen.queryByText('Scan your cube', { includeHiddenElements: true })).toBeNull();
  expect(await readDraft(storage)).toEqual(STICKERS);
});

it('keeps a correction in the final classification', async () => {
  const { camera, storage } = await resumeScan(PHOTOS.slice(1));
  await takePhoto(camera, PHOTOS[0]);
  const [name, code] = STICKERS[FIRST_TOP_LEFT_INDEX] === 'B' ? ['red', 'R'] : ['blue', 'B'];

  await pressButton(/^Top left/);
  await pressButton(name);
  await pressButton('Looks right');

  expect(await readDraft(storage)).toEqual(STICKERS.with(FIRST_TOP_LEFT_INDEX, code));
});

it.each([
  ['removes the stored faces of a solvable', PHOTOS[5], 0],
  ['keeps the stored faces of an unsolvable', createPhoto('BBBBBBBBB'), 6],
])('%s cube', async (_, lastPhoto, expectedCount) => {
  const { camera, storage } = await resumeScan(PHOTOS.slice(0, 5));

  await scanLastFace(camera, lastPhoto);

  expect(readStoredData(storage, 'scan').faces).toHaveLength(expectedCount);
});

it('rotates the face under review clockwise', async () => {
  const { camera } = await renderScan();
  await takePhoto(camera, createPhoto('BUUUUUUUU'));

  await pressButton('Rotate');

  expect(screen.getByLabelText('Top right, blue')).toBeOnTheScreen();
});

it('retakes an earlier face from its thumbnail', async () => {
  const { camera } = await resumeScan(PHOTOS.slice(0, 2));

  await pressButton('White face, scanned');
  await pressButton('Retake');
  await scanFaces(camera, PHOTOS.slice(0, 1));

  expect(screen.getByText('Face 3 of 6')).toBeOnTheScreen();
});

it('names a face that is already scanned, and lets the user continue', async () => {
  const { camera } = await renderScan();
  await scanFaces(camera, PHOTOS.slice(0, 1));

  await takePhoto(camera, PHOTOS[0]);
  expect(screen.getByText('White face already scanned')).toBeOnTheScreen();
  await pressButton('Continue anyway');

  expect(screen.getByLabelText('Looks right')).toBeOnTheScreen();
});

it('switches the torch on', async () => {
  await renderScan();

  await pressButton('Turn torch on');

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

it('leaves the torch off until the camera is ready', async () => {
  await renderScan({ View });

  await pressButton('Turn torch on');

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', false);
});

it('stops the camera in the background', async () => {
  await renderScan();

  await changeAppState('background');

  expect(screen.queryByTestId('camera')).toBeNull();
});

it('resumes after access is allowed in the settings', async () => {
  const { camera } = await renderScan({ requestPermission: async () => false });

  await pressButton('Open settings');
  await changeAppState('active');

  expect(camera.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

it('keeps the scanned faces after a failed capture', async () => {
  const { camera } = await renderScan();
  await scanFaces(camera, PHOTOS.slice(0, 1));
  camera.capturePixels.mockRejectedValueOnce(new Error('ImageCaptureFailed'));

  await pressButton('Take photo');
  expect(screen.getByText('That photo did not work')).toBeOnTheScreen();
  await pressButton('Try again');

  expect(screen.getByLabelText('White face, scanned')).toBeOnTheScreen();
});

it('explains a camera that cannot start', async () => {
  await renderScan();

  fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera in use' });

  expect(screen.getByText('No camera available')).toBeOnTheScreen();
});

it('offers to continue from Home after the user leaves', async () => {
  const { camera } = await renderScan();
  await scanFaces(camera, PHOTOS.slice(0, 1));
  await pressButton('Back');

  await pressButton('Continue · 3×3 scan');
  await pressButton('Carry on scanning');

  expect(screen.getByText('Face 2 of 6')).toBeOnTheScreen();
});

it('discards a stored scan when the user starts again', async () => {
  await renderScan({}, { documents: { scan: createScanDocument(PHOTOS.slice(0, 1)) } });

  await pressButton('Start again');

  expect(screen.getByLabelText('White face, not scanned')).toBeOnTheScreen();
});

it('carries scanned faces over to typing', async () => {
  const { camera, storage } = await renderScan();
  await scanFaces(camera, PHOTOS.slice(0, 1));

  await pressButton('Type colours instead');
  await pressButton('Keep and type the rest');

  expect((await readDraft(storage)).slice(0, 10)).toEqual([...STICKERS.slice(0, 9), null]);
});

it('returns to the Input that opened it', async () => {
  await renderScan({}, { route: 'Input', params: { puzzleId: '333' } });
  await pressButton(/^Scan/);

  await pressButton('Type colours instead');

  expect(screen.getAllByText('Enter colours', { includeHiddenElements: true })).toHaveLength(1);
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});
