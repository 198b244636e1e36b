import type { Booking } from '@flight-school/domain/booking';
import {
  isTooLateToChange,
  seesEveryBooking,
  statusWhenPlaced,
} from '@flight-school/domain/bookingRights';
import { findTimeProblem } from '@flight-school/domain/bookingTimes';
import { dateIn } from '@flight-school/domain/time';
import { shortfallSchema } from '@flight-school/domain/wallet';
import type { ReactElement } from 'react';
import { Banner, FieldError, FormScreen, Text } from '../../../../components';
import { MedicalWarning } from '../../../../components/documents/MedicalWarning';
import { useSchedule } from '../../../../hooks/booking/useSchedule';
import { useFormat } from '../../../../hooks/useFormat';
import { useNow } from '../../../../hooks/useNow';
import { useSchool } from '../../../../hooks/useSchool';
import { useUser } from '../../../../hooks/useUser';
import { isRefusal, problemOf } from '../../../../services/ApiError';
import { useOnline } from '../../../../store/connection';
import { problemText } from '../../../../translation/messages';
import { useT } from '../../../../translation/useT';
import type { Draft } from '../../../../utils/calendar/prefill';
import { EMPTY_SCHEDULE, isFree } from '../../../../utils/calendar/schedule';
import { useBookingForm } from '../useBookingForm';
import { useFlyer } from '../useFlyer';
import { useFunding } from '../useFunding';
import { AlternativesDialog } from './AlternativesDialog';
import { CrewFields } from './CrewFields';
import { FlyerField } from './FlyerField';
import { TimeFields } from './TimeFields';
import { WalletLeft, WalletShort } from './WalletNotice';

interface BookingFormProps {
  suggest(): Draft;
  /** The booking to move, in place of making a new one. */
  moved?: Booking;
}

export function BookingForm({
  suggest,
  moved,
}: BookingFormProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const me = useUser();
  const school = useSchool();
  const now = useNow();
  const online = useOnline();
  const { form, alternatives, take } = useBookingForm(suggest, moved);
  const draft = form.values;
  const { userId, instructorId } = draft;
  const date = dateIn(draft.start, school.timeZone);
  const schedule = useSchedule(date).data ?? EMPTY_SCHEDULE;
  const { flyer, usualInstructorId, pick } = useFlyer(form, schedule, moved);
  const funding = useFunding(draft, moved?.id, now);

  const isTaken = (id: string | null | undefined): boolean =>
    !!id && !form.isSubmitting && !isFree(schedule, id, draft, moved?.id);
  const isStudent = flyer?.role === 'student';
  const needsConfirming =
    userId &&
    flyer &&
    statusWhenPlaced(me, { userId, userRole: flyer.role, instructorId }) ===
      'requested';

  const refusedFor = form.error
    ? shortfallSchema.safeParse(problemOf(form.error)).data
    : undefined;
  const shortfall = funding?.shortfall ?? refusedFor;
  // An unanswered booking may itself hold the minutes, and only a retry can tell.
  const isUnanswered = !!form.error && !isRefusal(form.error);
  const isUnfunded = isStudent && !!funding?.shortfall && !isUnanswered;
  const timeProblem = findTimeProblem(draft, school, now);
  const obstacle = online
    ? timeProblem && problemText(timeProblem)
    : t('booking.offline');

  function renderVerdict(): ReactElement {
    if (obstacle) {
      return <Banner tone="error" message={obstacle} />;
    }
    if (shortfall && userId) {
      return <WalletShort {...{ shortfall, userId }} blocks={isStudent} />;
    }
    return (
      <>
        {isStudent && !instructorId && (
          <Text variant="smallLabel" color="warning">
            {t('booking.form.soloHint')}
          </Text>
        )}
        {funding && <WalletLeft minutes={funding.leftMin} />}
      </>
    );
  }

  return (
    <FormScreen
      form={form}
      hideFailure={!!(obstacle ?? alternatives ?? refusedFor)}
      footer={renderVerdict()}
      submit={{
        label: t(moved ? 'booking.form.move' : 'booking.form.book'),
        disabled: !!obstacle || isUnfunded,
      }}
    >
      {moved ? (
        <Text variant="note">
          {t('booking.form.movingFrom', {
            name: moved.userName,
            when: format.span(moved),
          })}
        </Text>
      ) : (
        seesEveryBooking(me) && (
          <FlyerField form={form} name={flyer?.name} onPick={pick} />
        )
      )}
      {!timeProblem && isTooLateToChange(me, draft.start, now) && (
        <Banner icon="lock-clock" message={t('booking.form.cutOff')} />
      )}
      <TimeFields span={draft} now={now} onChange={form.set} />
      {isTaken(userId) && (
        <FieldError
          error={t(
            userId === me.id
              ? 'booking.form.youAreBusy'
              : 'booking.form.memberBusy',
          )}
        />
      )}
      <CrewFields {...{ form, isStudent, usualInstructorId, isTaken }} />
      {userId && <MedicalWarning userId={userId} date={date} />}
      {needsConfirming && (
        <Text variant="caption">{t('booking.form.needsConfirming')}</Text>
      )}
      {alternatives && (
        <AlternativesDialog
          slots={alternatives}
          onTake={take}
          onClose={() => form.set({})}
        />
      )}
    </FormScreen>
  );
}
