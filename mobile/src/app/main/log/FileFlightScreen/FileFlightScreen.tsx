import {
  flownMinutes,
  unbookedFlightSchema,
} from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import {
  DateField,
  FormScreen,
  MemberSelect,
  Select,
  Text,
} from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useForm } from '../../../../hooks/useForm';
import { useMemberName } from '../../../../hooks/useMemberName';
import { useToday } from '../../../../hooks/useNow';
import { useSave } from '../../../../hooks/useSave';
import { fileUnbookedFlight } from '../../../../services/log/logService';
import { useT } from '../../../../translation/useT';
import { aircraftName } from '../../../../utils/calendar/names';
import type { ScreenProps } from '../../../navigation/params';
import {
  LessonFields,
  RemarksField,
  TimeFields,
  WalletEffect,
} from '../components/FlightFields';
import { BLANK_LESSON, withTimeRule } from '../components/flightForm';

const schema = withTimeRule(unbookedFlightSchema);

export function FileFlightScreen({
  route,
}: ScreenProps<'FileFlight'>): ReactElement {
  const t = useT();
  const today = useToday();
  const { aircraft } = useDirectory();
  const name = useMemberName(route.params?.userId);
  const form = useForm({
    initial: {
      ...BLANK_LESSON,
      userId: route.params?.userId ?? null,
      aircraftId: null as string | null,
      date: today,
    },
    schema,
    onSubmit: useSave(fileUnbookedFlight, {
      toast: entry => [
        t('log.unbooked.done'),
        t('log.debited', { minutes: flownMinutes(entry) }),
      ],
    }),
  });
  return (
    <FormScreen
      form={form}
      footer={<WalletEffect chargeMin={flownMinutes(form.values)} />}
    >
      <Text variant="note">{t('log.unbooked.intro')}</Text>
      <MemberSelect
        label={t('log.member')}
        initialName={name}
        {...form.field('userId')}
      />
      <Select
        label={t('log.aircraft')}
        options={aircraft
          .filter(({ active }) => active)
          .map(craft => ({ value: craft.id, label: aircraftName(craft) }))}
        {...form.field('aircraftId')}
      />
      <DateField label={t('log.date')} max={today} {...form.field('date')} />
      <TimeFields form={form} />
      <LessonFields form={form} offersTick />
      <RemarksField form={form} />
    </FormScreen>
  );
}
