import { passwordSignInSchema } from '@flight-school/domain/auth';
import type { ReactElement } from 'react';
import { Field, FormScreen } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useSignIn } from '../../../hooks/useSignIn';
import { useT } from '../../../translation/useT';

export function SignInScreen(): ReactElement {
  const t = useT();
  const form = useForm({
    initial: { email: '', password: '' },
    schema: passwordSignInSchema,
    onSubmit: useSignIn().run,
    guard: false,
  });
  return (
    <FormScreen form={form} submit={{ label: t('account.signIn') }}>
      <Field label={t('account.email')} kind="email" {...form.field('email')} />
      <Field
        label={t('account.password')}
        kind="password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </FormScreen>
  );
}
