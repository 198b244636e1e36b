import { flownMinutes, voidingSchema } from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import { Banner, Field, FormScreen, Loaded } from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useRead } from '../../../../hooks/useRead';
import { useSave } from '../../../../hooks/useSave';
import { readEntry, voidEntry } from '../../../../services/log/logService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { EntryHeading } from '../components/EntryHeading';

export function VoidEntryScreen({
  route,
}: ScreenProps<'VoidEntry'>): ReactElement {
  const t = useT();
  const { id } = route.params;
  const form = useForm({
    initial: { reason: '' },
    schema: voidingSchema,
    onSubmit: useSave(
      ({ reason }: { reason: string }) => voidEntry(id, reason),
      { toast: () => [t('log.void.done')] },
    ),
  });
  return (
    <Loaded query={useRead(readEntry(id))}>
      {entry => (
        <FormScreen
          form={form}
          submit={{ label: t('log.void.title'), variant: 'danger' }}
        >
          <EntryHeading entry={entry} />
          <Banner
            tone="warning"
            message={t('log.void.warning', { minutes: flownMinutes(entry) })}
          />
          <Field
            multiline
            label={t('log.reason')}
            hint={t('log.reasonHint')}
            {...form.field('reason')}
          />
        </FormScreen>
      )}
    </Loaded>
  );
}
