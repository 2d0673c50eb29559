import ScanScreen from './ScanScreen';

export const scanFeature = { screens: { Scan: { component: ScanScreen } } };
