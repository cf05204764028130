import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { GuideProvider } from './components/GuideProvider';
import { ServicesContext } from './components/ServicesContext';
import type { Edition } from './edition';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { loadBiteTime } from './store/biteSlice';
import { createStore, type StoreDependencies } from './store/createStore';
import { loadUserData } from './store/loadUserData';
import { ThemeProvider } from './theme/ThemeProvider';

export interface AppProps extends Pick<StoreDependencies, 'extraMigrationSteps'> {
  services: Services;
  edition: Edition;
}

export function App({ services, edition, extraMigrationSteps }: AppProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const [store] = useState(() =>
    createStore({ services, catalog: edition.catalog, editionName: edition.name, extraMigrationSteps }),
  );

  // The guide is on screen before anything is read, so that a storage fault cannot block it.
  useEffect(() => {
    services.hideSplashScreen();
    store.dispatch(loadBiteTime());
    store.dispatch(loadUserData());
  }, [services, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <GuideProvider edition={edition}>
                <ThemeProvider>
                  <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </ThemeProvider>
              </GuideProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
