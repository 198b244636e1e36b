import type { Member } from '@flight-school/domain/people';
import { MINUTE_MS } from '@flight-school/domain/time';
import { useMemo } from 'react';
import { listColleagues } from '../../services/crm/colleagues';
import { useDirectory } from '../useDirectory';
import { useRead } from '../useRead';
import { useUser } from '../useUser';

/** The staff and instructors whom a task can go to; the user alone until the others have loaded. */
export function useColleagues(): Member[] {
  const user = useUser();
  const { data } = useRead(listColleagues(), { staleTime: MINUTE_MS });
  const { instructors } = useDirectory();
  return useMemo(
    () => [...(data?.items ?? [user]), ...instructors],
    [data, user, instructors],
  );
}
