import { textRestyleFunctions, type TextProps } from '@shopify/restyle';
import { Text as PlainText, type TextProps as PlainProps } from 'react-native';
import { restyled } from '../../styles/restyled';
import type { Theme } from '../../styles/theme';

export const Text = restyled<TextProps<Theme> & PlainProps>(
  textRestyleFunctions,
  PlainText,
);
