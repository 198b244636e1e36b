import type { Training } from '@flight-school/domain/training';
import type { ReactElement, ReactNode } from 'react';
import { Banner, Box, ListScreen, Section } from '../../../../components';
import { useRead } from '../../../../hooks/useRead';
import { useSchool } from '../../../../hooks/useSchool';
import { useUser } from '../../../../hooks/useUser';
import { readTraining } from '../../../../services/training/trainingService';
import { useT } from '../../../../translation/useT';
import { ExerciseRow } from './ExerciseRow';
import { ProgressCard } from './ProgressCard';
import { TickButton } from './TickButton';

interface SyllabusProps {
  userId: string;
  /** Shown between the progress and the exercises. */
  children(training: Training): ReactNode;
}

/** A member's progress. Whoever may open another member's can also tick it off. */
export function Syllabus({ userId, children }: SyllabusProps): ReactElement {
  const t = useT();
  const { demo } = useSchool();
  const me = useUser();
  const isOwn = me.id === userId;
  const query = useRead(readTraining(userId));
  const training = query.data;
  const exercises = training?.exercises ?? [];
  const next = exercises.find(({ status }) => status !== 'completed');

  return (
    <ListScreen
      title={isOwn ? undefined : training?.member.name}
      query={query}
      items={exercises}
      header={
        training && (
          <>
            {exercises.length > 0 && (
              <ProgressCard training={training} next={next} />
            )}
            {children(training)}
            {demo && <Banner message={t('training.sample')} />}
          </>
        )
      }
      renderItem={(exercise, index) => (
        <>
          {exercise.phase !== exercises[index - 1]?.phase && (
            <Box paddingTop="l">
              <Section title={exercise.phase} />
            </Box>
          )}
          <ExerciseRow
            exercise={exercise}
            isNext={exercise === next}
            action={
              !isOwn && (
                <TickButton key={exercise.id} {...{ userId, exercise }} />
              )
            }
          />
        </>
      )}
      empty={{
        icon: 'school-outline',
        title: t('training.empty.title'),
        message: t(
          me.role === 'staff'
            ? 'training.empty.forStaff'
            : 'training.empty.message',
        ),
      }}
    />
  );
}
