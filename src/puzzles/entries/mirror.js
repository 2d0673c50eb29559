export const MIRROR_ENTRIES = [];
