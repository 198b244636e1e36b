import { hash, verify } from '@node-rs/argon2';

export const hashPassword = (password: string): Promise<string> =>
  hash(password);

/** Takes as long with no stored hash, so that timing does not tell who has an account. */
export async function isRightPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return passwordHash
    ? verify(passwordHash, password)
    : hash(password).then(() => false);
}
