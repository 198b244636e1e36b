import type { ReactElement } from 'react';
import type { Color } from '../../styles/palette';
import { Box, outlined } from './Box';
import { Text } from './Text';

interface Total {
  label: string;
  value: string | number;
  color?: Color;
}

export function Totals({ items }: { items: readonly Total[] }): ReactElement {
  return (
    <Box {...outlined} flexDirection="row" flexWrap="wrap" padding="xs">
      {items.map(({ label, value, color }) => (
        <Box
          key={label}
          accessible
          flexGrow={1}
          minWidth={52}
          alignItems="center"
          paddingHorizontal="xs"
          paddingVertical="s"
          gap="xs"
        >
          <Text variant="caption">{label}</Text>
          <Text variant="strong" color={color ?? 'text'}>
            {value}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
