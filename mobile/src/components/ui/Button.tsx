import type { ReactElement } from 'react';
import type { Color } from '../../styles/palette';
import { CONTROL_HEIGHT, TOUCH_SIZE } from '../../styles/spacing';
import { CountBadge } from './Badge';
import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';

const variants = {
  primary: { ground: 'accentFill', ink: 'onFill' },
  quiet: { ground: 'quiet', ink: 'text' },
  danger: { ground: 'errorFill', ink: 'onFill' },
  quietDanger: { ground: 'errorSoft', ink: 'error' },
  link: { ground: 'transparent', ink: 'accent' },
} satisfies Record<string, { ground: Color; ink: Color }>;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof variants;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares a Row's width equally with its neighbours. */
  grow?: boolean;
  /** For a screen reader, where several buttons share one label. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  grow,
  spokenLabel = label,
}: ButtonProps): ReactElement {
  const { ground, ink } = variants[variant];
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      flex={grow ? 1 : undefined}
      alignSelf={grow ? 'stretch' : undefined}
      minHeight={compact ? TOUCH_SIZE : CONTROL_HEIGHT}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      paddingHorizontal={compact || grow ? 'm' : 'l'}
      paddingVertical="s"
      borderRadius="control"
      backgroundColor={ground}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text
        variant={compact ? 'smallLabel' : 'strong'}
        color={ink}
        textAlign="center"
        flexShrink={1}
        maxFontSizeMultiplier={grow ? 1.2 : 1.6}
      >
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  color?: Color;
  /** On a grey ground, as the arrows of a day navigator. */
  filled?: boolean;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  filled,
  count = 0,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      width={TOUCH_SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius="control"
      backgroundColor={filled ? 'quiet' : 'transparent'}
    >
      <Icon name={icon} size={24} color={color} />
      {count > 0 && (
        <Box position="absolute" top={2} right={0}>
          <CountBadge count={count} />
        </Box>
      )}
    </Tappable>
  );
}
