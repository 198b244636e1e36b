import { MemberWalletScreen } from '../main/MemberWalletScreen/MemberWalletScreen';
import { AdjustPackageScreen } from '../main/staff/PackageScreens/AdjustPackageScreen';
import { ExtendPackageScreen } from '../main/staff/PackageScreens/ExtendPackageScreen';
import { NewPackageScreen } from '../main/staff/PackageScreens/NewPackageScreen';
import { WalletsScreen } from '../main/staff/WalletsScreen/WalletsScreen';
import { KeepHoursStored } from '../tabs/WalletScreen/components/KeepHoursStored';
import { WalletScreen } from '../tabs/WalletScreen/WalletScreen';
import type { Area } from './area';

export type WalletParams = {
  Wallets: undefined;
  MemberWallet: { userId: string };
  NewPackage: { userId: string };
  ExtendPackage: { userId: string; id: string };
  AdjustPackage: { userId: string; id: string };
};

export const walletArea: Area<WalletParams> = {
  tabs: { Wallet: () => WalletScreen },
  screens: {
    Wallets: {
      screen: () => WalletsScreen,
      path: 'staff/wallets',
      title: 'wallet.wallets',
      roles: ['staff'],
    },
    MemberWallet: {
      screen: () => MemberWalletScreen,
      path: 'members/:userId/wallet',
      title: 'common.tabs.Wallet',
      roles: ['instructor', 'staff'],
    },
    NewPackage: {
      screen: () => NewPackageScreen,
      path: 'staff/wallets/:userId/add',
      title: 'wallet.add.title',
      roles: ['staff'],
    },
    ExtendPackage: {
      screen: () => ExtendPackageScreen,
      path: 'staff/wallets/:userId/packages/:id/extend',
      title: 'wallet.extend.title',
      roles: ['staff'],
    },
    AdjustPackage: {
      screen: () => AdjustPackageScreen,
      path: 'staff/wallets/:userId/packages/:id/adjust',
      title: 'wallet.adjust.title',
      roles: ['staff'],
    },
  },
  staffMenu: [
    {
      label: 'wallet.wallets',
      icon: 'wallet-outline',
      tone: 'violet',
      group: 'operations',
      open: navigation => navigation.navigate('Wallets'),
    },
  ],
  whileSignedIn: () => KeepHoursStored,
};
