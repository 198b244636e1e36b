import {
  flightReportSchema,
  flownMinutes,
  mayLowerDebit,
  voidingSchema,
  type Amendment,
  type LogEntryDetail,
} from '@flight-school/domain/flightLog';
import { useState, type ReactElement } from 'react';
import { Banner, Field, FormScreen, Loaded } from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useRead } from '../../../../hooks/useRead';
import { useSave } from '../../../../hooks/useSave';
import { useUser } from '../../../../hooks/useUser';
import { readBooking } from '../../../../services/booking/bookingService';
import { amendEntry, readEntry } from '../../../../services/log/logService';
import { useT } from '../../../../translation/useT';
import { changedFields } from '../../../../utils/changedFields';
import type { ScreenProps } from '../../../navigation/params';
import { EntryHeading } from '../components/EntryHeading';
import {
  LessonFields,
  RemarksField,
  TimeFields,
  WalletEffect,
} from '../components/FlightFields';
import {
  BLANK_LESSON,
  confirmOverrun,
  withTimeRule,
  type LessonValues,
} from '../components/flightForm';

const schema = withTimeRule(flightReportSchema.extend(voidingSchema.shape));

function AmendmentForm({ entry }: { entry: LogEntryDetail }): ReactElement {
  const t = useT();
  const user = useUser();
  const { data: booking } = useRead(readBooking(entry.bookingId ?? ''), {
    enabled: entry.bookingId !== null,
  });
  const [initial] = useState<LessonValues & { reason: string }>({
    ...BLANK_LESSON,
    ...entry,
    remarks: entry.remarks ?? '',
    reason: '',
  });
  const form = useForm({
    initial,
    schema,
    onSubmit: useSave(
      (input: Amendment) =>
        amendEntry(entry.id, {
          ...changedFields(initial, input),
          reason: input.reason,
        }),
      { toast: () => [t('log.amend.done')] },
    ),
  });
  const chargeMin = flownMinutes(form.values) - flownMinutes(entry);
  const barred = chargeMin < 0 && !mayLowerDebit(user, entry.userId);

  async function save(): Promise<void> {
    if (
      !booking ||
      chargeMin <= 0 ||
      (await confirmOverrun(form.values, booking))
    ) {
      form.submit();
    }
  }

  return (
    <FormScreen
      form={form}
      footer={
        barred ? (
          <Banner tone="warning" message={t('log.errors.own_debit')} />
        ) : (
          <WalletEffect chargeMin={chargeMin} />
        )
      }
      submit={{ disabled: barred, onPress: save }}
    >
      <EntryHeading entry={entry} />
      <TimeFields form={form} />
      {user.id !== entry.userId && <LessonFields form={form} />}
      <RemarksField form={form} />
      <Field
        multiline
        label={t('log.reason')}
        hint={t('log.reasonHint')}
        {...form.field('reason')}
      />
    </FormScreen>
  );
}

export function AmendEntryScreen({
  route,
}: ScreenProps<'AmendEntry'>): ReactElement {
  return (
    <Loaded query={useRead(readEntry(route.params.id))}>
      {entry => <AmendmentForm entry={entry} />}
    </Loaded>
  );
}
