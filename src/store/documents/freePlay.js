import { isPlainObject, parseMap } from '../storedFormat';

export const freePlayDocument = {
  key: 'freePlay',
  migrations: [],
  parse: (data, reportInvalid) => parseMap(data, isPlainObject, reportInvalid),
  createActions: () => ({}),
};
