import { useEffect, useEffectEvent, useRef } from 'react';
import { memberKey, storage } from '../platform/storage';
import { useSession } from '../store/session';

/** Keeps unsaved values on the device, and returns the function that drops them. */
export function useDraft<Values>(
  name: string | undefined,
  unsaved: Values | null,
  onRestore: (values: Values) => void,
): () => Promise<void> {
  const userId = useSession(state => state.user?.id);
  const key = name && userId ? memberKey(userId, `draft/${name}`) : null;
  const restore = useEffectEvent(onRestore);
  const edited = useRef(false);

  useEffect(() => {
    if (key) {
      storage.getItem(key).then(stored => {
        if (stored && !edited.current) {
          restore(JSON.parse(stored) as Values);
        }
      }, console.warn);
    }
  }, [key]);

  useEffect(() => {
    if (key && unsaved) {
      edited.current = true;
      storage.setItem(key, JSON.stringify(unsaved)).catch(console.warn);
    } else if (key && edited.current) {
      storage.removeItem(key).catch(console.warn);
    }
  }, [key, unsaved]);

  return async () => {
    if (key) {
      await storage.removeItem(key);
    }
  };
}
