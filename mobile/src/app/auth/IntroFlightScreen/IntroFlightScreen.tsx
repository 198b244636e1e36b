import {
  introRequestSchema,
  introSpan,
  type IntroBooking,
} from '@flight-school/domain/intro';
import { shiftDate } from '@flight-school/domain/time';
import i18n from 'i18next';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  CheckRow,
  Field,
  FormScreen,
  NumberField,
} from '../../../components';
import { GuestBooking } from '../../../components/intro/GuestBooking';
import { useForm } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useNow';
import { useSchool } from '../../../hooks/useSchool';
import { useWrite } from '../../../hooks/useWrite';
import { problemOf } from '../../../services/ApiError';
import { requestIntro } from '../../../services/intro/introService';
import { useT } from '../../../translation/useT';
import type { ScreenProps } from '../../navigation/params';
import { TimeStep } from './components/TimeStep';

/** Refusals that another time would answer. */
const OF_THE_TIME = ['slot_taken', 'in_past', 'outside_hours', 'not_a_slot'];

/** One screen with three steps, so that typed details outlive a change of time. */
export function IntroFlightScreen({
  navigation,
}: ScreenProps<'IntroFlight'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const { name: school, introMin } = useSchool();
  const today = useToday();
  const [date, setDate] = useState(() => shiftDate(today, 1));
  const [booking, setBooking] = useState<IntroBooking>();
  const [start, setStart] = useState<string | null>(null);

  const request = useWrite(requestIntro, { onSuccess: setBooking });
  const form = useForm({
    initial: {
      name: '',
      contact: '',
      weightKg: null as number | null,
      consent: false,
    },
    schema: introRequestSchema,
    toInput: passenger => ({ ...passenger, start, locale: i18n.language }),
    onSubmit: request.run,
  });
  const lostTime = OF_THE_TIME.includes(problemOf(form.error)?.code ?? '');

  if (booking) {
    return (
      <GuestBooking
        found={booking}
        title={t('intro.sent')}
        onDone={navigation.goBack}
      />
    );
  }
  if (!start || lostTime) {
    return (
      <TimeStep
        date={date}
        refusal={lostTime ? form.failure : null}
        onDate={setDate}
        onStart={chosen => {
          setStart(chosen);
          // Any change clears the last refusal.
          form.set({});
        }}
      />
    );
  }
  return (
    <FormScreen form={form} submit={{ label: t('intro.request') }}>
      <Card
        title={format.longDay(start)}
        detail={format.times(introSpan(Date.parse(start), introMin))}
        right={
          <Button
            compact
            variant="quiet"
            label={t('intro.change')}
            onPress={() => setStart(null)}
          />
        }
      />
      <Field
        label={t('intro.name')}
        kind="name"
        autoComplete="name"
        {...form.field('name')}
      />
      <Field
        label={t('intro.contact')}
        kind="email"
        hint={t('intro.contactHint')}
        {...form.field('contact')}
      />
      <NumberField
        label={t('intro.weight')}
        unit={t('intro.kg')}
        hint={t('intro.weightHint')}
        {...form.field('weightKg')}
      />
      <CheckRow
        label={t('intro.consent', { school })}
        {...form.field('consent')}
      />
    </FormScreen>
  );
}
