// One native stack over the tabs.
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {DeviceFormScreen} from '../screens/DeviceFormScreen';
import {QrScannerScreen} from '../screens/QrScannerScreen';
import {darkLayout, darkOptions} from './darkScreens';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator();

export const Routes = () => {
  const {t} = useTranslation();
  const theme = useTheme();

  return (
    <NavigationContainer
      theme={theme.navigation}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerBackTitle: t('common.back'),
        }}>
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{headerShown: false}}
        />
        <Stack.Screen name="DeviceForm" component={DeviceFormScreen} />
        <Stack.Group screenLayout={darkLayout} screenOptions={darkOptions}>
          <Stack.Screen
            name="QrScanner"
            component={QrScannerScreen}
            options={{title: t('devices.scan.title')}}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
