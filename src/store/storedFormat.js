/**
 * A format is `{ migrations, parse(data, reportInvalid) }`. Its version is `migrations.length + 1`,
 * and `migrations[n]` converts version n + 1 to n + 2. `parse` returns a valid value for any input,
 * the defaults for `undefined`, and calls `reportInvalid` when it discards something.
 */

export class NewerVersionError extends Error {
  constructor(version, supportedVersion) {
    super(`version ${version} is newer than the supported version ${supportedVersion}`);
    this.name = 'NewerVersionError';
  }
}

function getFormatVersion(format) {
  return format.migrations.length + 1;
}

export function createEnvelope(format, data) {
  return { version: getFormatVersion(format), data };
}

/** Returns the migrated and validated data of a `{ version, data }` envelope. */
export function openEnvelope(format, { version, data }, reportInvalid) {
  if (!Number.isInteger(version) || version < 1) {
    throw new TypeError(`version must be a positive integer, received ${version}`);
  }
  if (version > getFormatVersion(format)) {
    throw new NewerVersionError(version, getFormatVersion(format));
  }
  const migrations = format.migrations.slice(version - 1);
  const migratedData = migrations.reduce((value, migrateData) => migrateData(value), data);
  return format.parse(migratedData, reportInvalid);
}

export function isPlainObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the entries of the object `data` for which `isValid(value, key)` holds. */
export function parseMap(data, isValid, reportInvalid) {
  if (data === undefined) return {};
  const entries = isPlainObject(data) ? Object.entries(data) : [];
  const validEntries = entries.filter(([key, value]) => isValid(value, key));
  if (!isPlainObject(data) || validEntries.length < entries.length) reportInvalid();
  return Object.fromEntries(validEntries);
}

/** Returns the items of the array `data` for which `isValid(item)` holds. */
export function parseList(data, isValid, reportInvalid) {
  if (data === undefined) return [];
  const validItems = Array.isArray(data) ? data.filter(isValid) : [];
  if (!Array.isArray(data) || validItems.length < data.length) reportInvalid();
  return validItems;
}
