import type { ReactElement } from 'react';
import { useQuestions } from '../../store/confirmation';
import { useT } from '../../translation/useT';
import type { ButtonProps } from '../ui/Button';
import { Dialog } from './Dialog';

/** Shows the questions put by `askToConfirm`. */
export function ConfirmHost(): ReactElement | null {
  const t = useT();
  const question = useQuestions(state => state.waiting[0]);
  if (!question) {
    return null;
  }
  const { destructive, answer, cancelLabel = t('common.cancel') } = question;
  const decline = (): void => answer(false);
  const agree: ButtonProps = {
    label: question.confirmLabel,
    variant: destructive ? 'danger' : 'primary',
    onPress: () => answer(true),
  };
  return (
    <Dialog
      title={question.title}
      message={question.message}
      icon={question.icon ?? (destructive ? 'alert-outline' : 'help')}
      tone={destructive ? 'error' : 'accent'}
      onClose={decline}
      actions={
        cancelLabel === null
          ? [agree]
          : [{ label: cancelLabel, variant: 'quiet', onPress: decline }, agree]
      }
    />
  );
}
