import { parseMap } from '../storedFormat';

function isValidProgress(progress, lessonId) {
  return progress?.lessonId === lessonId && typeof progress.done === 'boolean';
}

/** `{ [lessonId]: { lessonId, done, doneAt } }`. */
export const lessonsDocument = {
  key: 'lessons',
  migrations: [],

  parse: (data, reportInvalid) => parseMap(data, isValidProgress, reportInvalid),

  createActions: (updateValue) => ({
    setLessonDone: (lessonId, done) =>
      updateValue((lessons) => ({
        ...lessons,
        [lessonId]: { lessonId, done, doneAt: done ? new Date().toISOString() : null },
      })),
  }),
};
