import { profileChangesSchema } from '@flight-school/domain/people';
import type { ReactElement } from 'react';
import { Field, FormScreen } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useSave } from '../../../hooks/useSave';
import { useUser } from '../../../hooks/useUser';
import { changeProfile } from '../../../services/account/accountService';
import { useT } from '../../../translation/useT';

export function PhoneScreen(): ReactElement {
  const t = useT();
  const form = useForm({
    initial: { phone: useUser().phone ?? '' },
    schema: profileChangesSchema,
    onSubmit: useSave(changeProfile),
  });
  return (
    <FormScreen form={form}>
      <Field
        optional
        label={t('account.phone')}
        kind="phone"
        hint={t('account.phoneHint')}
        {...form.field('phone')}
      />
    </FormScreen>
  );
}
