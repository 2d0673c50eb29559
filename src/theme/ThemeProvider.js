import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { useAppStore } from '../store/useAppStore';
import { ThemeContext, THEMES } from './useTheme';

/** Provides the theme `name`; without one, the theme chosen in Settings or the system's. */
export default function ThemeProvider({ name, children }) {
  const themeSetting = useAppStore((store) => store.settings.theme);
  const systemScheme = useColorScheme();
  const theme = THEMES[name ?? themeSetting] ?? THEMES[systemScheme] ?? THEMES.light;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
