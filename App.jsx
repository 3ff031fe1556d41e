// The root: providers, an error boundary and the navigator.
import {useEffect, useState} from 'react';
import {useColorScheme} from 'react-native';
import {SystemBars} from 'react-native-edge-to-edge';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {darkTheme, lightTheme} from './assets/styles/themes';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {ToastHost} from './src/components/ToastHost';
import {usePhoneLanguage} from './src/hooks/usePhoneLanguage';
import {keepSweeping} from './src/platform/share';
import {Routes} from './src/routes';
import {createAppStore} from './src/store';
import {loadList} from './src/store/devicesSlice';
import {loadViews} from './src/store/viewsSlice';

export const App = () => {
  const [store] = useState(createAppStore);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  usePhoneLanguage();
  useEffect(() => {
    store.dispatch(loadViews());
    store.dispatch(loadList());
  }, [store]);
  useEffect(() => keepSweeping(), []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <PaperProvider theme={theme}>
            <SystemBars style={theme.dark ? 'light' : 'dark'} />
            <ErrorBoundary>
              <Routes />
            </ErrorBoundary>
            <ToastHost />
          </PaperProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
