import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../styles/palette';
import { Box } from './Box';
import { IconTile, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  /** Small text over the title, such as a time. */
  caption?: string;
  detail?: string;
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
  lit,
  icon,
  tone,
  right,
  action,
  onPress,
  children,
}: ListRowProps): ReactElement {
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
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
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
      {icon && <IconTile round name={icon} tone={tone} size={36} />}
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
