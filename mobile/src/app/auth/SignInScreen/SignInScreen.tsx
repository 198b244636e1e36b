import {
  CODE_VALID_MIN,
  codeRequestSchema,
  codeSignInSchema,
  passwordSignInSchema,
  type SignIn,
} from '@flight-school/domain/auth';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  CodeField,
  Field,
  FormScreen,
  Segmented,
  Text,
} from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useSignIn } from '../../../hooks/useSignIn';
import { useWrite } from '../../../hooks/useWrite';
import { requestCode } from '../../../services/account/accountService';
import { unlock } from '../../../services/account/unlock';
import { useOnline } from '../../../store/connection';
import { useSession } from '../../../store/session';
import { errorText } from '../../../translation/messages';
import { useT } from '../../../translation/useT';

const METHODS = ['password', 'code'] as const;

function CodeRequest({
  email,
  onInvalid,
}: {
  email: string;
  onInvalid(): void;
}): ReactElement {
  const t = useT();
  const [sentTo, setSentTo] = useState<string>();
  const request = useWrite(requestCode, {
    refreshes: [],
    onSuccess: (_, address) => setSentTo(address),
  });

  function ask(): void {
    const { data } = codeRequestSchema.safeParse({ email });
    setSentTo(undefined);
    if (data) {
      // The banner below shows a failure.
      request.run(data.email).catch(() => {});
    } else {
      onInvalid();
    }
  }

  return (
    <>
      <Text variant="note">{t('account.code.explanation')}</Text>
      <Button
        variant="quiet"
        icon="email-outline"
        label={t('account.code.request')}
        busy={request.isPending}
        onPress={ask}
      />
      {request.error && (
        <Banner tone="warning" message={errorText(request.error)} />
      )}
      {sentTo ? (
        <Banner
          tone="success"
          message={t('account.code.sent', {
            email: sentTo,
            minutes: CODE_VALID_MIN,
          })}
        />
      ) : null}
    </>
  );
}

export function SignInScreen(): ReactElement {
  const t = useT();
  const online = useOnline();
  const locked = useSession(state => state.status === 'locked');
  const [method, setMethod] = useState<(typeof METHODS)[number]>('password');
  const initial = { email: '', password: '', code: '' };
  const form = useForm<typeof initial, SignIn>({
    initial,
    schema: method === 'code' ? codeSignInSchema : passwordSignInSchema,
    onSubmit: useSignIn().run,
    guard: false,
  });

  return (
    <FormScreen form={form} submit={{ label: t('account.signIn') }}>
      {locked && !online && (
        <Banner
          icon="fingerprint"
          message={t('account.unlock.offline')}
          action={{ label: t('account.unlock.action'), onPress: unlock }}
        />
      )}
      <Segmented
        hideLabel
        label={t('account.method')}
        value={method}
        onChange={chosen => {
          setMethod(chosen);
          form.set({ password: '', code: '' });
        }}
        options={METHODS.map(value => ({
          value,
          label: t(`account.methods.${value}`),
        }))}
      />
      <Field label={t('account.email')} kind="email" {...form.field('email')} />
      {method === 'code' ? (
        <>
          <CodeRequest email={form.values.email} onInvalid={form.submit} />
          <CodeField label={t('account.code.label')} {...form.field('code')} />
        </>
      ) : (
        <>
          <Field
            label={t('account.password.label')}
            kind="password"
            enterKeyHint="go"
            onSubmitEditing={form.submit}
            {...form.field('password')}
          />
          <Button
            variant="link"
            compact
            label={t('account.password.forgotten')}
            onPress={() => setMethod('code')}
          />
        </>
      )}
    </FormScreen>
  );
}
