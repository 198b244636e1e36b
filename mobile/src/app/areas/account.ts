import { AccountWatch } from '../auth/AccountWatch';
import { SignInScreen } from '../auth/SignInScreen/SignInScreen';
import { PasswordScreen } from '../main/PasswordScreen/PasswordScreen';
import { PhoneScreen } from '../main/PhoneScreen/PhoneScreen';
import { PreferencesScreen } from '../main/PreferencesScreen/PreferencesScreen';
import type { Area } from './area';

export type AccountParams = {
  SignIn: undefined;
  Settings: undefined;
  Password: undefined;
  Phone: undefined;
};

export const accountArea: Area<AccountParams> = {
  screens: {
    SignIn: {
      screen: () => SignInScreen,
      path: 'sign-in',
      title: 'account.signIn',
      roles: 'guest',
    },
    Settings: {
      screen: () => PreferencesScreen,
      path: 'settings',
      title: 'account.settings',
    },
    Password: {
      screen: () => PasswordScreen,
      path: 'settings/password',
      title: 'account.password.change',
    },
    Phone: {
      screen: () => PhoneScreen,
      path: 'settings/phone',
      title: 'account.phone',
    },
  },
  moreMenu: [
    {
      label: 'account.settings',
      icon: 'cog-outline',
      tone: 'neutral',
      group: 'account',
      open: navigation => navigation.navigate('Settings'),
    },
  ],
  whileSignedIn: () => AccountWatch,
};
