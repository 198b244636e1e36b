import { newBlockSchema, type PlacedBlock } from '@flight-school/domain/blocks';
import { instantAtClock, toIso } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import {
  Box,
  DateField,
  Field,
  FormScreen,
  Row,
  Segmented,
  Select,
  Text,
  TimeField,
} from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useForm } from '../../../../hooks/useForm';
import { useToday } from '../../../../hooks/useNow';
import { useSchool } from '../../../../hooks/useSchool';
import { useUser } from '../../../../hooks/useUser';
import { useWrite } from '../../../../hooks/useWrite';
import { createBlock } from '../../../../services/booking/blockService';
import { useT } from '../../../../translation/useT';
import { aircraftName } from '../../../../utils/calendar/names';

type Target = 'aircraft' | 'instructor' | 'school';

/** Of the date's width, so that the date keeps to one line on a small phone. */
const TIME_SHARE = 0.65;

export function BlockForm({
  onSaved,
}: {
  onSaved(block: PlacedBlock): void;
}): ReactElement {
  const t = useT();
  const me = useUser();
  const today = useToday();
  const { timeZone, opensAt, closesAt } = useSchool();
  const { aircraft, instructors } = useDirectory();
  const isStaff = me.role === 'staff';
  const isoAt = (date: string, clock: string): string =>
    toIso(instantAtClock(date, clock, timeZone));

  const create = useWrite(createBlock);
  const form = useForm({
    initial: {
      target: 'aircraft' as Target,
      // An empty id fails the schema, where null would close the whole school.
      aircraftId: '',
      instructorId: isStaff ? '' : me.id,
      startDate: today,
      start: opensAt,
      endDate: today,
      end: closesAt,
      reason: '',
    },
    schema: newBlockSchema,
    toInput: values => ({
      aircraftId: values.target === 'aircraft' ? values.aircraftId : null,
      instructorId: values.target === 'instructor' ? values.instructorId : null,
      start: isoAt(values.startDate, values.start),
      end: isoAt(values.endDate, values.end),
      reason: values.reason,
    }),
    onSubmit: async block => onSaved(await create.run(block)),
  });
  const { target, startDate, endDate } = form.values;

  return (
    <FormScreen form={form} submit={{ label: t('booking.blocks.submit') }}>
      <Segmented<Target>
        {...form.field('target')}
        label={t('booking.blocks.target')}
        options={[
          { value: 'aircraft', label: t('booking.fields.aircraft') },
          {
            value: 'instructor',
            label: t(
              isStaff ? 'booking.fields.instructor' : 'booking.blocks.myTime',
            ),
          },
          ...(isStaff
            ? [{ value: 'school' as const, label: t('booking.blocks.school') }]
            : []),
        ]}
      />
      {target === 'aircraft' && (
        <Select
          {...form.field('aircraftId')}
          label={t('booking.fields.aircraft')}
          options={aircraft
            .filter(({ active }) => active)
            .map(one => ({ value: one.id, label: aircraftName(one) }))}
        />
      )}
      {target === 'instructor' && isStaff && (
        <Select
          {...form.field('instructorId')}
          label={t('booking.fields.instructor')}
          options={instructors
            .filter(({ active }) => active)
            .map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <Row>
        <DateField
          grow
          label={t('booking.blocks.from')}
          value={startDate}
          min={today}
          onChange={date =>
            form.set({
              startDate: date,
              endDate: date > endDate ? date : endDate,
            })
          }
        />
        <Box flex={TIME_SHARE} alignSelf="flex-start">
          <TimeField
            {...form.field('start')}
            label={t('booking.blocks.fromTime')}
          />
        </Box>
      </Row>
      <Row>
        <DateField
          grow
          {...form.field('endDate')}
          label={t('booking.blocks.until')}
          min={startDate}
        />
        <Box flex={TIME_SHARE} alignSelf="flex-start">
          <TimeField
            {...form.field('end')}
            label={t('booking.blocks.untilTime')}
            max="24:00"
          />
        </Box>
      </Row>
      <Field
        {...form.field('reason')}
        label={t('booking.fields.reason')}
        hint={t(
          target === 'instructor'
            ? 'booking.blocks.reasonPrivate'
            : 'booking.blocks.reasonPublic',
        )}
      />
      <Text variant="caption">{t('booking.blocks.warning')}</Text>
    </FormScreen>
  );
}
