import { entryMinutes, type LogEntry } from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import { Badge, ListRow } from '../../../../../components';
import { useDirectory } from '../../../../../hooks/useDirectory';
import { useFormat } from '../../../../../hooks/useFormat';
import { useT } from '../../../../../translation/useT';
import { exerciseName } from '../../../../../utils/calendar/names';
import { useAppNavigation } from '../../../../navigation/params';
import { AssessmentBadge } from '../../components/assessments';

export function EntryRow({ entry }: { entry: LogEntry }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { findAircraft, findExercise } = useDirectory();
  const aircraft = findAircraft(entry.aircraftId);
  const exercise = findExercise(entry.exerciseId);
  const details = [
    entry.dualMin > 0 && t('log.dual'),
    entry.soloMin > 0 && t('log.solo'),
    t('log.landingCount', { count: entry.landings }),
  ];
  return (
    <ListRow
      caption={[format.date(entry.date), aircraft?.registration]
        .filter(Boolean)
        .join(' · ')}
      title={
        exercise
          ? exerciseName(exercise)
          : (entry.aircraftText ?? aircraft?.type ?? t('log.entry'))
      }
      detail={details.filter(Boolean).join(' · ')}
      amount={format.duration(entryMinutes(entry))}
      onPress={() => navigation.navigate('LogEntry', { id: entry.id })}
    >
      {entry.aircraftId === null ? (
        <Badge icon="lock-outline" label={t('log.private.badge')} />
      ) : (
        entry.assessment && <AssessmentBadge assessment={entry.assessment} />
      )}
    </ListRow>
  );
}
