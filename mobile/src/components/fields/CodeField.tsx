import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Row } from '../ui/Box';
import { Text } from '../ui/Text';
import { FieldFrame, InputBox, type FieldProps } from './FieldFrame';

interface CodeFieldProps extends FieldProps {
  value: string;
  onChange(code: string): void;
  /** Takes letters as well as digits. */
  letters?: boolean;
}

const LENGTH = 6;

// One input lies over the boxes, so that pasting and autofill work. iOS ignores touches below this opacity.
const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
  },
});

export function CodeField({
  value,
  onChange,
  letters,
  ...field
}: CodeFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const unwanted = letters ? /[^A-Z0-9]/g : /\D/g;
  return (
    <FieldFrame {...field}>
      <Row gap="s">
        {Array.from({ length: LENGTH }, (_, index) => (
          <InputBox
            key={index}
            aria-hidden
            flex={1}
            minHeight={56}
            justifyContent="center"
            error={field.error}
            focused={focused && index === Math.min(value.length, LENGTH - 1)}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {value.charAt(index)}
            </Text>
          </InputBox>
        ))}
        <TextInput
          aria-label={field.label}
          style={styles.input}
          value={value}
          onChangeText={text =>
            onChange(text.toUpperCase().replace(unwanted, '').slice(0, LENGTH))
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode={letters ? 'text' : 'numeric'}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          caretHidden
        />
      </Row>
    </FieldFrame>
  );
}
