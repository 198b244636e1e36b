import type { ReactElement } from 'react';
import { useWrite } from '../../hooks/useWrite';
import type { Call } from '../../services/api';
import { askToConfirm } from '../../store/confirmation';
import { useT } from '../../translation/useT';
import { IconButton } from './Button';

interface DeleteActionProps {
  label: string;
  question: string;
  message: string;
  call: Call<unknown>;
  onDeleted?(): void;
}

/** A bin that asks first. */
export function DeleteAction({
  label,
  question,
  message,
  call,
  onDeleted,
}: DeleteActionProps): ReactElement {
  const t = useT();
  // The call is fixed at the press, since a list may reuse this row meanwhile.
  const remove = useWrite((asked: Call<unknown>) => asked, {
    onSuccess: onDeleted,
  });
  const ask = async (): Promise<unknown> =>
    (await askToConfirm({
      title: question,
      message,
      confirmLabel: t('common.delete'),
      destructive: true,
    })) && remove.fire(call);
  return (
    <IconButton
      icon="trash-can-outline"
      color="muted"
      label={label}
      onPress={ask}
    />
  );
}
