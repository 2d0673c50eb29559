export const statsFeature = { screens: {} };
