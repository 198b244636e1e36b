import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { askToConfirm, type Question } from '../store/confirmation';

const discardQuestion = (): Question => ({
  title: t('common.discard.title'),
  message: t('common.discard.message'),
  confirmLabel: t('common.discard.confirm'),
  cancelLabel: t('common.discard.keep'),
  destructive: true,
});

interface GuardOptions {
  question?: Question;
  /** Checked at the moment of leaving, ahead of the next render. */
  mayLeave?(): boolean;
}

/** Asks before the screen closes while `unsaved` holds. */
export function useLeaveGuard(
  unsaved: boolean,
  { question, mayLeave }: GuardOptions = {},
): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (mayLeave?.() || (await askToConfirm(question ?? discardQuestion()))) {
      navigation.dispatch(data.action);
    }
  });
}
