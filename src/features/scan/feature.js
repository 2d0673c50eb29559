export const scanFeature = { screens: {} };
