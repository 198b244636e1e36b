import type { ReactElement } from 'react';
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

function Words({
  label,
  detail,
  error,
  strong,
}: ToggleProps & { strong?: boolean }): ReactElement {
  return (
    <Box flex={1}>
      <Text variant={strong ? 'label' : 'body'}>{label}</Text>
      {detail ? <Text variant="note">{detail}</Text> : null}
      <FieldError error={error} />
    </Box>
  );
}

/** A card that is one large switch. */
export function SwitchRow({
  icon,
  tone,
  ...toggle
}: ToggleProps & { icon?: IconName; tone?: Tone }): ReactElement {
  const { value, onChange, disabled } = toggle;
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      // The words say why it is disabled, so only the track is dimmed.
      {...(disabled && { opacity: 1 })}
      {...outlined}
      {...line}
      padding="m"
    >
      {icon && <IconTile name={icon} tone={tone} />}
      <Words strong {...toggle} />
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
    </Tappable>
  );
}

export function CheckRow(toggle: ToggleProps): ReactElement {
  const { value, onChange, disabled, error } = toggle;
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
      <Words {...toggle} />
    </Tappable>
  );
}
