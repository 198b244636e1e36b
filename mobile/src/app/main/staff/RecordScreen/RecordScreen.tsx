import {
  entitySchema,
  type Entity,
  type Invoice,
} from '@flight-school/domain/crmRecords';
import { useMemo, type ReactElement } from 'react';
import {
  Button,
  IconButton,
  ListScreen,
  Screen,
  Section,
} from '../../../../components';
import { useCrmRead } from '../../../../hooks/crm/useCrmRead';
import { useToday } from '../../../../hooks/useNow';
import { useT } from '../../../../translation/useT';
import { useAppNavigation, type ScreenProps } from '../../../navigation/params';
import { Gone } from '../components/Gone';
import { InvoiceTotals } from '../components/InvoiceTotals';
import { RecordRow } from '../components/RecordRow';
import { ENTITIES } from '../entities';
import { selectRecords } from '../selection';
import { useWording } from '../useWording';
import { Problems } from './components/Problems';
import { Summary } from './components/Summary';

function RecordView({
  entity,
  id,
}: {
  entity: Entity;
  id: string;
}): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const today = useToday();
  const wording = useWording();
  const read = useCrmRead();
  const record = read.data?.[entity].get(id);
  const { children } = ENTITIES[entity];
  const items = useMemo(
    () =>
      read.data && children
        ? selectRecords(read.data, children.entity, '', { [children.by]: id })
        : [],
    [read.data, children, id],
  );

  const frame = {
    query: read,
    title: t(`crm.${entity}.one`),
    action: record && entity !== 'invoice' && (
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.push('StaffRecordForm', { entity, id })}
      />
    ),
  };
  if (!record) {
    return (
      <Screen {...frame}>
        <Problems entity={entity} id={id} />
        <Gone />
      </Screen>
    );
  }
  const summary = <Summary entity={entity} record={record} />;
  if (!children) {
    return <Screen {...frame}>{summary}</Screen>;
  }

  const addTask = children.entity === 'task' && (
    <Button
      compact
      variant="link"
      icon="plus"
      label={t('crm.task.add')}
      onPress={() =>
        navigation.push('StaffRecordForm', { entity: 'task', projectId: id })
      }
    />
  );
  return (
    <ListScreen
      {...frame}
      items={items}
      header={
        <>
          {summary}
          <Section title={t(`crm.${children.entity}.many`)} right={addTask}>
            {children.entity === 'invoice' && (
              <InvoiceTotals invoices={items as Invoice[]} />
            )}
          </Section>
        </>
      }
      empty={{
        icon: ENTITIES[children.entity].icon,
        title: t(`crm.${children.entity}.empty`),
        message: t(`crm.${children.entity}.emptyHint`),
      }}
      renderItem={child => (
        <RecordRow
          entity={children.entity}
          record={child}
          known={[children.by]}
          {...{ today, wording }}
        />
      )}
    />
  );
}

export function RecordScreen({
  route,
}: ScreenProps<'StaffRecord'>): ReactElement {
  // A link can name anything.
  const { data: entity } = entitySchema.safeParse(route.params.entity);
  return entity ? (
    <RecordView entity={entity} id={route.params.id} />
  ) : (
    <Screen>
      <Gone />
    </Screen>
  );
}
