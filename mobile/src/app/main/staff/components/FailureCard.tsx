import type { ReactElement } from 'react';
import { Button, Card, Fact, Row } from '../../../../components';
import { useCrmAction } from '../../../../hooks/crm/useCrmAction';
import { askToConfirm } from '../../../../store/confirmation';
import { crmService } from '../../../../services/crm/crmHttp';
import { crmStore, useCrm } from '../../../../store/crm/useCrm';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';
import type { FieldName } from '../entities';
import { useWording } from '../useWording';
import { reasonOf, type FailedChange } from './problems';

export function FailureCard({
  change,
}: {
  change: FailedChange;
}): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const wording = useWording();
  const action = useCrmAction();
  const { entity, recordId, mine } = change;
  const exists = useCrm(({ records }) => records[entity].has(recordId));

  const retry = (): Promise<unknown> =>
    change.mine
      ? crmStore.getState().retry(recordId)
      : crmService.retryEdits([change.editId]);

  async function discard(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('crm.failure.discardTitle'),
      message: t('crm.failure.discardMessage'),
      confirmLabel: t('crm.failure.discard'),
      destructive: true,
    });
    if (agreed) {
      await (change.mine
        ? crmStore.getState().discard(recordId)
        : crmService.discardEdits([change.editId]));
    }
  }

  return (
    <Card
      icon="cloud-alert-outline"
      tone="error"
      title={change.title || t('crm.untitled')}
      detail={reasonOf(change.failure)}
    >
      {mine ? (
        (Object.keys(mine) as FieldName[]).map(field => (
          <Fact key={field} label={t(`crm.fields.${field}`)}>
            {wording.value(mine, field) || t('crm.blank')}
          </Fact>
        ))
      ) : (
        <Fact label={t('crm.failure.author')}>
          {change.authorName ?? t('crm.failure.server')}
        </Fact>
      )}
      <Button
        compact
        label={t('crm.failure.retry')}
        onPress={() => action.run(retry)}
      />
      <Row gap="s">
        {exists && (
          <Button
            grow
            compact
            variant="quiet"
            label={t('crm.failure.edit')}
            onPress={() =>
              navigation.push('StaffRecordForm', { entity, id: recordId })
            }
          />
        )}
        <Button
          grow
          compact
          variant="quietDanger"
          label={t('crm.failure.discard')}
          onPress={() => action.run(discard)}
        />
      </Row>
    </Card>
  );
}
