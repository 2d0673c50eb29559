import { isPlainObject, parseMap } from '../storedFormat';

export const timerDocument = {
  key: 'timer',
  migrations: [],
  parse: (data, reportInvalid) => parseMap(data, isPlainObject, reportInvalid),
  createActions: () => ({}),
};
