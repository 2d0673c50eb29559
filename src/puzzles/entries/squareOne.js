export const SQUARE_ONE_ENTRIES = [];
