import {
  passwordSignInSchema,
  sessionSchema,
} from '@flight-school/domain/auth';
import { doneSchema } from '@flight-school/domain/fields';
import { DAY_MS } from '@flight-school/domain/time';
import { tokenOf } from '../../http/access';
import type { Feature } from '../../http/api';
import { repeatWhileServing } from '../../http/jobs';
import { endSession, forgetIdleSessions } from './sessions';
import { signInWithPassword } from './signIn';

export const authRoutes: Feature = (api, services) => {
  api.post(
    '/auth/sign-in',
    {
      schema: {
        summary: 'Sign in',
        'x-access': 'guest',
        body: passwordSignInSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInWithPassword(services, body),
  );

  api.post(
    '/auth/sign-out',
    {
      schema: {
        summary: 'End this sign-in',
        'x-access': 'member',
        response: { 200: doneSchema },
      },
    },
    async request => {
      await services.write(unit => endSession(unit, tokenOf(request)));
      return { done: true as const };
    },
  );

  repeatWhileServing(api, DAY_MS, () => services.write(forgetIdleSessions));
};
