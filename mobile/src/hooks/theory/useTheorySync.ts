import { useEffect } from 'react';
import { listAttempts, readSaved } from '../../services/theory/theoryService';
import { uploadUnsent } from '../../services/theory/upload';
import { useOnline } from '../../store/connection';
import { openQueue, useUnsent } from '../../store/theoryQueue';
import { usePagedRead, useRead } from '../useRead';
import { useUser } from '../useUser';
import { useBank } from './useBank';

const RETRY_PAUSE_MS = 30_000;

/** Stores all that theory needs offline, and uploads what was done there. */
export function useTheorySync(): void {
  const { id: userId } = useUser();
  const online = useOnline();
  const unsent = useUnsent(userId);
  useBank();
  useRead(readSaved());
  usePagedRead(listAttempts());

  useEffect(() => {
    openQueue(userId).catch(console.warn);
  }, [userId]);

  useEffect(() => {
    if (!online || unsent.attempts.length + unsent.flags.length === 0) {
      return;
    }
    uploadUnsent(userId);
    const retry = setInterval(() => uploadUnsent(userId), RETRY_PAUSE_MS);
    return () => clearInterval(retry);
  }, [online, unsent, userId]);
}
