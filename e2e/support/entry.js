import { getPuzzle } from '../../src/puzzles/catalog';
import { tapButton } from './app';

/** Resolves to `{ [testID]: { x, y } }`, the centre of each sticker and colour on screen. */
function readTapPoints(page) {
  return page
    .getByTestId(/^(sticker|color)-/)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      Object.fromEntries(
        elements.map((element) => {
          const { x, y, width, height } = element.getBoundingClientRect();
          return [element.dataset.testid, { x: x + width / 2, y: y + height / 2 }];
        }),
      ),
    );
}

/** Sets one sticker of the enlarged face. */
export async function paintSticker(page, stickerIndex, colorCode) {
  await page.getByTestId(`color-${colorCode}`).tap();
  await page.getByTestId(`sticker-${stickerIndex}`).tap();
}

/**
 * Enters `stickers`, one colour code per sticker index, on an Input screen that shows its first
 * face. It ends on the last face, without tapping Solve.
 */
export async function enterStickers(page, puzzleId, stickers) {
  const { entryOrder, facesByCode } = getPuzzle(puzzleId).geometry;
  for (const faceCode of entryOrder) {
    if (faceCode !== entryOrder[0]) await tapButton(page, 'Next face');
    const { stickerIndices } = facesByCode[faceCode];
    // A trial tap waits until the face has stopped moving; the taps below skip that wait.
    await page.getByTestId(`sticker-${stickerIndices[0]}`).tap({ trial: true });

    for (const colorCode of new Set(stickerIndices.map((index) => stickers[index]))) {
      const points = await readTapPoints(page);
      const tapPoint = (testId) => page.touchscreen.tap(points[testId].x, points[testId].y);
      await tapPoint(`color-${colorCode}`);
      for (const index of stickerIndices) {
        if (stickers[index] === colorCode) await tapPoint(`sticker-${index}`);
      }
    }
  }
}
