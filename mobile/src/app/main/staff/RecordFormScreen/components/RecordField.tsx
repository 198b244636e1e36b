import type { EditableEntity } from '@flight-school/domain/crmRecords';
import type { ReactElement } from 'react';
import {
  Chips,
  DateField,
  Field,
  Select,
  type Option,
} from '../../../../../components';
import { useColleagues } from '../../../../../hooks/crm/useColleagues';
import { useDirectory } from '../../../../../hooks/useDirectory';
import type { Binding } from '../../../../../hooks/useForm';
import { searchRecords } from '../../../../../store/crm/search';
import { useCrm } from '../../../../../store/crm/useCrm';
import { useT } from '../../../../../translation/useT';
import { ENTITIES, type FieldName } from '../../entities';

type Value = string | null;

interface RecordFieldProps extends Binding<Value> {
  entity: EditableEntity;
  field: FieldName;
}

/** What is out of use is offered only where it is already chosen. */
function useReferenceOptions(field: FieldName, chosen: Value): Option<Value>[] {
  const { aircraft } = useDirectory();
  const colleagues = useColleagues();
  const projects = useCrm(state => state.records.project);
  const candidates =
    field === 'projectId'
      ? searchRecords(projects, '').map(project => ({
          ...project,
          active: project.status !== 'done',
        }))
      : field === 'aircraftId'
        ? aircraft.map(one => ({
            ...one,
            name: one.registration,
            active: true,
          }))
        : colleagues;
  return candidates
    .filter(({ id, active }) => active || id === chosen)
    .map(({ id, name }) => ({ value: id, label: name }));
}

function ReferenceField({
  field,
  ...binding
}: Omit<RecordFieldProps, 'entity'>): ReactElement {
  const t = useT();
  const options = useReferenceOptions(field, binding.value);
  const optional = field !== 'assigneeId';
  const none = { value: null, label: t('common.none') };
  return (
    <Select
      {...binding}
      label={t(`crm.fields.${field}`)}
      optional={optional}
      options={optional ? [none, ...options] : options}
      valueLabel={binding.value ? t('crm.unknown') : undefined}
    />
  );
}

export function RecordField({
  entity,
  field,
  ...binding
}: RecordFieldProps): ReactElement {
  const t = useT();
  const props = { ...binding, label: t(`crm.fields.${field}`) };
  switch (field) {
    case 'status':
      return (
        <Chips<Value>
          {...props}
          options={ENTITIES[entity].statuses.map(value => ({
            value,
            label: t(`crm.status.${value}`),
          }))}
        />
      );
    case 'dueOn':
      return (
        <DateField {...props} optional onClear={() => binding.onChange(null)} />
      );
    case 'aircraftId':
    case 'assigneeId':
    case 'projectId':
      return <ReferenceField field={field} {...binding} />;
    case 'contact':
      return (
        <Field
          {...props}
          optional
          kind="email"
          autoComplete="off"
          hint={t('crm.contactHint')}
        />
      );
    default:
      return (
        <Field
          {...props}
          optional={field === 'source'}
          kind={field === 'name' && entity !== 'project' ? 'name' : 'text'}
        />
      );
  }
}
