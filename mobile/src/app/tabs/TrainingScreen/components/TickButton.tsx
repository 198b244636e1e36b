import {
  findTickProblem,
  type ExerciseProgress,
} from '@flight-school/domain/training';
import type { ReactElement } from 'react';
import { IconButton } from '../../../../components';
import { useWrite } from '../../../../hooks/useWrite';
import { cacheReply } from '../../../../services/queryClient';
import {
  readTraining,
  tickExercise,
} from '../../../../services/training/trainingService';
import { useT } from '../../../../translation/useT';

interface TickButtonProps {
  userId: string;
  exercise: ExerciseProgress;
}

export function TickButton({
  userId,
  exercise: { id, code, status, lastAssessment },
}: TickButtonProps): ReactElement | null {
  const t = useT();
  const tick = useWrite(tickExercise, {
    refreshes: ['/training/students', '/bookings'],
    onSuccess: training => cacheReply(readTraining(userId), training),
  });
  const ticked = status === 'completed';
  if (!ticked && findTickProblem(lastAssessment)) {
    return null;
  }
  return (
    <IconButton
      icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={ticked ? 'success' : 'muted'}
      label={t(ticked ? 'training.reopen' : 'training.tick', { code })}
      disabled={tick.isPending}
      onPress={() => tick.fire({ userId, exerciseId: id, completed: !ticked })}
    />
  );
}
