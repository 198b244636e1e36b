import type { Debtor, Wallet } from '@flight-school/domain/wallet';
import type { UseQueryResult } from '@tanstack/react-query';
import { listDebtors, readWallet } from '../services/wallet/walletService';
import { usePagedRead, useRead } from './useRead';
import { useUser } from './useUser';

/** The signed-in member's wallet, or that of a member whom they may act for. */
export function useWallet(userId?: string | null): UseQueryResult<Wallet> {
  const user = useUser();
  return useRead(readWallet(userId ?? user.id));
}

/** For staff: the first page of members in debt, largest debt first. */
export const useDebtors = (): Debtor[] | undefined =>
  usePagedRead(listDebtors()).data;
