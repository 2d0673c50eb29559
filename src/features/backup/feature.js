export const backupFeature = { screens: {} };
