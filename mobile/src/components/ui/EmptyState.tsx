import type { ReactElement } from 'react';
import type { Tone } from '../../styles/palette';
import { Box } from './Box';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="l"
      paddingHorizontal="l"
      paddingVertical="xxl"
    >
      <IconTile round name={icon} tone={tone} size={64} />
      <Box gap="xs" maxWidth={320}>
        <Text variant="strong" textAlign="center">
          {title}
        </Text>
        {message ? (
          <Text variant="note" textAlign="center">
            {message}
          </Text>
        ) : null}
      </Box>
      {action && <Button variant="quiet" {...action} />}
    </Box>
  );
}
