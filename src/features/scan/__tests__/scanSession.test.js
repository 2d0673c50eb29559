import { LIGHTS } from '../../../../dev/cubePhotos';
import { describeProgress, describeStep } from '../describeStep';
import { CENTER_CELL } from '../faceGrid';
import {
  addPhoto,
  correctSticker,
  dismissProblem,
  isCaptured,
  selectStep,
  startRetake,
} from '../scanSession';
import {
  createPhoto,
  createScanPhotos,
  createStickers,
  PALETTE,
  scanPhotos,
} from './support/captures';

const [WHITE, ORANGE, YELLOW, RED, GREEN, BLUE] = createScanPhotos(createStickers(2), LIGHTS.even);
const DARK_PHOTO = createPhoto('UUUUUUUUU', LIGHTS.dark);

function listCapturedIds({ faces }) {
  return faces.filter(isCaptured).map(({ faceId }) => faceId);
}

/** Returns `photo` with its center cell filled with `rgb`. */
function paintCenter(photo, rgb) {
  const data = photo.data.slice();
  const cellSize = photo.width / 3;
  for (let y = cellSize; y < 2 * cellSize; y++) {
    for (let x = cellSize; x < 2 * cellSize; x++) data.set(rgb, 4 * (y * photo.width + x));
  }
  return { ...photo, data };
}

describe('a face that the guide did not ask for', () => {
  it('is reviewed as the face of its center', () => {
    expect(describeStep(addPhoto(scanPhotos([WHITE]), RED, PALETTE), PALETTE)).toEqual({
      title: 'Check the red face',
      hint: 'Any order works. Not red? Tap the centre.',
    });
  });

  it('is followed by a request for the missing face, without a turn', () => {
    expect(describeStep(scanPhotos([WHITE, RED]), PALETTE)).toEqual({
      title: 'Orange centre facing you, green on top',
      hint: 'Fill the grid with that face',
    });
  });

  it('counts as progress', () => {
    expect(describeProgress(scanPhotos([BLUE, RED]))).toBe('Face 3 of 6');
  });

  it('does not replace the face that is being retaken', () => {
    const session = startRetake(selectStep(scanPhotos([WHITE]), 0));

    expect(listCapturedIds(addPhoto(session, BLUE, PALETTE))).toEqual(['U', 'B']);
  });
});

describe('a center between red and orange', () => {
  const unclearPhoto = paintCenter(RED, [205, 60, 30]);

  it('takes the color that the guide asked for', () => {
    expect(listCapturedIds(scanPhotos([WHITE, unclearPhoto]))).toEqual(['U', 'L']);
  });

  it('becomes red, to be reviewed again, once the orange face is shown', () => {
    const session = scanPhotos([WHITE, unclearPhoto, ORANGE]);

    expect(session.faces.find(({ faceId }) => faceId === 'R')).toMatchObject({
      confirmed: false,
      samples: expect.arrayContaining([[205, 60, 30]]),
    });
  });
});

describe('a corrected center', () => {
  it('moves its face', () => {
    const session = selectStep(scanPhotos([WHITE]), 0);

    expect(listCapturedIds(correctSticker(session, CENTER_CELL, 'D', PALETTE))).toEqual(['D']);
  });

  it('takes its color from a face that was corrected to it earlier', () => {
    const session = scanPhotos([WHITE, ORANGE]);
    const firstSession = correctSticker(selectStep(session, 0), CENTER_CELL, 'U', PALETTE);

    const { faces } = correctSticker(selectStep(firstSession, 1), CENTER_CELL, 'U', PALETTE);

    expect(faces[0].samples).toEqual(session.faces[1].samples);
  });
});

describe('a retake prompt', () => {
  it('keeps the earlier photo of the face', () => {
    const session = startRetake(selectStep(scanPhotos([WHITE]), 0));

    expect(addPhoto(session, DARK_PHOTO, PALETTE).faces).toEqual(session.faces);
  });

  it('opens the review of its photo when it is dismissed', () => {
    const session = dismissProblem(addPhoto(scanPhotos([]), DARK_PHOTO, PALETTE), PALETTE);

    expect(describeStep(session, PALETTE).title).toBe('Check the white face');
  });

  it('follows the sixth photo if two centers have one color', () => {
    const session = scanPhotos([WHITE, ORANGE, YELLOW, RED, paintCenter(GREEN, [150, 20, 50])]);

    expect(describeStep(addPhoto(session, BLUE, PALETTE), PALETTE)).toMatchObject({
      title: 'Red face already scanned',
      hint: expect.stringMatching(/^Green centre facing you/),
    });
  });
});
