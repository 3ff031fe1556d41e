// Mounts screens under Jest, and plays the phone's part.
import {useNetInfo} from '@react-native-community/netinfo';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {Provider as StoreProvider} from 'react-redux';
import {lightTheme} from '../../assets/styles/themes';
import {ToastHost} from '../../src/components/ToastHost';
import '../../src/locales';
import {createAppStore} from '../../src/store';

const Stack = createNativeStackNavigator();

const appStateListeners = new Set();
AppState.currentState = 'active';
AppState.addEventListener = (type, listener) => {
  if (type === 'change') {
    appStateListeners.add(listener);
  }
  return {remove: () => appStateListeners.delete(listener)};
};

let network = {type: 'wifi', isConnected: true};
const networkListeners = new Set();
const watchNetwork = listener => {
  networkListeners.add(listener);
  return () => networkListeners.delete(listener);
};
const useNetwork = () => useSyncExternalStore(watchNetwork, () => network);
useNetInfo.mockImplementation(useNetwork);

/** One screen in a stack of its own. For the whole app, render `<App />`. */
export const renderScreen = (Screen, {params, state, store} = {}) => {
  const appStore = store ?? createAppStore(state);
  const tree = (
    <GestureHandlerRootView>
      <StoreProvider store={appStore}>
        <PaperProvider theme={lightTheme}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen
                name="Screen"
                component={Screen}
                initialParams={params}
              />
            </Stack.Navigator>
          </NavigationContainer>
          <ToastHost />
        </PaperProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
  return {...render(tree), store: appStore};
};

/** `state` is 'active', 'inactive' or 'background'. */
export const setAppState = state =>
  act(async () => {
    AppState.currentState = state;
    [...appStateListeners].forEach(listener => listener(state));
  });

export const setNetwork = type =>
  act(() => {
    network = {type, isConnected: type !== 'none'};
    [...networkListeners].forEach(listener => listener());
  });

export const setOffline = offline => setNetwork(offline ? 'none' : 'wifi');
