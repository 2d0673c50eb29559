import { createStorageWith } from '../../../__tests__/support/memoryStorage';
import { launchStore } from '../../times/__tests__/support/historyStore';
import { isUnfinishedScan, scanDocument } from '../scan';

function createFace(faceId, changes) {
  return {
    faceId,
    confirmed: true,
    samples: Array(9).fill([200, 30, 30]),
    colours: Array(9).fill(faceId),
    uncertainFlags: Array(9).fill(false),
    corrections: Array(9).fill(null),
    ...changes,
  };
}

it.each([
  ['no value', null],
  ['an unknown faceId', createFace('X')],
  ['a sample without three channels', createFace('R', { samples: Array(9).fill([1, 2]) })],
  ['eight colours', createFace('R', { colours: Array(8).fill('R') })],
])('drops a face with %s and keeps the others', (_, invalidFace) => {
  const data = { faces: [createFace('U'), invalidFace] };

  expect(scanDocument.parse(data, jest.fn())).toEqual({ faces: [createFace('U')] });
});

it("does not add a backup's faces to the current scan", () => {
  const current = { faces: [createFace('U')] };

  expect(scanDocument.merge(current, { faces: [createFace('R')] })).toEqual(current);
});

it.each([
  ['', false],
  ['UR', true],
  ['URFDLB', false],
])('with the faces "%s" confirmed, isUnfinishedScan is %s', (faceIds, expected) => {
  expect(isUnfinishedScan({ faces: [...faceIds].map((id) => createFace(id)) })).toBe(expected);
});

it('has no face after all data is deleted and the app restarts', async () => {
  const storage = createStorageWith({ scan: { faces: [createFace('U')] } });

  await (await launchStore(storage))().deleteAllData();

  expect((await launchStore(storage))().scan).toEqual({ faces: [] });
});
