import { useNavigation } from '@react-navigation/native';
import type { Call } from '../services/api';
import { useT } from '../translation/useT';
import { showToast } from '../utils/toast';
import { useWrite } from './useWrite';

/** The usual `onSubmit` of a form: write, say so and go back. */
export function useSave<Reply, Input>(
  toCall: (input: Input) => Call<Reply>,
): (input: Input) => Promise<void> {
  const t = useT();
  const navigation = useNavigation();
  const write = useWrite(toCall);
  return async input => {
    await write.run(input);
    showToast(t('common.saved'));
    // The user may have left while the request was under way.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
