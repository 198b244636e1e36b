import type { ReactElement } from 'react';
import { hasLargeText } from '../../styles/largeText';
import type { Tone } from '../../styles/palette';
import { Box, outlined } from '../ui/Box';
import { Icon, IconTile, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { FieldError } from './FieldFrame';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  error?: string;
  disabled?: boolean;
}

const line = { flexDirection: 'row', alignItems: 'center', gap: 'm' } as const;

function Notes({ detail, error }: ToggleProps): ReactElement {
  return (
    <>
      {detail ? <Text variant="note">{detail}</Text> : null}
      <FieldError error={error} />
    </>
  );
}

/** A card that is one large switch. */
export function SwitchRow({
  icon,
  tone,
  ...toggle
}: ToggleProps & { icon?: IconName; tone?: Tone }): ReactElement {
  const { label, value, onChange, disabled } = toggle;
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      // The words say why it is disabled, so only the track is dimmed.
      {...(disabled && { opacity: 1 })}
      {...outlined}
      padding="m"
      gap="s"
    >
      <Box {...line}>
        {icon && !hasLargeText() && <IconTile name={icon} tone={tone} />}
        <Text variant="label" flex={1}>
          {label}
        </Text>
        <Box
          width={48}
          opacity={disabled ? 0.35 : 1}
          padding="xs"
          borderRadius="round"
          alignItems={value ? 'flex-end' : 'flex-start'}
          backgroundColor={value ? 'accentFill' : 'borderStrong'}
        >
          <Box
            width={20}
            height={20}
            borderRadius="round"
            backgroundColor="onFill"
          />
        </Box>
      </Box>
      <Notes {...toggle} />
    </Tappable>
  );
}

export function CheckRow(toggle: ToggleProps): ReactElement {
  const { label, value, onChange, disabled, error } = toggle;
  const empty = error ? 'error' : 'muted';
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      {...line}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={value ? 'accent' : empty}
      />
      <Box flex={1}>
        <Text>{label}</Text>
        <Notes {...toggle} />
      </Box>
    </Tappable>
  );
}
