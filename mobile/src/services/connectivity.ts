import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchServer } from '../platform/reachability';
import { serverUrl } from '../platform/serverUrl';
import { setOnline, useConnection } from '../store/connection';
import { refreshReads } from './queryClient';

const RECHECK_AFTER_MS = 1_000;

/** Follows the server's reachability and the app's focus until stopped. */
export function watchConnectivity(): () => void {
  const watch = watchServer(`${serverUrl}/health`, setOnline);
  let recheck: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = useConnection.subscribe(({ online }, before) => {
    if (online && !before.online) {
      refreshReads();
    } else if (!online && before.online) {
      recheck = setTimeout(watch.recheck, RECHECK_AFTER_MS);
    }
  });
  const focus = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      watch.recheck();
    }
  });

  return () => {
    clearTimeout(recheck);
    unsubscribe();
    focus.remove();
    watch.stop();
  };
}
