export const GEAR_ENTRIES = [];
