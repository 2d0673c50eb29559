export const freePlayFeature = { screens: {} };
