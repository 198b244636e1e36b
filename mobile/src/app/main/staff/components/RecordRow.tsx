import type {
  EditableEntity,
  Entity,
  StaffRecord,
} from '@flight-school/domain/crmRecords';
import { memo, type ReactElement } from 'react';
import { Icon, ListRow, Tappable, Text } from '../../../../components';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';
import {
  ENTITIES,
  STATUSES,
  statusOf,
  type FieldName,
  type Status,
} from '../entities';
import { useStatusMove } from '../useStatusMove';
import type { Wording } from '../useWording';
import { RecordBadges } from './Badges';

interface RecordRowProps {
  entity: Entity;
  record: StaffRecord;
  today: string;
  wording: Wording;
  /** Fields that are the same in every row, and so go unsaid. */
  known: readonly string[];
}

interface MoveButtonProps {
  entity: EditableEntity;
  record: StaffRecord;
  title: string;
  to: Status;
}

function MoveButton({
  entity,
  record,
  title,
  to,
}: MoveButtonProps): ReactElement {
  const t = useT();
  const move = useStatusMove(entity);
  const status = t(`crm.status.${to}`);
  return (
    <Tappable
      aria-label={t('crm.moveTo', { title, status })}
      onPress={() => move(record, to)}
      width={92}
      alignItems="center"
      justifyContent="center"
      padding="xs"
      borderRadius="control"
      backgroundColor="quiet"
    >
      <Icon name="arrow-right" size={18} />
      <Text
        variant="caption"
        color="text"
        textAlign="center"
        maxFontSizeMultiplier={1.2}
      >
        {status}
      </Text>
    </Tappable>
  );
}

export const RecordRow = memo(
  ({ entity, record, today, wording, known }: RecordRowProps): ReactElement => {
    const t = useT();
    const navigation = useAppNavigation();
    const { caption, detail, icon, tone } = ENTITIES[entity];
    const title = wording.title(record);
    const status = statusOf(record, today);
    const to = status && STATUSES[status].next;

    const line = (fields: readonly FieldName[], between: string): string =>
      fields
        .filter(field => !known.includes(field))
        .map(field => {
          const text = wording.value(record, field);
          return text && field === 'dueOn'
            ? t('crm.due', { date: text })
            : text;
        })
        .filter(Boolean)
        .join(between);

    return (
      <ListRow
        title={title}
        caption={line(caption, ' · ')}
        detail={line(detail, '\n')}
        lit={record.syncState !== 'synced'}
        icon={to ? undefined : icon}
        tone={status ? STATUSES[status].tone : tone}
        onPress={() =>
          navigation.push('StaffRecord', { entity, id: record.id })
        }
        action={
          to &&
          entity !== 'invoice' && (
            <MoveButton key={record.id} {...{ entity, record, title, to }} />
          )
        }
      >
        <RecordBadges record={record} today={today} />
      </ListRow>
    );
  },
);
