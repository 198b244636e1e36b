import type { ReactElement } from 'react';
import { Banner, Button, Section, Text } from '../../../../components';
import { useRead } from '../../../../hooks/useRead';
import { useWrite } from '../../../../hooks/useWrite';
import {
  readOwnDeletion,
  setOwnDeletion,
} from '../../../../services/deletion/deletionService';
import { cacheReply } from '../../../../services/queryClient';
import { askToConfirm } from '../../../../store/confirmation';
import { useT } from '../../../../translation/useT';

export function DeletionRequest(): ReactElement {
  const t = useT();
  const requestedAt = useRead(readOwnDeletion()).data?.requestedAt;
  const change = useWrite(setOwnDeletion, {
    refreshes: ['/staff/deletions'],
    onSuccess: saved => cacheReply(readOwnDeletion(), saved),
  });

  async function ask(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('deletion.own.confirmTitle'),
      message: t('deletion.own.confirmMessage'),
      confirmLabel: t('deletion.own.send'),
      destructive: true,
    });
    if (agreed) {
      change.fire(true);
    }
  }

  return (
    <Section title={t('deletion.own.title')}>
      {requestedAt ? (
        <Banner
          tone="warning"
          title={t('deletion.requestedOn', { requestedAt })}
          message={t('deletion.own.waiting')}
        />
      ) : (
        <Text variant="note">{t('deletion.own.hint')}</Text>
      )}
      <Button
        variant={requestedAt ? 'quiet' : 'quietDanger'}
        label={t(
          requestedAt ? 'deletion.own.withdraw' : 'deletion.own.request',
        )}
        busy={change.isPending}
        onPress={requestedAt ? () => change.fire(false) : ask}
      />
    </Section>
  );
}
