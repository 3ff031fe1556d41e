// The version of the installed build.
export {getVersion as appVersion} from 'react-native-device-info';
