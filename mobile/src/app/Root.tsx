import { MINUTE_MS } from '@flight-school/domain/time';
import { useEffect, type ReactElement } from 'react';
import { Box, Loaded } from '../components';
import { ConfirmHost } from '../components/modals/ConfirmHost';
import { ToastHost } from '../components/ui/ToastHost';
import { useRead } from '../hooks/useRead';
import { SchoolContext } from '../hooks/useSchool';
import { restoreSession } from '../services/account/session';
import { watchConnectivity } from '../services/connectivity';
import { pruneStoredReplies } from '../services/queryStorage';
import { readSchool } from '../services/school/schoolService';
import { usePreferences } from '../store/preferences';
import { useSession } from '../store/session';
import { hideToastOnTouch } from '../utils/toast';
import { areas } from './areas';
import { RootNavigator } from './navigation/RootNavigator';

async function start(): Promise<void> {
  await usePreferences.persist.rehydrate();
  await restoreSession(areas.flatMap(area => area.onSignOut ?? []));
  await pruneStoredReplies();
}

/** Restores what the device remembers, then shows the screens. */
export function Root(): ReactElement {
  const started = useSession(state => state.status !== 'starting');
  const school = useRead(readSchool(), { staleTime: MINUTE_MS });

  useEffect(() => {
    start().catch(console.warn);
    return watchConnectivity();
  }, []);

  return (
    <Box
      flex={1}
      backgroundColor="page"
      onStartShouldSetResponderCapture={hideToastOnTouch}
    >
      {started && (
        <Loaded query={school}>
          {settings => (
            <SchoolContext value={settings}>
              <RootNavigator />
            </SchoolContext>
          )}
        </Loaded>
      )}
      <ConfirmHost />
      <ToastHost />
    </Box>
  );
}
