import { lessonsDocument } from '../lessons';

const createProgress = (fields) => ({ cross: { lessonId: 'cross', done: false, ...fields } });

it('reads progress that has no stepIndex', () => {
  const data = createProgress({ done: true, doneAt: '2026-01-01T10:00:00.000Z' });

  expect(lessonsDocument.parse(data)).toEqual(data);
});

it('discards and reports progress with an invalid stepIndex', () => {
  const reportInvalid = jest.fn();

  expect(lessonsDocument.parse(createProgress({ stepIndex: -1 }), reportInvalid)).toEqual({});
  expect(reportInvalid).toHaveBeenCalled();
});

it('keeps the current step of an unfinished lesson in a merge', () => {
  const current = createProgress({ stepIndex: 4 });

  expect(lessonsDocument.merge(current, createProgress({ stepIndex: 1 }))).toEqual(current);
});
