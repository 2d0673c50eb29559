import { isPlainObject, parseMap } from '../storedFormat';

export const trainerDocument = {
  key: 'trainer',
  migrations: [],
  parse: (data, reportInvalid) => parseMap(data, isPlainObject, reportInvalid),
  createActions: () => ({}),
};
