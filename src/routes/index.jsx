// One native stack over the tabs.
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useTheme} from 'react-native-paper';
import {OpenRecorder} from '../hooks/video/OpenRecorder';
import {DeviceFormScreen} from '../screens/DeviceFormScreen';
import {ReceivePasswordsScreen} from '../screens/handover/ReceivePasswordsScreen';
import {SendPasswordsScreen} from '../screens/handover/SendPasswordsScreen';
import {LiveScreen} from '../screens/LiveScreen';
import {NoticesScreen} from '../screens/NoticesScreen';
import {PrivacyPolicyScreen} from '../screens/PrivacyPolicyScreen';
import {QrScannerScreen} from '../screens/QrScannerScreen';
import {SearchScreen} from '../screens/SearchScreen';
import {BrowserBackButton} from './BrowserBackButton';
import {darkLayout, darkOptions} from './darkScreens';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator();
const VIDEO_SCREENS = ['Live', 'Search'];
// From iOS 26 the back swipe starts anywhere, and would take the swipe between pages.
const VIDEO_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};
const headerLeft = Platform.select({
  web: props => <BrowserBackButton {...props} />,
});

const withOpenRecorder = ({state, children}) => {
  const video = state.routes.find(({name}) => VIDEO_SCREENS.includes(name));
  return (
    <OpenRecorder deviceId={video?.params.deviceId}>{children}</OpenRecorder>
  );
};

export const Routes = () => {
  const {t} = useTranslation();
  const theme = useTheme();

  return (
    <NavigationContainer
      theme={theme.navigation}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        layout={withOpenRecorder}
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerBackTitle: t('common.back'),
          headerLeft,
        }}>
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{headerShown: false}}
        />
        <Stack.Screen name="DeviceForm" component={DeviceFormScreen} />
        <Stack.Screen
          name="PrivacyPolicy"
          component={PrivacyPolicyScreen}
          options={{title: t('info.privacyPolicy')}}
        />
        <Stack.Screen
          name="Notices"
          component={NoticesScreen}
          options={{title: t('info.notices')}}
        />
        <Stack.Group screenLayout={darkLayout} screenOptions={darkOptions}>
          <Stack.Screen
            name="Live"
            component={LiveScreen}
            options={VIDEO_OPTIONS}
          />
          <Stack.Screen
            name="Search"
            component={SearchScreen}
            options={VIDEO_OPTIONS}
          />
          <Stack.Screen
            name="QrScanner"
            component={QrScannerScreen}
            options={{title: t('devices.scan.title')}}
          />
          <Stack.Screen
            name="SendPasswords"
            component={SendPasswordsScreen}
            options={{title: t('devices.handover.send')}}
          />
          <Stack.Screen
            name="ReceivePasswords"
            component={ReceivePasswordsScreen}
            options={{title: t('devices.handover.receive')}}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
