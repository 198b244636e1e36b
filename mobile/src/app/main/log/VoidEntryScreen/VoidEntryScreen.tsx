import { flownMinutes, voidingSchema } from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import { Banner, Field, FormScreen, Loaded } from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useRead } from '../../../../hooks/useRead';
import { useWrite } from '../../../../hooks/useWrite';
import { readEntry, voidEntry } from '../../../../services/log/logService';
import { useT } from '../../../../translation/useT';
import { showToast } from '../../../../utils/toast';
import type { ScreenProps } from '../../../navigation/params';
import { EntryHeading } from '../components/EntryHeading';

export function VoidEntryScreen({
  navigation,
  route,
}: ScreenProps<'VoidEntry'>): ReactElement {
  const t = useT();
  const { id } = route.params;
  const strike = useWrite((reason: string) => voidEntry(id, reason));
  const form = useForm({
    initial: { reason: '' },
    schema: voidingSchema,
    async onSubmit({ reason }) {
      await strike.run(reason);
      showToast(t('log.void.done'));
      navigation.goBack();
    },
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
