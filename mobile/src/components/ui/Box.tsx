import { createBox } from '@shopify/restyle';
import type { ComponentProps, ReactElement } from 'react';
import type { Theme } from '../../styles/theme';

export const Box = createBox<Theme>();
export type BoxProps = ComponentProps<typeof Box>;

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
