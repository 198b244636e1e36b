import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { crmStore, useCrm } from '../../store/crm/useCrm';
import { useSession } from '../../store/session';
import { useT } from '../../translation/useT';
import { useDirectory } from '../useDirectory';
import { useColleagues } from './useColleagues';

const IDLE_PAUSE_MS = 30_000;
const WAITING_PAUSE_MS = 3_000;

/** Keeps a staff member's records in step for as long as it is mounted. */
export function useBackgroundSync(userId: string): void {
  const t = useT();
  const waiting = useCrm(
    ({ link, unsent }) =>
      link === 'ok' && unsent.some(({ failure }) => !failure),
  );

  useEffect(() => {
    const { open } = crmStore.getState();
    open(userId).catch(console.warn);
    // Closing at once, ahead of any render, keeps a batch from going out under another's token.
    return useSession.subscribe(({ status, user }) => {
      if (status !== 'signedIn' || user?.id !== userId) {
        open(null);
      }
    });
  }, [userId]);

  // As a query it also runs on reconnecting, on return to the app, on a pull and after any write.
  useQuery({
    queryKey: ['/staff/sync', userId],
    async queryFn() {
      await crmStore.getState().sync();
      return null;
    },
    refetchInterval: waiting ? WAITING_PAUSE_MS : IDLE_PAUSE_MS,
  });

  // The forms need these offline.
  useDirectory();
  useColleagues();

  useEffect(
    () =>
      crmStore.subscribe(({ notices }, before) => {
        if (before.ready && notices.length > before.notices.length) {
          Toast.show({
            type: 'error',
            text1: t('crm.conflict.toast'),
            text2: t('crm.conflict.toastDetail'),
          });
        }
      }),
    [t],
  );
}
