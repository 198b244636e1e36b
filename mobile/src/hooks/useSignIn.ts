import type { PasswordSignIn, Session } from '@flight-school/domain/auth';
import { signIn } from '../services/account/accountService';
import { openSession } from '../services/account/session';
import { useWrite, type Write } from './useWrite';

export const useSignIn = (): Write<PasswordSignIn, Session> =>
  useWrite(signIn, { refreshes: [], onSuccess: openSession });
