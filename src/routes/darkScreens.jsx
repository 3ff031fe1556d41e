// Keeps the screens that show video dark, whatever the phone's theme.
import {useIsFocused} from '@react-navigation/native';
import {SystemBars} from 'react-native-edge-to-edge';
import {ThemeProvider} from 'react-native-paper';
import {darkTheme} from '../../assets/styles/themes';

const DarkScreen = ({children}) => (
  <ThemeProvider theme={darkTheme}>
    {useIsFocused() && <SystemBars style="light" />}
    {children}
  </ThemeProvider>
);

export const darkLayout = ({children}) => <DarkScreen>{children}</DarkScreen>;

export const darkOptions = {
  contentStyle: {backgroundColor: darkTheme.colors.background},
  headerStyle: {backgroundColor: darkTheme.colors.background},
  headerTintColor: darkTheme.colors.text,
  headerShadowVisible: false,
};
