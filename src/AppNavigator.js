import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ScreenLayout from './components/ScreenLayout';
import HomeScreen from './features/home/HomeScreen';
import { HOME_TILES, SCREENS } from './features/routes';
import { useTheme } from './theme/useTheme';

const Stack = createNativeStackNavigator();

export default function AppNavigator({ initialState }) {
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, title: 'Quarterturn' }}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      >
        <Stack.Screen name="Home">{() => <HomeScreen tiles={HOME_TILES} />}</Stack.Screen>
        {Object.entries(SCREENS).map(([name, screenProps]) => (
          <Stack.Screen key={name} name={name} {...screenProps} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
