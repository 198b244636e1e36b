import type { ReactElement } from 'react';
import {
  Banner,
  Card,
  Fact,
  Screen,
  Section,
  Text,
} from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useLogEntry } from '../../../../hooks/useLogEntry';
import { useT } from '../../../../translation/useT';
import { exerciseName } from '../../../../utils/calendar/names';
import type { ScreenProps } from '../../../navigation/params';
import { AssessmentBadge } from '../components/assessments';
import { EntryHeading } from '../components/EntryHeading';
import { FlightTotals } from '../components/FlightTotals';
import { AssessmentPicker } from './components/AssessmentPicker';
import { Corrections } from './components/Corrections';
import { PrivateActions, SchoolActions } from './components/EntryActions';

export function LogEntryScreen({
  route,
}: ScreenProps<'LogEntry'>): ReactElement {
  const t = useT();
  const { findExercise } = useDirectory();
  return (
    <Screen query={useLogEntry(route.params.id)}>
      {entry => {
        const { assessment, voidedAt } = entry;
        const exercise = findExercise(entry.exerciseId);
        const isPrivate = entry.aircraftId === null;
        return (
          <>
            {voidedAt && (
              <Banner
                tone="warning"
                title={t('log.void.banner', { voidedAt })}
                message={t('log.void.explained')}
              />
            )}
            <EntryHeading entry={entry}>
              <Fact label={t('log.exercise')}>
                {exercise && exerciseName(exercise)}
              </Fact>
              <Fact label={t('log.assessment')}>
                {assessment && <AssessmentBadge assessment={assessment} />}
              </Fact>
              <Fact label={t('log.assessedBy')}>{entry.assessorName}</Fact>
              <Fact label={t('log.filedBy')}>
                {!isPrivate && entry.filedByName}
              </Fact>
              {isPrivate && (
                <Text variant="note">{t('log.private.intro')}</Text>
              )}
            </EntryHeading>
            <FlightTotals totals={entry} />
            {entry.remarks && (
              <Section title={t('log.remarks')}>
                <Card>
                  <Text selectable>{entry.remarks}</Text>
                </Card>
              </Section>
            )}
            {entry.ownStudent && !voidedAt && (
              <AssessmentPicker entry={entry} />
            )}
            <Corrections revisions={entry.revisions} />
            {isPrivate ? (
              <PrivateActions id={entry.id} />
            ) : (
              <SchoolActions entry={entry} />
            )}
          </>
        );
      }}
    </Screen>
  );
}
