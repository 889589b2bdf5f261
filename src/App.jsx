import { useFonts } from 'expo-font';
import React from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { Root } from './App.Root';
import { ErrorBoundary } from './components';
import { store } from './store';
import { FONTS, ThemeProvider } from './theme';

const App = () => {
  // A font that fails to load must not keep the vault shut: the system's font stands in.
  const [loaded, failed] = useFonts(FONTS);

  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemeProvider>
          <ErrorBoundary>
            <Root fontsReady={Boolean(loaded || failed)} />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
};

export { App };
