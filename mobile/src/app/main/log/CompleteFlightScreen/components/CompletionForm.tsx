import type { Booking } from '@flight-school/domain/booking';
import { isHire } from '@flight-school/domain/bookingRights';
import {
  flightReportSchema,
  flownMinutes,
  type FlightReport,
} from '@flight-school/domain/flightLog';
import { minutesIn, toSpan } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import { Banner, Card, FormScreen, Spinner } from '../../../../../components';
import { useDirectory } from '../../../../../hooks/useDirectory';
import { useForm } from '../../../../../hooks/useForm';
import { useFormat } from '../../../../../hooks/useFormat';
import { useNow } from '../../../../../hooks/useNow';
import { useSave } from '../../../../../hooks/useSave';
import { completeFlight } from '../../../../../services/log/logService';
import { useOnline } from '../../../../../store/connection';
import { useT } from '../../../../../translation/useT';
import {
  LessonFields,
  RemarksField,
  TimeFields,
  WalletEffect,
} from '../../components/FlightFields';
import {
  BLANK_LESSON,
  confirmOverrun,
  withTimeRule,
  type LessonValues,
} from '../../components/flightForm';

const schema = withTimeRule(flightReportSchema);

function asBooked(booking: Booking): LessonValues {
  const minutes = minutesIn(toSpan(booking));
  return {
    ...BLANK_LESSON,
    ...(booking.instructorId
      ? { dualMin: minutes }
      : { soloMin: minutes, picMin: minutes }),
    exerciseId: booking.exerciseId,
  };
}

export function CompletionForm({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const online = useOnline();
  const started = useNow() >= Date.parse(booking.start);
  const aircraft = useDirectory().findAircraft(booking.aircraftId);
  const form = useForm({
    initial: asBooked(booking),
    schema,
    draft: `flight/${booking.id}`,
    onSubmit: useSave(
      (report: FlightReport) => completeFlight(booking.id, report),
      {
        toast: (_, report) => [
          t('log.complete.done'),
          t('log.debited', { minutes: flownMinutes(report) }),
        ],
      },
    ),
  });
  const obstacle =
    (!started && t('booking.errors.not_started')) ||
    (!online && t('log.complete.offline'));

  if (form.isRestoring) {
    return <Spinner />;
  }
  return (
    <FormScreen
      form={form}
      hideFailure={!online}
      footer={
        obstacle ? (
          <Banner tone="warning" message={obstacle} />
        ) : (
          <WalletEffect chargeMin={flownMinutes(form.values)} />
        )
      }
      submit={{
        label: t('log.complete.submit'),
        disabled: Boolean(obstacle),
        onPress: async () =>
          (await confirmOverrun(form.values, booking)) && form.submit(),
      }}
    >
      <Card
        icon="airplane"
        title={booking.userName}
        detail={[format.span(booking), aircraft?.registration]
          .filter(Boolean)
          .join('\n')}
      />
      <TimeFields form={form} soloOnly={isHire(booking)} />
      {!isHire(booking) && <LessonFields form={form} offersTick />}
      <RemarksField form={form} />
    </FormScreen>
  );
}
