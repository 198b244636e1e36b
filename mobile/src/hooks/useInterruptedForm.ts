import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { interrupted } from '../store/interrupted';
import { useSession } from '../store/session';
import { changedFields } from '../utils/changedFields';

/** Carries what was typed across a session that the server ended. */
export function useInterruptedForm<Values extends object>(
  initial: Values,
  values: Values,
  onRestore: (changes: Partial<Values>) => void,
): void {
  // The field names tell apart the forms of one screen.
  const key = [useRoute().key, ...Object.keys(initial)].join();
  const restore = useEffectEvent(onRestore);
  const keep = useEffectEvent(() =>
    interrupted.typed.set(key, changedFields(initial, values)),
  );

  useEffect(() => {
    const typed = interrupted.typed.get(key);
    if (typed) {
      interrupted.typed.delete(key);
      restore(typed);
    }
    return useSession.subscribe(({ expired }, before) => {
      if (expired && !before.expired) {
        keep();
      }
    });
  }, [key]);
}
