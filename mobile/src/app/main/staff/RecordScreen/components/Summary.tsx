import type {
  EditableEntity,
  Entity,
  Lead,
  StaffRecord,
} from '@flight-school/domain/crmRecords';
import type { ReactElement } from 'react';
import { Box, Card, Chips, Fact, Row, Text } from '../../../../../components';
import { useFormat } from '../../../../../hooks/useFormat';
import { useToday } from '../../../../../hooks/useNow';
import { useCrm } from '../../../../../store/crm/useCrm';
import { useT } from '../../../../../translation/useT';
import { useAppNavigation } from '../../../../navigation/params';
import { RecordBadges } from '../../components/Badges';
import { ContactButtons } from '../../components/ContactButtons';
import { ENTITIES, statusOf, type Status, type Values } from '../../entities';
import { useStatusMove } from '../../useStatusMove';
import { useWording } from '../../useWording';
import { Problems } from './Problems';
import { WonLead } from './WonLead';

interface SummaryProps<Kind = Entity> {
  entity: Kind;
  record: StaffRecord;
}

const PARENTS = { invoice: 'client', task: 'project' } as const;

function StatusChoice({
  entity,
  record,
  status,
}: SummaryProps<EditableEntity> & { status: Status }): ReactElement {
  const t = useT();
  const move = useStatusMove(entity);
  return (
    <Chips
      label={t('crm.fields.status')}
      value={status}
      options={ENTITIES[entity].statuses.map(value => ({
        value,
        label: t(`crm.status.${value}`),
      }))}
      onChange={next => next !== status && move(record, next)}
    />
  );
}

function ParentLink({
  entity,
  record,
}: SummaryProps<keyof typeof PARENTS>): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const kind = PARENTS[entity];
  const id = String((record as Values)[`${kind}Id`]);
  const parent = useCrm(({ records }) => records[kind].get(id));
  return parent ? (
    <Card
      icon={ENTITIES[kind].icon}
      tone={ENTITIES[kind].tone}
      title={parent.name}
      detail={t(`crm.${kind}.one`)}
      onPress={() => navigation.push('StaffRecord', { entity: kind, id })}
    />
  ) : null;
}

export function Summary({ entity, record }: SummaryProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const wording = useWording();
  const status = statusOf(record, today);
  const facts = ENTITIES[entity].fields
    .slice(1)
    .filter(field => !['status', 'clientId', 'projectId'].includes(field));

  return (
    <>
      <Box gap="s">
        <Text role="heading" aria-level={2} variant="title" selectable>
          {wording.title(record)}
        </Text>
        <Row role="status" aria-label={t('crm.state')} gap="xs" flexWrap="wrap">
          <RecordBadges record={record} today={today} />
        </Row>
      </Box>
      <Problems entity={entity} id={record.id} />
      <Card>
        {facts.map(field => (
          <Fact key={field} label={t(`crm.fields.${field}`)}>
            {wording.value(record, field)}
          </Fact>
        ))}
        <Fact label={t('crm.updated')}>
          {format.dateTime(record.updatedAt)}
        </Fact>
        {'contact' in record && <ContactButtons contact={record.contact} />}
      </Card>
      {(entity === 'invoice' || entity === 'task') && (
        <ParentLink entity={entity} record={record} />
      )}
      {entity === 'invoice' ? (
        <Text variant="note">{t('crm.invoice.readOnly')}</Text>
      ) : (
        status && <StatusChoice {...{ entity, record, status }} />
      )}
      {status === 'won' && <WonLead lead={record as Lead} />}
    </>
  );
}
