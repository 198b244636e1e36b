import type { TextProps } from '@shopify/restyle';
import { Text as PlainText, type TextProps as PlainProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../styles/largeText';
import { restyled } from '../../styles/restyled';
import type { Theme } from '../../styles/theme';

export const Text = restyled<TextProps<Theme> & PlainProps>(PlainText, {
  variant: 'body',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
});
