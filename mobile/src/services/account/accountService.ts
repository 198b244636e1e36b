import {
  sessionSchema,
  type PasswordSignIn,
  type Session,
} from '@flight-school/domain/auth';
import {
  userSchema,
  type User,
  type UserChanges,
} from '@flight-school/domain/people';
import { get, patch, post, type Call } from '../api';

export const signIn = (body: PasswordSignIn): Call<Session> =>
  post('/auth/sign-in', sessionSchema, body);

export const readProfile = (): Call<User> => get('/me', userSchema);

export const changeProfile = (
  changes: Pick<UserChanges, 'phone' | 'locale'>,
): Call<User> => patch('/me', userSchema, changes);
