export const DODECAHEDRON_ENTRIES = [];
