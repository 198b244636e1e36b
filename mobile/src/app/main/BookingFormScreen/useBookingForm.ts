import {
  newBookingSchema,
  slotTakenSchema,
  type Booking,
  type NewBooking,
  type Slot,
} from '@flight-school/domain/booking';
import { idSchema } from '@flight-school/domain/fields';
import { toIsoSpan, toSpan } from '@flight-school/domain/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { rememberBooking } from '../../../hooks/booking/useBookings';
import { useForm, type Form } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { useWrite } from '../../../hooks/useWrite';
import { problemOf } from '../../../services/ApiError';
import {
  createBooking,
  moveBooking,
} from '../../../services/booking/bookingService';
import { useT } from '../../../translation/useT';
import type { Draft } from '../../../utils/calendar/prefill';
import { showToast } from '../../../utils/toast';
import { useAppNavigation } from '../../navigation/params';

const schema = newBookingSchema.extend({ userId: idSchema });

interface BookingFormState {
  form: Form<Draft>;
  /** What the server offers after finding the slot taken. */
  alternatives: Slot[] | undefined;
  take(slot: Slot): void;
}

/** Saves a new booking, or with `moved` that booking's new slot. */
export function useBookingForm(
  suggest: () => Draft,
  moved: Booking | undefined,
): BookingFormState {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  // Suggested once: a refresh must not change what the user is about to book.
  const [initial] = useState(suggest);

  const save = useWrite(
    ({ userId, ...slot }: NewBooking) =>
      moved ? moveBooking(moved.id, slot) : createBooking({ ...slot, userId }),
    { onSuccess: rememberBooking },
  );
  const form = useForm({
    initial,
    schema,
    guard: false,
    toInput: values => ({ ...values, ...toIsoSpan(values) }),
    async onSubmit(input) {
      const booking = await save.run(input);
      const placed = moved ? 'moved' : 'booked';
      const outcome = booking.status === 'requested' ? 'requested' : placed;
      showToast(t(`booking.form.${outcome}`), format.span(booking));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  // The form submits what it last rendered, so an alternative is saved a render later.
  const [taken, setTaken] = useState<Slot>();
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (taken) {
      submit();
    }
  }, [taken]);

  return {
    form,
    alternatives: form.error
      ? slotTakenSchema.safeParse(problemOf(form.error)).data?.alternatives
      : undefined,
    take(slot) {
      form.set({ ...slot, ...toSpan(slot) });
      setTaken(slot);
    },
  };
}
