import type { ReactElement, ReactNode } from 'react';
import { hasLargeText } from '../../styles/largeText';
import type { Color, Tone } from '../../styles/palette';
import { Box, Row } from './Box';
import { IconTile, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  /** Small text over the title, such as a time. */
  caption?: string;
  detail?: string;
  /** A figure at the end of the title's line, which leaves the other lines their width. */
  amount?: string;
  amountColor?: Color;
  /** Lights the bar at the left: current, unread or yours. */
  lit?: boolean;
  icon?: IconName;
  tone?: Tone;
  /** A value or badge before the disc. */
  right?: ReactNode;
  /** A button beside the row, outside its own touch area. */
  action?: ReactNode;
  onPress?(): unknown;
  /** Badges under the title. */
  children?: ReactNode;
}

const frame = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'm',
  paddingVertical: 'm',
} as const;

export function ListRow({
  title,
  caption,
  detail,
  amount,
  amountColor = 'text',
  lit,
  icon,
  tone,
  right,
  action,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const heading = (
    <Text variant="label" numberOfLines={3} flexGrow={1} flexShrink={1}>
      {title}
    </Text>
  );
  const content = (
    <>
      <Box
        width={4}
        alignSelf="stretch"
        borderRadius="round"
        backgroundColor={lit ? 'accent' : 'quiet'}
      />
      <Box flex={1}>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {amount ? (
          <Row gap="s" alignItems="baseline">
            {heading}
            <Text variant="smallLabel" color={amountColor}>
              {amount}
            </Text>
          </Row>
        ) : (
          heading
        )}
        {detail ? (
          // One long word, such as an address, reads better cut short than broken.
          <Text variant="note" numberOfLines={/\s/.test(detail) ? 3 : 1}>
            {detail}
          </Text>
        ) : null}
        {children ? (
          <Box flexDirection="row" flexWrap="wrap" gap="xs" marginTop="xs">
            {children}
          </Box>
        ) : null}
      </Box>
      {right}
      {icon && !hasLargeText() && (
        <IconTile round name={icon} tone={tone} size={36} />
      )}
    </>
  );
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="s"
      borderBottomWidth={1}
      borderColor="border"
    >
      {onPress ? (
        <Tappable {...frame} onPress={() => onPress()}>
          {content}
        </Tappable>
      ) : (
        <Box {...frame}>{content}</Box>
      )}
      {action}
    </Box>
  );
}
