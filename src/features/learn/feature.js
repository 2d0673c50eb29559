export const learnFeature = { screens: {} };
