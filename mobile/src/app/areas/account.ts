import { SignInScreen } from '../auth/SignInScreen/SignInScreen';
import { SettingsScreen } from '../main/SettingsScreen/SettingsScreen';
import type { Area } from './area';
import { ProfileSync } from '../main/SettingsScreen/components/ProfileSync';

export type AccountParams = { SignIn: undefined; Settings: undefined };

export const accountArea: Area<AccountParams> = {
  screens: {
    SignIn: {
      screen: () => SignInScreen,
      path: 'sign-in',
      title: 'account.signIn',
      roles: 'guest',
    },
    Settings: {
      screen: () => SettingsScreen,
      path: 'settings',
      title: 'account.settings',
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
  whileSignedIn: () => ProfileSync,
};
