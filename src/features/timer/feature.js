export const timerFeature = { screens: {} };
