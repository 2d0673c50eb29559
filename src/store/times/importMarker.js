import { parseList } from '../storedFormat';
import { getChunkIndex, getChunkKey } from './chunks';

/**
 * An import writes a marker, then its chunks, then its sessions, and commits by removing the marker.
 * Whatever a remaining marker names is not part of the history. The chunk numbers are in the
 * marker's key, so they are known even if its value, the new session ids, cannot be read.
 */

const KEY_PATTERN = /^pendingImport:(\d+):(\d+)$/;

export const MARKER_FORMAT = {
  migrations: [],
  parse: (data, reportInvalid) => parseList(data, (id) => typeof id === 'string', reportInvalid),
};

/** `chunkKeys` are consecutive. */
export function getMarkerKey(chunkKeys) {
  return `pendingImport:${getChunkIndex(chunkKeys[0] ?? getChunkKey(0))}:${chunkKeys.length}`;
}

/** Returns `{ key, chunkKeys }` for each marker among `keys`. */
export function findMarkers(keys) {
  return keys.flatMap((key) => {
    const match = KEY_PATTERN.exec(key);
    if (!match) return [];
    const [firstIndex, length] = match.slice(1).map(Number);
    return { key, chunkKeys: Array.from({ length }, (_, i) => getChunkKey(firstIndex + i)) };
  });
}
