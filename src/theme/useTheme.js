import { createContext, useContext } from 'react';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';

export const THEMES = {
  light: { colors: LIGHT_COLORS, isDark: false },
  dark: { colors: DARK_COLORS, isDark: true },
};

export const ThemeContext = createContext(THEMES.light);

/** Returns `{ colors, isDark }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
