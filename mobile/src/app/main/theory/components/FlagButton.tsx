import type { ReactElement } from 'react';
import { IconButton } from '../../../../components';
import type { Flags } from '../../../../hooks/theory/useFlags';
import { useT } from '../../../../translation/useT';

interface FlagButtonProps {
  questionId: string;
  flags: Flags;
}

export function FlagButton({
  questionId,
  flags,
}: FlagButtonProps): ReactElement {
  const t = useT();
  const saved = flags.saved.has(questionId);
  return (
    <IconButton
      icon={saved ? 'flag' : 'flag-outline'}
      color={saved ? 'accent' : 'muted'}
      label={t(saved ? 'theory.unflag' : 'theory.flag')}
      onPress={() => flags.toggle(questionId)}
    />
  );
}
