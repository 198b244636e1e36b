import type { ReactElement } from 'react';
import { Icon, outlined, Tappable, Text } from '../../../../../components';

interface AnswerOptionProps {
  label: string;
  checked: boolean;
  onPress(): void;
}

export function AnswerOption({
  label,
  checked,
  onPress,
}: AnswerOptionProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      {...outlined}
      {...(checked && { borderColor: 'accent', backgroundColor: 'accentSoft' })}
      flexDirection="row"
      alignItems="center"
      gap="m"
      padding="m"
    >
      <Icon
        name={checked ? 'radiobox-marked' : 'radiobox-blank'}
        color={checked ? 'accent' : 'muted'}
      />
      <Text flex={1}>{label}</Text>
    </Tappable>
  );
}
