import { Platform } from 'react-native';

/** The SERVER_URL build setting, which babel.config.js checks and inlines. */
declare const __SERVER_URL__: string | undefined;

// Android's emulator reaches the developer's computer at 10.0.2.2.
const developmentHost = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

/** The school's server, with no slash at the end. */
export const serverUrl: string =
  __SERVER_URL__ ?? `http://${developmentHost}:3000`;
