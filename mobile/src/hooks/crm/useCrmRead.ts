import { useShallow } from 'zustand/react/shallow';
import type { Read } from '../../components';
import { ApiError, offlineError } from '../../services/ApiError';
import type { Link } from '../../store/crm/crmState';
import type { Records } from '../../store/crm/recordCache';
import { useCrm } from '../../store/crm/useCrm';

const failed = (code: string): Error => new ApiError({ code, message: code });

export const LINK_ERRORS: Record<Link, Error | null> = {
  ok: null,
  offline: offlineError(),
  signed_out: failed('unauthorized'),
  forbidden: failed('forbidden'),
  failed: failed('unavailable'),
};

/** The phone's copy of the records, in the shape that the screen frames take. */
export function useCrmRead(): Read<Records> {
  const { records, syncedAt, hasOwn, link, isFetching, sync } = useCrm(
    useShallow(state => ({
      records: state.records,
      syncedAt: state.syncedAt,
      hasOwn: state.unsent.length > 0,
      link: state.link,
      // Only a retry after a failure shows progress; quiet rounds redraw nothing.
      isFetching: state.syncing && state.link !== 'ok',
      sync: state.sync,
    })),
  );
  return {
    data: syncedAt || hasOwn ? records : undefined,
    error: LINK_ERRORS[link],
    dataUpdatedAt: syncedAt ? Date.parse(syncedAt) : 0,
    isFetching,
    isStale: false,
    refetch: sync,
  };
}
