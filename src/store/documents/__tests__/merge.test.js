import { DOCUMENTS } from '..';
import { lessonsDocument } from '../lessons';
import { playbackDocument } from '../playback';
import { settingsDocument } from '../settings';
import { timerDocument } from '../timer';

it.each(DOCUMENTS)('$key has a merge that leaves its defaults unchanged', ({ parse, merge }) => {
  expect(merge(parse(undefined), parse(undefined))).toEqual(parse(undefined));
});

it('merges face colours by scheme, and prefers the current ones', () => {
  const defaults = settingsDocument.parse(undefined);
  const current = { ...defaults, faceColours: { cube: 'current' } };
  const imported = { ...defaults, faceColours: { cube: 'imported', pyraminx: 'imported' } };

  expect(settingsDocument.merge(current, imported).faceColours).toEqual({
    cube: 'current',
    pyraminx: 'imported',
  });
});

it('keeps the current unfinished solution', () => {
  expect(playbackDocument.merge({ moveIndex: 1 }, { moveIndex: 2 })).toEqual({ moveIndex: 1 });
});

it('marks a lesson done if either side has done it', () => {
  const current = { cross: { done: true }, corners: { done: false } };
  const imported = { cross: { done: false }, corners: { done: true } };

  expect(lessonsDocument.merge(current, imported)).toEqual({
    cross: { done: true },
    corners: { done: true },
  });
});

it("keeps the Timer's selection, and adds it for other puzzles", () => {
  const current = { puzzleId: '333', sessionIds: { 333: 'current' } };
  const imported = { puzzleId: '222', sessionIds: { 333: 'imported', 222: 'imported' } };

  expect(timerDocument.merge(current, imported)).toEqual({
    puzzleId: '333',
    sessionIds: { 333: 'current', 222: 'imported' },
  });
});
