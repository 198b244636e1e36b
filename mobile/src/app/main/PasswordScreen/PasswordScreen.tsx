import { passwordChangeSchema } from '@flight-school/domain/auth';
import type { ReactElement } from 'react';
import { Field, FormScreen, Text } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useSave } from '../../../hooks/useSave';
import { useUser } from '../../../hooks/useUser';
import { changePassword } from '../../../services/account/accountService';
import { problemOf } from '../../../services/ApiError';
import { useSession } from '../../../store/session';
import { useT } from '../../../translation/useT';

export function PasswordScreen(): ReactElement {
  const t = useT();
  const { hasPassword } = useUser();
  const byCode = useSession(state => state.signedInWith === 'code');
  const needsCurrent = hasPassword && !byCode;
  const save = useSave(changePassword, {
    refreshes: ['/me'],
    toast: () => [
      t('account.password.saved'),
      hasPassword ? t('account.password.othersEnded') : undefined,
    ],
  });

  const form = useForm({
    initial: { currentPassword: '', password: '' },
    schema: passwordChangeSchema,
    toInput: values => (needsCurrent ? values : { password: values.password }),
    onSubmit: input =>
      save(input).catch(error => {
        // The time in which a code stands in for the old password has run out.
        if (problemOf(error)?.code === 'password_needed') {
          useSession.setState({ signedInWith: null });
        }
        throw error;
      }),
  });

  return (
    <FormScreen
      form={form}
      title={needsCurrent ? undefined : t('account.password.set')}
    >
      {needsCurrent ? (
        <Field
          label={t('account.password.current')}
          kind="password"
          {...form.field('currentPassword')}
        />
      ) : (
        <Text variant="note">{t('account.password.setExplanation')}</Text>
      )}
      <Field
        label={t('account.password.new')}
        hint={t('account.password.hint')}
        kind="newPassword"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </FormScreen>
  );
}
