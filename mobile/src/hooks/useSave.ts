import type { Call } from '../services/api';
import { wasSavedEarlier } from '../services/writeOnce';
import { useT } from '../translation/useT';
import { showToast } from '../utils/toast';
import { useClose } from './useClose';
import { useWrite, type WriteOptions } from './useWrite';

interface SaveOptions<Input, Reply> extends WriteOptions<Input, Reply> {
  /** What to say in place of "Saved". */
  toast?(reply: Reply, input: Input): Parameters<typeof showToast>;
}

/** The usual `onSubmit` of a form: write, say so and go back. */
export function useSave<Reply, Input>(
  toCall: (input: Input) => Call<Reply>,
  { toast, ...options }: SaveOptions<Input, Reply> = {},
): (input: Input) => Promise<void> {
  const t = useT();
  const close = useClose();
  const write = useWrite(toCall, options);
  return async input => {
    const reply = await write.run(input);
    if (wasSavedEarlier(reply)) {
      showToast(t('common.repeat.title'), t('common.repeat.kept'));
    } else {
      showToast(...(toast?.(reply, input) ?? [t('common.saved')]));
    }
    close();
  };
}
