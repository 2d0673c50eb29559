import { parseMap } from '../storedFormat';

function isValidProgress(progress, lessonId) {
  return progress?.lessonId === lessonId && typeof progress.done === 'boolean';
}

/** `{ [lessonId]: { lessonId, done, doneAt } }`. */
export const lessonsDocument = {
  key: 'lessons',
  migrations: [],

  parse: (data, reportInvalid) => parseMap(data, isValidProgress, reportInvalid),

  /** A lesson is done if it is done on either side. */
  merge(current, imported) {
    const doneEntries = Object.entries(current).filter(([, progress]) => progress.done);
    return { ...current, ...imported, ...Object.fromEntries(doneEntries) };
  },

  createActions: (updateValue) => ({
    setLessonDone: (lessonId, done) =>
      updateValue((lessons) => ({
        ...lessons,
        [lessonId]: { lessonId, done, doneAt: done ? new Date().toISOString() : null },
      })),
  }),
};
