export const CLOCK_ENTRIES = [];
