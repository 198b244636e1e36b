import { textRestyleFunctions, type TextProps } from '@shopify/restyle';
import { Text as PlainText, type TextProps as PlainProps } from 'react-native';
import { restyled } from '../../styles/restyled';
import type { Theme } from '../../styles/theme';

/** iOS goes up to 3.5 times, where a word no longer fits a line. */
export const MAX_FONT_SCALE = 2;

export const Text = restyled<TextProps<Theme> & PlainProps>(
  textRestyleFunctions,
  PlainText,
  { maxFontSizeMultiplier: MAX_FONT_SCALE },
);
