import {
  findPrivateTimeProblem,
  privateFlightSchema,
  type LogEntry,
  type PrivateFlight,
} from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import {
  DateField,
  Field,
  FormScreen,
  Loaded,
  Text,
} from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useToday } from '../../../../hooks/useNow';
import { useRead } from '../../../../hooks/useRead';
import { useSave } from '../../../../hooks/useSave';
import {
  readEntry,
  savePrivateEntry,
} from '../../../../services/log/logService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { RemarksField, TimeFields } from '../components/FlightFields';
import { BLANK_FLIGHT, withTimeRule } from '../components/flightForm';

const schema = withTimeRule(privateFlightSchema, findPrivateTimeProblem);

function PrivateEntryForm({ entry }: { entry?: LogEntry }): ReactElement {
  const t = useT();
  const today = useToday();
  const form = useForm({
    initial: {
      ...BLANK_FLIGHT,
      date: today,
      ...entry,
      landings: (entry ?? BLANK_FLIGHT).landings,
      aircraftText: entry?.aircraftText ?? '',
      remarks: entry?.remarks ?? '',
    },
    schema,
    onSubmit: useSave((flight: PrivateFlight) =>
      savePrivateEntry(entry?.id, flight),
    ),
  });
  return (
    <FormScreen form={form}>
      <Text variant="note">{t('log.private.intro')}</Text>
      <DateField label={t('log.date')} max={today} {...form.field('date')} />
      <Field
        label={t('log.aircraft')}
        hint={t('log.private.aircraftHint')}
        {...form.field('aircraftText')}
      />
      <TimeFields form={form} />
      <RemarksField form={form} />
    </FormScreen>
  );
}

export const NewPrivateEntryScreen = (): ReactElement => <PrivateEntryForm />;

export function EditPrivateEntryScreen({
  route,
}: ScreenProps<'EditPrivateEntry'>): ReactElement {
  return (
    <Loaded query={useRead(readEntry(route.params.id))}>
      {entry => <PrivateEntryForm entry={entry} />}
    </Loaded>
  );
}
