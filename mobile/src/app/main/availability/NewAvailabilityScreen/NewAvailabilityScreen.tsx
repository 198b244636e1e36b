import { newAvailabilitySchema } from '@flight-school/domain/availability';
import { instantAtClock, shiftDate, toIso } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import {
  DateField,
  Field,
  FormScreen,
  Row,
  TimeField,
} from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useToday } from '../../../../hooks/useNow';
import { useSave } from '../../../../hooks/useSave';
import { useSchool } from '../../../../hooks/useSchool';
import { addRange } from '../../../../services/availability/availabilityService';
import { useT } from '../../../../translation/useT';

export function NewAvailabilityScreen(): ReactElement {
  const t = useT();
  const today = useToday();
  const { opensAt, closesAt, timeZone } = useSchool();
  const instant = (date: string, clock: string): string =>
    toIso(instantAtClock(date, clock, timeZone));
  const form = useForm({
    initial: {
      date: shiftDate(today, 1),
      start: opensAt,
      end: closesAt,
      note: '',
    },
    schema: newAvailabilitySchema,
    toInput: ({ date, start, end, note }) => ({
      start: instant(date, start),
      end: instant(date, end),
      note,
    }),
    onSubmit: useSave(addRange, {
      refreshes: ['/availability'],
      toast: () => [t('common.saved'), t('availability.added')],
    }),
  });
  const hours = { grow: true, min: opensAt, max: closesAt };
  return (
    <FormScreen form={form}>
      <DateField
        label={t('availability.day')}
        min={today}
        {...form.field('date')}
      />
      <Row alignItems="flex-start">
        <TimeField
          label={t('availability.from')}
          {...hours}
          {...form.field('start')}
        />
        <TimeField
          label={t('availability.to')}
          {...hours}
          {...form.field('end')}
        />
      </Row>
      <Field optional label={t('availability.note')} {...form.field('note')} />
    </FormScreen>
  );
}
