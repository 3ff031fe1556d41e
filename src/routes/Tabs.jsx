// The bottom tabs.
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AddressBookScreen} from '../screens/AddressBookScreen';
import {DevicesScreen} from '../screens/DevicesScreen';
import {InfoScreen} from '../screens/InfoScreen';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 56;

const tab = (title, icon) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({color}) => <Icon source={icon} color={color} size={25} />,
});

export const Tabs = () => {
  const {t} = useTranslation();
  const {colors, fonts} = useTheme();
  const {bottom} = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: fonts.titleLarge,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: fonts.labelSmall,
        tabBarStyle: [styles.bar, {height: BAR_HEIGHT + bottom}],
      }}>
      <Tab.Screen
        name="Devices"
        component={DevicesScreen}
        options={tab(t('common.tabs.devices'), 'cctv')}
      />
      <Tab.Screen
        name="AddressBook"
        component={AddressBookScreen}
        options={tab(t('common.tabs.addressBook'), 'book-open-outline')}
      />
      <Tab.Screen
        name="Info"
        component={InfoScreen}
        options={tab(t('common.tabs.info'), 'information-outline')}
      />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  bar: {elevation: 0},
});
