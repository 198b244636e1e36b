import { findTickProblem } from '@flight-school/domain/training';
import type { ReactElement } from 'react';
import {
  CheckRow,
  Chips,
  DurationField,
  Field,
  NumberField,
  Select,
  Text,
} from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import type { Form } from '../../../../hooks/useForm';
import { useT } from '../../../../translation/useT';
import { exerciseName } from '../../../../utils/calendar/names';
import { assessmentOptions } from './assessments';
import type { FlightValues, LessonValues } from './flightForm';

interface TimeFieldsProps {
  form: Pick<Form<FlightValues>, 'values' | 'field' | 'set'>;
  /** A hire has no instructor on board. */
  soloOnly?: boolean;
}

export function TimeFields({ form, soloOnly }: TimeFieldsProps): ReactElement {
  const t = useT();
  const { soloMin, picMin } = form.values;
  // Solo time is usually PIC time too, so PIC follows until it is set apart.
  const setSolo = (minutes: number): void =>
    form.set({
      soloMin: minutes,
      picMin: Object.is(picMin, soloMin) ? minutes : picMin,
    });
  return (
    <>
      {!soloOnly && (
        <DurationField label={t('log.dual')} {...form.field('dualMin')} />
      )}
      <DurationField
        label={t('log.solo')}
        {...form.field('soloMin')}
        onChange={setSolo}
      />
      <DurationField label={t('log.pic')} {...form.field('picMin')} />
      <NumberField label={t('log.landings')} {...form.field('landings')} />
    </>
  );
}

interface LessonFieldsProps {
  form: Pick<Form<LessonValues>, 'values' | 'field' | 'set'>;
  offersTick?: boolean;
}

export function LessonFields({
  form,
  offersTick,
}: LessonFieldsProps): ReactElement {
  const t = useT();
  const { exercises } = useDirectory();
  const { exerciseId, assessment, completesExercise } = form.values;
  return (
    <>
      {exercises.length > 0 && (
        <Select
          label={t('log.exercise')}
          options={[
            { value: null, label: t('common.none') },
            ...exercises.map(exercise => ({
              value: exercise.id,
              label: exerciseName(exercise),
              detail: exercise.phase,
            })),
          ]}
          value={exerciseId}
          onChange={id =>
            form.set({ exerciseId: id, completesExercise: false })
          }
        />
      )}
      <Chips
        optional
        label={t('log.assessment')}
        options={assessmentOptions(t)}
        value={assessment}
        onChange={grade =>
          form.set({
            assessment: grade === assessment ? null : grade,
            completesExercise: completesExercise && !findTickProblem(grade),
          })
        }
      />
      {offersTick && exerciseId && !findTickProblem(assessment) && (
        <CheckRow label={t('log.tick')} {...form.field('completesExercise')} />
      )}
    </>
  );
}

export function RemarksField({ form }: TimeFieldsProps): ReactElement {
  const t = useT();
  return (
    <Field
      optional
      multiline
      label={t('log.remarks')}
      {...form.field('remarks')}
    />
  );
}

/** What saving does to the wallet; a negative charge gives minutes back. */
export function WalletEffect({
  chargeMin,
}: {
  chargeMin: number;
}): ReactElement | null {
  const t = useT();
  return chargeMin ? (
    <Text variant="note" textAlign="center">
      {t(chargeMin > 0 ? 'log.willDebit' : 'log.willRefund', {
        minutes: Math.abs(chargeMin),
      })}
    </Text>
  ) : null;
}
