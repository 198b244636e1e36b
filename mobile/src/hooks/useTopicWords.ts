import { expiryLevel } from '@flight-school/domain/documents';
import type { Topic } from '@flight-school/domain/notifications';
import { dateIn } from '@flight-school/domain/time';
import { useCallback } from 'react';
import { useT } from '../translation/useT';
import { useDirectory } from './useDirectory';
import { useFormat } from './useFormat';
import { useSchool } from './useSchool';

/** Words a notice as it should read at the instant `at`. */
type TopicWords = (topic: Topic, at: number) => { title: string; body: string };

export function useTopicWords(): TopicWords {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useSchool();
  const { findAircraft } = useDirectory();

  return useCallback<TopicWords>(
    ({ kind, detail }, at) => {
      if (kind === 'news') {
        return { title: t('notifications.news'), body: detail.title };
      }
      if (kind === 'document_expiry') {
        const level = expiryLevel(detail.expiresOn, dateIn(at, timeZone));
        const state = level === 'expired' ? 'expired' : 'expiring';
        return {
          title: t(`notifications.document.${state}`, {
            type: t(`documents.types.${detail.type}`),
            date: format.date(detail.expiresOn),
          }),
          body: detail.number,
        };
      }
      const event = kind === 'booking_change' ? detail.event : 'reminder';
      const aircraft = findAircraft(detail.aircraftId)?.registration;
      const intro =
        kind === 'booking_change' && detail.intro && t('intro.title');
      return {
        title: t(`notifications.flight.${event}`),
        body: [intro, format.span(detail), aircraft].filter(Boolean).join('\n'),
      };
    },
    [t, format, timeZone, findAircraft],
  );
}
