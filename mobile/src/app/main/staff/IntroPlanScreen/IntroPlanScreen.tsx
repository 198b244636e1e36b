import {
  introPlanSchema,
  type IntroPlan,
  type StaffIntroBooking,
} from '@flight-school/domain/intro';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Card,
  DateField,
  FormScreen,
  Loaded,
  Select,
} from '../../../../components';
import { SlotChoice } from '../../../../components/intro/SlotChoice';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useForm } from '../../../../hooks/useForm';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useNow';
import { useRead } from '../../../../hooks/useRead';
import { useSave } from '../../../../hooks/useSave';
import {
  decideIntro,
  readIntro,
  readSlotsFor,
} from '../../../../services/intro/introService';
import { cacheReply } from '../../../../services/queryClient';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

function PlanForm({ intro }: { intro: StaffIntroBooking }): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { aircraft, instructors, findInstructor } = useDirectory();
  // Fixed on opening: a colleague's confirmation must refuse this one, not turn it into a move.
  const [verb] = useState<'confirm' | 'move'>(
    intro.status === 'requested' ? 'confirm' : 'move',
  );

  const form = useForm({
    initial: {
      date: intro.date < today ? today : intro.date,
      start: intro.start as string | null,
      aircraftId: null as string | null,
      instructorId: intro.instructorId,
    },
    schema: introPlanSchema,
    toInput: values => ({
      ...values,
      aircraftId: values.aircraftId ?? undefined,
    }),
    onSubmit: useSave((plan: IntroPlan) => decideIntro(intro.id, verb, plan), {
      onSuccess: planned => cacheReply(readIntro(intro.id), planned),
      toast: planned => [
        format.span(planned),
        verb === 'confirm' || planned.start !== intro.start
          ? t(`intro.staff.${planned.getsMail ? 'guestMailed' : 'tellGuest'}`)
          : undefined,
      ],
    }),
  });
  const { date, start, aircraftId, instructorId } = form.values;
  const slots = useRead(
    readSlotsFor(intro.id, {
      date,
      aircraftId: aircraftId ?? undefined,
      instructorId: instructorId ?? undefined,
    }),
    { persist: false },
  );
  const isGone = start && slots.data?.slots.every(slot => slot.start !== start);

  return (
    <FormScreen
      form={form}
      title={t(`intro.staff.${verb}Title`)}
      submit={{ label: t(`intro.staff.${verb}`) }}
    >
      <Card title={intro.name} detail={format.span(intro)} />
      <Select
        label={t('intro.staff.aircraft')}
        options={[
          { value: null, label: t('intro.staff.anyAircraft') },
          ...aircraft
            .filter(({ active }) => active)
            .map(({ id, registration, type }) => ({
              value: id,
              label: registration,
              detail: type,
            })),
        ]}
        {...form.field('aircraftId')}
      />
      <Select
        optional
        label={t('common.roles.instructor')}
        valueLabel={findInstructor(instructorId)?.name}
        options={[
          { value: null, label: t('common.none') },
          ...instructors
            .filter(({ active }) => active)
            .map(({ id, name }) => ({ value: id, label: name })),
        ]}
        {...form.field('instructorId')}
      />
      <DateField
        label={t('intro.staff.date')}
        min={today}
        value={date}
        onChange={day => day !== date && form.set({ date: day, start: null })}
      />
      {isGone ? (
        <Banner
          tone="warning"
          message={t('intro.staff.timeGone', { time: format.dateTime(start) })}
        />
      ) : null}
      <SlotChoice query={slots} date={date} {...form.field('start')} />
    </FormScreen>
  );
}

export function IntroPlanScreen({
  route,
}: ScreenProps<'IntroPlan'>): ReactElement {
  return (
    <Loaded query={useRead(readIntro(route.params.id))}>
      {intro => <PlanForm intro={intro} />}
    </Loaded>
  );
}
