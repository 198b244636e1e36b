import {
  sessionSchema,
  type PasswordChange,
  type Session,
  type SignIn,
} from '@flight-school/domain/auth';
import { doneSchema } from '@flight-school/domain/fields';
import {
  userSchema,
  type User,
  type UserChanges,
} from '@flight-school/domain/people';
import { act, get, patch, type Call } from '../api';

export const signIn = (body: SignIn): Call<Session> =>
  act('/auth/sign-in', sessionSchema, body);

export const requestCode = (email: string): Call<unknown> =>
  act('/auth/code', doneSchema, { email });

export const changePassword = (change: PasswordChange): Call<User> =>
  act('/auth/password', userSchema, change);

export const readProfile = (): Call<User> => get('/me', userSchema);

export const changeProfile = (
  changes: Pick<UserChanges, 'phone' | 'locale'>,
): Call<User> => patch('/me', userSchema, changes);
