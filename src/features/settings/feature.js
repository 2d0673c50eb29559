import ColorSchemeScreen from './ColorSchemeScreen';
import SettingsScreen from './SettingsScreen';

export const settingsFeature = {
  screens: {
    Settings: { component: SettingsScreen, options: { fullScreenGestureEnabled: false } },
    ColorScheme: { component: ColorSchemeScreen },
  },
};
