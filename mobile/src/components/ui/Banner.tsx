import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../styles/palette';
import { Box, Row } from './Box';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const icons: Partial<Record<Tone, IconName>> = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  children,
}: BannerProps): ReactElement {
  return (
    <Box
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      padding="m"
      paddingBottom={action ? 'none' : 'm'}
      borderRadius="control"
      backgroundColor={`${tone}Soft`}
    >
      <Row alignItems="flex-start" gap="s">
        <Icon
          name={icon ?? icons[tone] ?? 'information-outline'}
          size={20}
          color={tone}
        />
        <Box flex={1}>
          {title ? (
            <Text variant="smallLabel" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small">{message}</Text>
          {action && (
            <Tappable onPress={() => action.onPress()} justifyContent="center">
              <Text
                variant="smallLabel"
                color={tone}
                textDecorationLine="underline"
              >
                {action.label}
              </Text>
            </Tappable>
          )}
        </Box>
      </Row>
      {children ? (
        <Box marginVertical="s" gap="s">
          {children}
        </Box>
      ) : null}
    </Box>
  );
}
