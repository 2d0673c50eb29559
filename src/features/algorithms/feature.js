export const algorithmsFeature = { screens: {} };
