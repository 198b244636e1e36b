import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('flight-school');

/** Android cannot read back a value of about twice this size. */
export const MAX_VALUE_BYTES = 1_000_000;

/** For queues and drafts, which outlive a sign-out and wait for their owner. */
export const memberKey = (userId: string, name: string): string =>
  `member/${userId}/${name}`;

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}
