import { differenceOf, type FieldValues } from '@flight-school/domain/crmEdits';
import {
  editableEntitySchema,
  FIELD_DEFAULTS,
  fieldSchemas,
  type EditableEntity,
  type FieldsOf,
  type Lead,
  type RecordOf,
} from '@flight-school/domain/crmRecords';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { FormScreen, Screen } from '../../../../components';
import { syncSoon } from '../../../../hooks/crm/useCrmAction';
import { useCrmRead } from '../../../../hooks/crm/useCrmRead';
import { useForm } from '../../../../hooks/useForm';
import { useUser } from '../../../../hooks/useUser';
import { crmStore } from '../../../../store/crm/useCrm';
import { useT } from '../../../../translation/useT';
import { showError } from '../../../../utils/toast';
import { useAppNavigation, type ScreenProps } from '../../../navigation/params';
import { Gone } from '../components/Gone';
import { ENTITIES } from '../entities';
import { offerClient } from '../useStatusMove';
import { RecordField } from './components/RecordField';

interface RecordFormProps {
  entity: EditableEntity;
  /** The record as it was when the form opened; none for a new one. */
  seen?: RecordOf<EditableEntity>;
  start: FieldValues;
}

function RecordForm({ entity, seen, start }: RecordFormProps): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const { fields } = ENTITIES[entity];
  const rules: z.ZodObject = fieldSchemas[entity];
  const [initial] = useState<FieldValues>(() =>
    Object.fromEntries(
      fields.map(field => [field, field in start ? start[field]! : '']),
    ),
  );

  const form = useForm({
    initial,
    // The CRM may hold what our rules refuse, so an edit checks only what it changes.
    schema: seen ? rules.partial() : rules,
    toInput: values => (seen ? differenceOf(seen, values).changes : values),
    async onSubmit(input, values) {
      const changes = input as Partial<FieldsOf<EditableEntity>>;
      const { create, update } = crmStore.getState();
      if (seen) {
        await update(entity, seen, changes);
        navigation.goBack();
      } else {
        const id = await create(entity, changes);
        navigation.replace('StaffRecord', { entity, id });
      }
      syncSoon();
      if (input.status === 'won') {
        offerClient(values as Lead).catch(showError);
      }
    },
  });

  return (
    <FormScreen form={form} title={t(`crm.${entity}.${seen ? 'edit' : 'add'}`)}>
      {fields.map(field => (
        <RecordField
          key={field}
          {...{ entity, field }}
          {...form.field(field)}
        />
      ))}
    </FormScreen>
  );
}

function EditForm({
  entity,
  id,
}: {
  entity: EditableEntity;
  id: string;
}): ReactElement {
  const read = useCrmRead();
  const record = read.data?.[entity].get(id);
  // A change that arrives while the form is open must meet this edit as a conflict, not become its base.
  const [seen, setSeen] = useState(record);
  if (!seen && record) {
    setSeen(record);
  }
  return seen ? (
    <RecordForm entity={entity} seen={seen} start={seen} />
  ) : (
    <Screen query={read}>
      <Gone />
    </Screen>
  );
}

export function RecordFormScreen({
  route,
}: ScreenProps<'StaffRecordForm'>): ReactElement {
  const user = useUser();
  const { id, projectId = null } = route.params;
  const { data: entity } = editableEntitySchema.safeParse(route.params.entity);
  if (!entity) {
    return (
      <Screen>
        <Gone />
      </Screen>
    );
  }
  return id ? (
    <EditForm entity={entity} id={id} />
  ) : (
    <RecordForm
      entity={entity}
      start={{ ...FIELD_DEFAULTS[entity], projectId, assigneeId: user.id }}
    />
  );
}
