import type { ReactElement, ReactNode } from 'react';
import { Box, Row } from './Box';
import { Text } from './Text';

interface SectionProps {
  title: string;
  right?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  right,
  children,
}: SectionProps): ReactElement {
  return (
    <Box gap="s">
      <Row>
        <Text
          role="heading"
          aria-level={2}
          variant="smallLabel"
          color="muted"
          flex={1}
        >
          {title}
        </Text>
        {right}
      </Row>
      {children}
    </Box>
  );
}
