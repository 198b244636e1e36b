import type { LogEntryDetail } from '@flight-school/domain/flightLog';
import type { Read } from '../components';
import { listEntries, readEntry } from '../services/log/logService';
import { useDirectory } from './useDirectory';
import { usePagedRead, useRead } from './useRead';
import { useUser } from './useUser';

/** Until its detail arrives, an own entry is shown from the stored list, so it opens offline. */
export function useLogEntry(id: string): Read<LogEntryDetail> {
  const user = useUser();
  const { findInstructor } = useDirectory();
  const detail = useRead(readEntry(id));
  const list = usePagedRead(listEntries(user.id), { enabled: false });
  const listed = list.data?.find(entry => entry.id === id);
  if (detail.data || !listed) {
    return detail;
  }
  return {
    ...detail,
    dataUpdatedAt: list.dataUpdatedAt,
    data: {
      ...listed,
      userName: user.name,
      ownStudent: false,
      filedByName: findInstructor(listed.filedById)?.name ?? '',
      assessorName: findInstructor(listed.assessorId)?.name ?? null,
      revisions: [],
    },
  };
}
