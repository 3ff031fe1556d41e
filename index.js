// The phone's entry point. Random values come first: ids and nonces need them.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App.jsx';
import app from './app.json';

AppRegistry.registerComponent(app.name, () => App);
