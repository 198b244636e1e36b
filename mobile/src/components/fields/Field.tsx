import { useState, type ReactElement } from 'react';
import { useT } from '../../translation/useT';
import { IconButton } from '../ui/Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

const literal = { autoCapitalize: 'none', autoCorrect: false } as const;

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { ...literal, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  password: { ...literal, autoComplete: 'current-password' },
  newPassword: { ...literal, autoComplete: 'new-password' },
} satisfies Record<string, InputProps>;

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'value'> {
  value: string | null | undefined;
  onChange(text: string): void;
  /** Sets the keypad, capitals and autofill. */
  kind?: keyof typeof kinds;
}

export function Field({
  label,
  hint,
  error,
  optional,
  disabled,
  grow,
  value,
  onChange,
  kind = 'text',
  ...input
}: TextFieldProps): ReactElement {
  const t = useT();
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <FieldFrame {...{ label, hint, error, optional, grow }}>
      <Input
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        error={error}
        readOnly={disabled}
        secureTextEntry={secret && !revealed}
        right={
          secret && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              color="muted"
              label={t(
                revealed ? 'common.hidePassword' : 'common.showPassword',
              )}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...kinds[kind]}
        {...input}
      />
    </FieldFrame>
  );
}
