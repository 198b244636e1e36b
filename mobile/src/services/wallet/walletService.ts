import { pageOf, type Page } from '@flight-school/domain/fields';
import {
  debtorSchema,
  hourPackageSchema,
  walletSchema,
  walletTransactionSchema,
  type Adjustment,
  type Debtor,
  type HourPackage,
  type NewPackage,
  type Wallet,
  type WalletTransaction,
} from '@flight-school/domain/wallet';
import { get, patch, post, type Call } from '../api';

const transactionPageSchema = pageOf(walletTransactionSchema);

export const readWallet = (userId: string): Call<Wallet> =>
  get('/wallet', walletSchema, { userId });

export const listTransactions = (
  userId: string,
): Call<Page<WalletTransaction>> =>
  get('/wallet/transactions', transactionPageSchema, { userId });

export const listDebtors = (): Call<Page<Debtor>> =>
  get('/staff/debts', pageOf(debtorSchema));

export const addPackage = (body: NewPackage): Call<HourPackage> =>
  post('/staff/packages', hourPackageSchema, body);

export const extendPackage = (
  id: string,
  expiresOn: string | null,
): Call<HourPackage> =>
  patch(`/staff/packages/${id}`, hourPackageSchema, { expiresOn });

export const adjustPackage = (
  id: string,
  body: Adjustment,
): Call<HourPackage> =>
  post(`/staff/packages/${id}/adjust`, hourPackageSchema, body);
