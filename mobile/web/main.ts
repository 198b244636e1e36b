import './noEval';
import { AppRegistry } from 'react-native';
import App from '../App';
import i18n from '../i18n';

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

// The browser's renderer takes an element where a phone's takes a number.
const rootTag = document.getElementById('root') as never;

AppRegistry.registerComponent('FlightSchool', () => App);
AppRegistry.runApplication('FlightSchool', { rootTag, initialProps: {} });
