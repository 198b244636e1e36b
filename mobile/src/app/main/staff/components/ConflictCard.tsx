import type { ReactElement } from 'react';
import { Box, Button, Card, Row, Text } from '../../../../components';
import { useCrmAction } from '../../../../hooks/crm/useCrmAction';
import { crmStore } from '../../../../store/crm/useCrm';
import type { ConflictNotice } from '../../../../store/crm/views';
import { useT } from '../../../../translation/useT';
import type { FieldName, Values } from '../entities';
import { useWording } from '../useWording';

/** Both sides of a lost edit. It stays until the user decides. */
export function ConflictCard({
  notice,
}: {
  notice: ConflictNotice;
}): ReactElement {
  const t = useT();
  const wording = useWording();
  const action = useCrmAction();
  const { title, mine, theirs } = notice;
  const { dismiss, applyMineAgain } = crmStore.getState();

  const side = (
    owner: 'mine' | 'theirs',
    values: Values,
    field: FieldName,
  ): ReactElement => (
    <Box
      accessible
      flex={1}
      padding="s"
      borderRadius="control"
      backgroundColor={owner === 'mine' ? 'warningSoft' : 'neutralSoft'}
    >
      <Text variant="caption" color={owner === 'mine' ? 'warning' : 'neutral'}>
        {t(`crm.conflict.${owner}`)}
      </Text>
      <Text variant="smallLabel" selectable>
        {wording.value(values, field) || t('crm.blank')}
      </Text>
    </Box>
  );

  return (
    <Card
      icon="call-split"
      tone="warning"
      title={title || t('crm.untitled')}
      detail={t(theirs ? 'crm.conflict.changed' : 'crm.conflict.removed')}
    >
      {(Object.keys(mine) as FieldName[]).map(field => (
        <Box key={field} gap="xs">
          <Text variant="note">{t(`crm.fields.${field}`)}</Text>
          <Row gap="s" alignItems="stretch">
            {theirs && side('theirs', theirs, field)}
            {side('mine', mine, field)}
          </Row>
        </Box>
      ))}
      <Row gap="s">
        <Button
          grow
          compact
          variant="quiet"
          label={t(theirs ? 'crm.conflict.keep' : 'crm.conflict.dismiss')}
          onPress={() => action.run(() => dismiss(notice))}
        />
        {theirs && (
          <Button
            grow
            compact
            label={t('crm.conflict.apply')}
            onPress={() => action.run(() => applyMineAgain(notice))}
          />
        )}
      </Row>
    </Card>
  );
}
