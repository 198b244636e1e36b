import type { ReactElement } from 'react';
import { Select, type Option } from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import type { Form } from '../../../../hooks/useForm';
import { useT } from '../../../../translation/useT';
import { aircraftName, exerciseName } from '../../../../utils/calendar/names';
import type { Draft } from '../../../../utils/calendar/prefill';

interface CrewFieldsProps {
  form: Form<Draft>;
  isStudent: boolean;
  usualInstructorId: string | null | undefined;
  /** Whether the calendar shows this aircraft or person as taken at the draft's time. */
  isTaken(id: string | null | undefined): boolean;
}

/** Aircraft, instructor and exercise. What is taken is marked, but the server decides. */
export function CrewFields({
  form,
  isStudent,
  usualInstructorId,
  isTaken,
}: CrewFieldsProps): ReactElement {
  const t = useT();
  const directory = useDirectory();
  const { userId, aircraftId, instructorId, exerciseId } = form.values;
  const busy = t('booking.form.busy');
  const markOf = (id: string | null): string | undefined =>
    isTaken(id) ? busy : undefined;
  const optionOf = (id: string, label: string): Option<string> => ({
    value: id,
    label,
    detail: markOf(id),
    warns: true,
  });

  const aircraft = form.field('aircraftId');
  const instructor = form.field('instructorId');
  const usual = directory.findInstructor(usualInstructorId);

  return (
    <>
      <Select
        {...aircraft}
        label={t('booking.fields.aircraft')}
        error={aircraft.error ?? markOf(aircraftId)}
        valueLabel={directory.findAircraft(aircraftId)?.registration}
        options={directory.aircraft
          .filter(({ active }) => active)
          .map(one => optionOf(one.id, aircraftName(one)))}
      />
      <Select
        {...instructor}
        // Without an instructor, a pilot's flight is a hire and no lesson.
        onChange={id =>
          form.set({
            instructorId: id,
            exerciseId: isStudent || id ? exerciseId : null,
          })
        }
        label={t('booking.fields.instructor')}
        error={instructor.error ?? markOf(instructorId)}
        hint={
          usual && !instructorId && isTaken(usual.id)
            ? t('booking.form.usualBusy', { name: usual.name })
            : undefined
        }
        valueLabel={directory.findInstructor(instructorId)?.name}
        options={[
          { value: null, label: t('booking.form.noInstructor') },
          ...directory.instructors
            .filter(({ id, active }) => active && id !== userId)
            .map(({ id, name }) => optionOf(id, name)),
        ]}
      />
      {directory.exercises.length > 0 &&
      (isStudent || instructorId || exerciseId) ? (
        <Select
          {...form.field('exerciseId')}
          label={t('booking.fields.exercise')}
          options={[
            { value: null, label: t('booking.form.noExercise') },
            ...directory.exercises.map(exercise => ({
              value: exercise.id,
              label: exerciseName(exercise),
              detail: exercise.phase,
            })),
          ]}
        />
      ) : null}
    </>
  );
}
