import type { Span } from '@flight-school/domain/time';
import { useMemo } from 'react';
import { useDirectory } from '../../../hooks/useDirectory';
import { useFormat } from '../../../hooks/useFormat';
import { useUser } from '../../../hooks/useUser';
import { useT } from '../../../translation/useT';
import { surnameOf } from '../../../utils/calendar/names';
import type { GridRow } from '../../../utils/calendar/rows';
import type { Entry } from '../../../utils/calendar/schedule';

export interface Wording {
  free(row: GridRow, cell: Span): string;
  /** What a screen reader says, and the two lines on the bar. */
  taken(
    row: GridRow,
    entry: Entry,
    spansDays: boolean,
  ): { label: string; first: string; second: string | undefined };
}

/** The words of the day's cells, translated once for all of them. */
export function useWording(): Wording {
  const t = useT();
  const format = useFormat();
  const me = useUser().id;
  const { findAircraft, findInstructor } = useDirectory();

  return useMemo(() => {
    const kinds = t('booking.calendar.kinds', { returnObjects: true });
    const you = t('booking.calendar.you');
    return {
      free: (row, cell) => `${row.name}, ${kinds.free}, ${format.times(cell)}`,
      taken(row, entry, spansDays) {
        const { kind, userName, reason } = entry;
        const partner =
          row.group === 'aircraft'
            ? findInstructor(entry.instructorId)?.name
            : findAircraft(entry.aircraftId)?.registration;
        const who = entry.userId === me ? you : userName && surnameOf(userName);
        const spoken = [
          row.name,
          kinds[kind],
          spansDays ? format.span(entry) : format.times(entry),
          entry.isRequested && kinds.requested,
          userName,
          partner,
          reason,
        ];
        return {
          label: spoken.filter(Boolean).join(', '),
          first: who ?? kinds[kind],
          second: reason ?? (partner && surnameOf(partner)),
        };
      },
    };
  }, [t, format, me, findAircraft, findInstructor]);
}

export type FreeTimeWords = (minutes: number) => {
  spoken: string;
  shown: string;
};

/** The words of the week's cells, translated once for each length of free time. */
export function useFreeTimeWords(): FreeTimeWords {
  const t = useT();
  return useMemo(() => {
    const known: Record<number, ReturnType<FreeTimeWords>> = {};
    return minutes =>
      (known[minutes] ??= {
        spoken:
          minutes > 0
            ? t('booking.calendar.freeTime', { minutes })
            : t('booking.calendar.noFreeTime'),
        shown: t('common.units.hours', {
          value: minutes < 60 ? '½' : Math.floor(minutes / 60),
        }),
      });
  }, [t]);
}
