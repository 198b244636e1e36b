import type { Area } from './area';

export type WalletParams = { MemberWallet: { userId: string } };

export const walletArea: Area<WalletParams> = {};
