import {
  codeRequestSchema,
  issuedCodeSchema,
  passwordChangeSchema,
  sessionSchema,
  signInSchema,
} from '@flight-school/domain/auth';
import { DONE, doneSchema, idParamsSchema } from '@flight-school/domain/fields';
import { userSchema } from '@flight-school/domain/people';
import { DAY_MS, HOUR_MS } from '@flight-school/domain/time';
import { tokenOf } from '../../http/access';
import type { Feature } from '../../http/api';
import { repeatWhileServing } from '../../http/jobs';
import { getUser } from '../people/users';
import { forgetOldCodes, issueCode, mailCode } from './codes';
import {
  endSession,
  forgetIdleSessions,
  requireStillSignedIn,
} from './sessions';
import { changePassword, signInWithCode, signInWithPassword } from './signIn';

// These routes carry secrets, so none uses `request.write`, which stores its reply.
export const authRoutes: Feature = (api, services) => {
  api.post(
    '/auth/sign-in',
    {
      schema: {
        summary: 'Sign in with a password or a code',
        'x-access': 'guest',
        body: signInSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body: { email, code, password = '' } }) =>
      code
        ? signInWithCode(services, email, code)
        : signInWithPassword(services, email, password),
  );

  api.post(
    '/auth/code',
    {
      schema: {
        summary: 'Ask for a sign-in code by e-mail',
        'x-access': 'guest',
        body: codeRequestSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ body }) => {
      await services.write(unit => mailCode(unit, body.email));
      return DONE;
    },
  );

  api.post(
    '/auth/password',
    {
      schema: {
        summary: 'Set my password and end my other sign-ins',
        'x-access': 'member',
        body: passwordChangeSchema,
        response: { 200: userSchema },
      },
    },
    request =>
      changePassword(services, request.user, tokenOf(request), request.body),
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
      return DONE;
    },
  );

  api.post(
    '/staff/users/:id/code',
    {
      schema: {
        summary: 'Issue a sign-in code to hand over',
        params: idParamsSchema,
        response: { 201: issuedCodeSchema },
      },
    },
    request =>
      services.write(async unit => {
        await requireStillSignedIn(unit, tokenOf(request), request.user);
        return issueCode(unit, await getUser(unit, request.params.id));
      }),
  );

  repeatWhileServing(api, DAY_MS, () => services.write(forgetIdleSessions));
  repeatWhileServing(api, HOUR_MS, () => services.write(forgetOldCodes));
};
