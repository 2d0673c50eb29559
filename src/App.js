import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import AppNavigator from './AppNavigator';
import ErrorBoundary from './components/ErrorBoundary';
import { ServicesContext } from './services/ServicesContext';
import { createAppStore } from './store/createAppStore';
import { StoreContext } from './store/useAppStore';
import { FONT_ASSETS } from './theme/fontAssets';
import ThemeProvider from './theme/ThemeProvider';

/** `services` holds everything that touches the device; each entry point passes its own. */
export default function App({ services, initialNavigationState }) {
  const [store] = useState(() => createAppStore(services));
  const isStoreLoaded = useStore(store, (state) => state.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isStoreLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const { loadData, flushWrites } = store.getState();
    loadData();
    const subscription = AppState.addEventListener('change', flushWrites);
    return () => subscription.remove();
  }, [store]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <ThemeProvider>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <ErrorBoundary>
                <AppNavigator initialState={initialNavigationState} />
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </StoreContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
