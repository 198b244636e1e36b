import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { usePreferences } from '../../store/preferences';
import { MAX_FONT_SCALE } from '../../styles/largeText';
import { fonts, type Theme } from '../../styles/theme';
import { useColors, useStyles } from '../../styles/useStyles';
import { InputBox } from './FieldFrame';

export interface InputProps extends Omit<TextInputProps, 'onChange' | 'style'> {
  error?: string;
  left?: ReactNode;
  right?: ReactNode;
}

const inputStyles = ({
  colors,
  spacing,
}: Theme): Record<'line' | 'lines', TextStyle> =>
  StyleSheet.create({
    line: {
      flex: 1,
      minWidth: 0,
      padding: spacing.m,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 16,
    },
    lines: { minHeight: 104, textAlignVertical: 'top' },
  });

/** The bordered text box inside every typed field. */
export function Input({
  error,
  left,
  right,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const styles = useStyles(inputStyles);
  const colors = useColors();
  const theme = usePreferences(state => state.theme);
  const [focused, setFocused] = useState(false);
  return (
    <InputBox
      error={error}
      focused={focused}
      opacity={input.readOnly ? 0.6 : 1}
    >
      {left}
      <TextInput
        style={[styles.line, input.multiline && styles.lines]}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={theme}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {right}
    </InputBox>
  );
}
