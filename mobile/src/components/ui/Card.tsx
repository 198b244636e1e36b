import type { ReactElement, ReactNode } from 'react';
import { hasLargeText } from '../../styles/largeText';
import type { Tone } from '../../styles/palette';
import { Box, outlined, Row } from './Box';
import { Icon, IconTile, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface CardProps {
  title?: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** A value, badge or control at the right of the title. */
  right?: ReactNode;
  onPress?(): unknown;
  children?: ReactNode;
}

export function Card({
  title,
  detail,
  icon,
  tone,
  right,
  onPress,
  children,
}: CardProps): ReactElement {
  const frame = { ...outlined, padding: 'm', gap: 'm' } as const;
  const content = (
    <>
      {title !== undefined && (
        <Row>
          {icon && !hasLargeText() && (
            <Box alignSelf="flex-start">
              <IconTile name={icon} tone={tone} />
            </Box>
          )}
          <Box flex={1}>
            <Text variant="label">{title}</Text>
            {detail ? <Text variant="note">{detail}</Text> : null}
          </Box>
          {right}
          {onPress && <Icon name="chevron-right" color="muted" />}
        </Row>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tappable {...frame} onPress={() => onPress()}>
      {content}
    </Tappable>
  ) : (
    <Box {...frame}>{content}</Box>
  );
}

interface FactProps {
  label: string;
  /** Text or an element. With nothing to show, the line is left out. */
  children: ReactNode;
}

/** A line of a detail card: the label at the left, its value at the right, or beneath when long. */
export function Fact({ label, children }: FactProps): ReactElement | null {
  if (!children && children !== 0) {
    return null;
  }
  return (
    <Box
      flexDirection="row"
      flexWrap="wrap"
      justifyContent="space-between"
      alignItems="center"
      columnGap="l"
    >
      <Text variant="note">{label}</Text>
      {typeof children === 'object' ? (
        children
      ) : (
        <Text variant="smallLabel" flexShrink={1}>
          {children}
        </Text>
      )}
    </Box>
  );
}
