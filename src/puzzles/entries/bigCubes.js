export const BIG_CUBE_ENTRIES = [];
