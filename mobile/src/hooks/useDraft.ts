import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { memberKey, storage } from '../platform/storage';
import { useSession } from '../store/session';

interface Draft {
  /** True until the device has said whether it holds a draft. */
  isRestoring: boolean;
  drop(): Promise<void>;
}

/** Keeps unsaved values on the device. */
export function useDraft<Values>(
  name: string | undefined,
  unsaved: Values | null,
  onRestore: (values: Values) => void,
): Draft {
  const userId = useSession(state => state.user?.id);
  const key = name && userId ? memberKey(userId, `draft/${name}`) : null;
  const restore = useEffectEvent(onRestore);
  const edited = useRef(false);
  const [isRestoring, setRestoring] = useState(key !== null);

  useEffect(() => {
    if (key) {
      storage
        .getItem(key)
        .then(stored => {
          if (stored) {
            restore(JSON.parse(stored) as Values);
          }
        })
        .catch(console.warn)
        .finally(() => setRestoring(false));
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

  return {
    isRestoring,
    async drop() {
      if (key) {
        await storage.removeItem(key);
      }
    },
  };
}
