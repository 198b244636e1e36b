import type { ExerciseStatus } from '@flight-school/domain/syllabus';
import type { ExerciseProgress } from '@flight-school/domain/training';
import type { ReactElement, ReactNode } from 'react';
import { Badge, ListRow, type IconName } from '../../../../components';
import type { Tone } from '../../../../styles/palette';
import { useT } from '../../../../translation/useT';
import { exerciseName } from '../../../../utils/calendar/names';
import { AssessmentBadge } from '../../../main/log/components/assessments';

const LOOKS: Record<ExerciseStatus, { icon: IconName; tone: Tone }> = {
  not_started: { icon: 'circle-outline', tone: 'neutral' },
  in_progress: { icon: 'progress-clock', tone: 'accent' },
  completed: { icon: 'check', tone: 'success' },
};

interface ExerciseRowProps {
  exercise: ExerciseProgress;
  isNext: boolean;
  /** Takes the place of the status disc. */
  action: ReactNode;
}

export function ExerciseRow({
  exercise,
  isNext,
  action,
}: ExerciseRowProps): ReactElement {
  const t = useT();
  const { status, isMilestone, lastAssessment, loggedMin } = exercise;
  const { completedAt, requiredMinutes } = exercise;
  return (
    <ListRow
      {...(action ? { action } : LOOKS[status])}
      lit={isNext}
      caption={t(`training.statuses.${status}`, { completedAt })}
      title={exerciseName(exercise)}
      detail={t(loggedMin > 0 ? 'training.logged' : 'training.planned', {
        loggedMin,
        requiredMinutes,
      })}
    >
      {(isMilestone || lastAssessment) && (
        <>
          {isMilestone && (
            <Badge tone="violet" icon="flag" label={t('training.milestone')} />
          )}
          {lastAssessment && <AssessmentBadge assessment={lastAssessment} />}
        </>
      )}
    </ListRow>
  );
}
