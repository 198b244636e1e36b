import type { ReactElement } from 'react';
import type { Tone } from '../../styles/palette';
import { Box, Row } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  // The outer row keeps the badge as wide as its words in any parent.
  return (
    <Row flexShrink={1}>
      <Row
        gap="xs"
        flexShrink={1}
        paddingHorizontal="s"
        paddingVertical="xs"
        borderRadius="control"
        backgroundColor={`${tone}Soft`}
      >
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="caption" color={tone} flexShrink={1}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export function CountBadge({ count }: { count: number }): ReactElement | null {
  return count > 0 ? (
    <Box
      minWidth={20}
      minHeight={20}
      paddingHorizontal="xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="round"
      backgroundColor="accentFill"
    >
      <Text variant="caption" color="onFill" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </Box>
  ) : null;
}
