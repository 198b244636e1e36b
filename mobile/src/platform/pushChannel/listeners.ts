import type { PushChannel, PushMessage } from './types';

const listeners = new Set<(message: PushMessage) => void>();

export const listen: PushChannel['onMessage'] = callback => {
  listeners.add(callback);
  return () => listeners.delete(callback);
};

export function relay(message: PushMessage): void {
  listeners.forEach(listener => listener(message));
}
