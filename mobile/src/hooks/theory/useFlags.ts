import { useMemo } from 'react';
import { readSaved } from '../../services/theory/theoryService';
import { queueFlag, useUnsent } from '../../store/theoryQueue';
import { showError } from '../../utils/toast';
import { useRead } from '../useRead';
import { useUser } from '../useUser';

export interface Flags {
  /** Newest first, with the changes that still wait on the device. */
  saved: ReadonlySet<string>;
  toggle(questionId: string): void;
}

export function useFlags(): Flags {
  const { id: userId } = useUser();
  const known = useRead(readSaved()).data;
  const { flags } = useUnsent(userId);
  const saved = useMemo(() => {
    const ids = new Set([
      ...flags.map(flag => flag.questionId),
      ...(known?.questionIds ?? []),
    ]);
    for (const flag of flags.filter(each => !each.saved)) {
      ids.delete(flag.questionId);
    }
    return ids;
  }, [flags, known]);
  return {
    saved,
    toggle(questionId) {
      const flag = { questionId, saved: !saved.has(questionId) };
      queueFlag(userId, flag).catch(showError);
    },
  };
}
