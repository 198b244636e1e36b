import {
  localeSchema,
  newUserSchema,
  roleSchema,
  type Locale,
  type NewUser,
  type Role,
  type User,
} from '@flight-school/domain/people';
import { useState, type ReactElement } from 'react';
import {
  Chips,
  Field,
  FormScreen,
  Loaded,
  Segmented,
} from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useRead } from '../../../../hooks/useRead';
import { useSave } from '../../../../hooks/useSave';
import { useWrite } from '../../../../hooks/useWrite';
import {
  addPerson,
  changePerson,
  readPerson,
} from '../../../../services/admin/adminService';
import { useLanguage, useT } from '../../../../translation/useT';
import { changedFields } from '../../../../utils/changedFields';
import { showToast } from '../../../../utils/toast';
import type { ScreenProps } from '../../../navigation/params';

interface PersonFormProps {
  initial: {
    name: string;
    email: string;
    phone: string | null;
    role: Role;
    locale: Locale;
  };
  onSubmit(person: NewUser): Promise<void>;
}

function PersonForm({ initial, onSubmit }: PersonFormProps): ReactElement {
  const t = useT();
  const form = useForm({ initial, schema: newUserSchema, onSubmit });
  return (
    <FormScreen form={form}>
      <Field
        label={t('admin.people.name')}
        kind="name"
        {...form.field('name')}
      />
      <Field
        label={t('account.email')}
        kind="email"
        autoComplete="off"
        {...form.field('email')}
      />
      <Field
        optional
        label={t('account.phone')}
        kind="phone"
        autoComplete="off"
        {...form.field('phone')}
      />
      <Chips
        columns={2}
        label={t('admin.people.role')}
        hint={t(`admin.people.roleHints.${form.values.role}`)}
        {...form.field('role')}
        options={roleSchema.options.map(value => ({
          value,
          label: t(`common.roles.${value}`),
        }))}
      />
      <Segmented
        label={t('admin.people.language')}
        {...form.field('locale')}
        options={localeSchema.options.map(value => ({
          value,
          label: t(`account.languages.${value}`),
        }))}
      />
    </FormScreen>
  );
}

export function NewPersonScreen({
  navigation,
  route,
}: ScreenProps<'NewPerson'>): ReactElement {
  const t = useT();
  const add = useWrite(addPerson);
  return (
    <PersonForm
      initial={{
        name: '',
        email: '',
        phone: null,
        role: route.params?.role ?? 'student',
        locale: useLanguage(),
      }}
      onSubmit={async person => {
        const { id } = await add.run(person);
        showToast(t('common.saved'));
        if (navigation.isFocused()) {
          navigation.replace('Person', { id });
        }
      }}
    />
  );
}

function EditPersonForm({ person }: { person: User }): ReactElement {
  const [opened] = useState(person);
  const save = useSave((edited: NewUser) =>
    changePerson(person.id, changedFields(opened, edited)),
  );
  return <PersonForm initial={opened} onSubmit={save} />;
}

export function EditPersonScreen({
  route,
}: ScreenProps<'EditPerson'>): ReactElement {
  return (
    <Loaded query={useRead(readPerson(route.params.id))}>
      {person => <EditPersonForm person={person} />}
    </Loaded>
  );
}
