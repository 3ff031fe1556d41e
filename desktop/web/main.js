// The browser's entry point.
import {AppRegistry} from 'react-native';
import {App} from '../../App.jsx';
import app from '../../app.json';
import {i18n} from '../../src/locales';

// The browser picks Japanese or Korean letterforms by this.
document.documentElement.lang = i18n.language;

AppRegistry.registerComponent(app.name, () => App);
AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('root'),
});
