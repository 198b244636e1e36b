import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import type { Color, Tone } from '../../styles/palette';
import { useColors } from '../../styles/useStyles';
import { Box } from './Box';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(
  ({ name, size = 22, color = 'text' }: IconProps): ReactElement => (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
    />
  ),
);

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  name,
  tone = 'accent',
  size = 40,
  round,
}: IconTileProps): ReactElement {
  return (
    <Box
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={round ? 'round' : 'control'}
      backgroundColor={`${tone}Soft`}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={tone} />
    </Box>
  );
}
