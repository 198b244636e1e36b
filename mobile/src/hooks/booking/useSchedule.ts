import { MINUTE_MS, shiftDate } from '@flight-school/domain/time';
import { useNavigation } from '@react-navigation/native';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import {
  readWeek,
  revalidate,
  type TaggedCalendar,
} from '../../services/booking/calendarService';
import { cachedReply, keyOf, queryClient } from '../../services/queryClient';
import { persister } from '../../services/queryStorage';
import { mondayOf } from '../../utils/calendar/dayAxis';
import { toSchedule, type Schedule } from '../../utils/calendar/schedule';
import { useAgeWhenOffline } from '../useRead';
import { useUser } from '../useUser';

const REFRESH_MS = 20_000;

// The calendar and the form over it read the same week, which is sorted out once.
const schedules = new WeakMap<TaggedCalendar, Schedule>();

function weekQuery(
  monday: string,
): Pick<
  UseQueryOptions<TaggedCalendar>,
  'queryKey' | 'queryFn' | 'persister' | 'structuralSharing'
> {
  const call = readWeek(monday);
  return {
    queryKey: keyOf(call),
    queryFn: ({ signal }) => revalidate(call, cachedReply(call), signal),
    persister: persister.persisterFn,
    structuralSharing: false,
  };
}

/** The whole week round `date`, kept fresh while the screen is in view. */
export function useSchedule(date: string): UseQueryResult<Schedule> {
  const { id } = useUser();
  const navigation = useNavigation();
  const select = useCallback(
    (calendar: TaggedCalendar): Schedule => {
      const schedule = schedules.get(calendar) ?? toSchedule(calendar, id);
      schedules.set(calendar, schedule);
      return schedule;
    },
    [id],
  );
  useAgeWhenOffline();
  return useQuery({
    ...weekQuery(mondayOf(date)),
    select,
    refetchInterval: () => navigation.isFocused() && REFRESH_MS,
  });
}

/** Loads the week round `date`, so that it opens at once and offline. */
export const prefetchWeek = (date: string): Promise<void> =>
  queryClient.prefetchQuery({
    ...weekQuery(mondayOf(date)),
    staleTime: MINUTE_MS,
  });

export function useNeighbourWeeks(date: string, enabled: boolean): void {
  const monday = mondayOf(date);
  useEffect(() => {
    for (const days of enabled ? [7, -7] : []) {
      prefetchWeek(shiftDate(monday, days));
    }
  }, [monday, enabled]);
}
