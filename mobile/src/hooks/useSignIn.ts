import type { Session, SignIn } from '@flight-school/domain/auth';
import { signIn } from '../services/account/accountService';
import { openSession } from '../services/account/session';
import { useWrite, type Write } from './useWrite';

export const useSignIn = (): Write<SignIn, Session> =>
  useWrite(signIn, {
    refreshes: [],
    onSuccess: (session, { code }) =>
      openSession(session, code ? 'code' : 'password'),
  });
