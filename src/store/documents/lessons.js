import { parseMap } from '../storedFormat';

function isValidProgress(progress, lessonId) {
  const { done, stepIndex = 0 } = progress ?? {};
  const hasValidStep = Number.isInteger(stepIndex) && stepIndex >= 0;
  return progress?.lessonId === lessonId && typeof done === 'boolean' && hasValidStep;
}

function updateProgress(lessons, lessonId, fields) {
  const progress = lessons[lessonId] ?? { lessonId, done: false, doneAt: null };
  return { ...lessons, [lessonId]: { ...progress, ...fields } };
}

/** `{ [lessonId]: { lessonId, done, doneAt, stepIndex? } }`. A lesson reopens at `stepIndex`. */
export const lessonsDocument = {
  key: 'lessons',
  migrations: [],

  parse: (data, reportInvalid) => parseMap(data, isValidProgress, reportInvalid),

  /** A lesson is done if it is done on either side. */
  merge(current, imported) {
    const newlyDoneEntries = Object.entries(imported).filter(
      ([lessonId, { done }]) => done && !current[lessonId]?.done,
    );
    return { ...imported, ...current, ...Object.fromEntries(newlyDoneEntries) };
  },

  createActions: (updateValue) => ({
    setLessonDone: (lessonId, done) =>
      updateValue((lessons) =>
        updateProgress(lessons, lessonId, { done, doneAt: done ? new Date().toISOString() : null }),
      ),

    setLessonStep: (lessonId, stepIndex) =>
      updateValue((lessons) => updateProgress(lessons, lessonId, { stepIndex })),
  }),
};
