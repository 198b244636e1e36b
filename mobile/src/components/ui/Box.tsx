import type { BoxProps as StyleProps } from '@shopify/restyle';
import { View, type ViewProps } from 'react-native';
import { restyled } from '../../styles/restyled';
import type { Theme } from '../../styles/theme';

export type BoxProps = StyleProps<Theme> &
  Omit<ViewProps, keyof StyleProps<Theme>>;
export const Box = restyled<BoxProps>(View);

export const Row = restyled<BoxProps>(View, {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'm',
});

/** The bordered surface of cards, strips and dialogs. */
export const outlined = {
  backgroundColor: 'card',
  borderColor: 'border',
  borderWidth: 1,
  borderRadius: 'card',
} as const;
