import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text } from '../ui/Text';
import { Field, type TextFieldProps } from './Field';

interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'kind'
> {
  value: number | null | undefined;
  /** Null when empty, and NaN when the text is no number, which any schema refuses. */
  onChange(value: number | null): void;
  unit?: string;
  decimal?: boolean;
  signed?: boolean;
}

// The digit pads of iOS have no minus sign.
const SIGNED_KEYPAD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function toNumber(text: string): number | null {
  const plain = text.replace(/\s/g, '').replace(',', '.');
  return plain === '' ? null : Number(plain);
}

export function Unit({ children }: { children: string }): ReactElement {
  return (
    <Text variant="note" paddingRight="m">
      {children}
    </Text>
  );
}

export function NumberField({
  value = null,
  onChange,
  unit,
  decimal,
  signed,
  ...field
}: NumberFieldProps): ReactElement {
  // Half-typed text such as "1," stays for as long as it stands for the value.
  const [typed, setTyped] = useState('');
  const unsigned = decimal ? 'decimal-pad' : 'number-pad';
  return (
    <Field
      value={Object.is(toNumber(typed), value) ? typed : String(value ?? '')}
      onChange={text => {
        setTyped(text);
        onChange(toNumber(text));
      }}
      keyboardType={signed ? SIGNED_KEYPAD : unsigned}
      selectTextOnFocus
      right={unit ? <Unit>{unit}</Unit> : null}
      {...field}
    />
  );
}
