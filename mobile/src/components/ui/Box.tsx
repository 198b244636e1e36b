import {
  boxRestyleFunctions,
  type BoxProps as StyleProps,
} from '@shopify/restyle';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { restyled } from '../../styles/restyled';
import type { Theme } from '../../styles/theme';

export type BoxProps = StyleProps<Theme> &
  Omit<ViewProps, keyof StyleProps<Theme>>;
export const Box = restyled<BoxProps>(boxRestyleFunctions, View);

export function Row(props: BoxProps): ReactElement {
  return <Box flexDirection="row" alignItems="center" gap="m" {...props} />;
}

/** The bordered surface of cards, strips and dialogs. */
export const outlined = {
  backgroundColor: 'card',
  borderColor: 'border',
  borderWidth: 1,
  borderRadius: 'card',
} as const;
