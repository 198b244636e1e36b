import './polyfills';
// Android starts only this file for a reminder that fires while the app is closed.
import './src/platform/pushChannel';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => App);
