import { roleSchema, type Role } from '@flight-school/domain/people';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Chips,
  IconButton,
  ListRow,
  ListScreen,
  SearchBox,
} from '../../../../components';
import { useDebounced } from '../../../../hooks/useDebounced';
import { usePagedRead } from '../../../../hooks/useRead';
import { listPeople } from '../../../../services/admin/adminService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { roleLooks } from './roleLooks';

export function PeopleScreen({
  navigation,
}: ScreenProps<'People'>): ReactElement {
  const t = useT();
  const [search, setSearch] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const sought = useDebounced(search.trim());
  const people = usePagedRead(listPeople(sought, role), {
    persist: sought === '',
    keepPrevious: true,
  });
  const add = {
    label: t('admin.people.add'),
    onPress: () => navigation.navigate('NewPerson'),
  };

  return (
    <ListScreen
      query={people}
      action={<IconButton icon="plus" {...add} />}
      top={
        <>
          <SearchBox
            label={t('admin.people.search')}
            value={search}
            onChange={setSearch}
          />
          <Chips
            scroll
            hideLabel
            label={t('admin.people.role')}
            value={role}
            onChange={setRole}
            options={[
              { value: null, label: t('admin.people.everyone') },
              ...roleSchema.options.map(value => ({
                value,
                label: t(`common.roles.${value}`),
              })),
            ]}
          />
        </>
      }
      empty={{
        icon: 'account-search-outline',
        title: t('admin.people.empty'),
        message: t('admin.people.emptyHint'),
        action: add,
      }}
      renderItem={person => (
        <ListRow
          caption={t(`common.roles.${person.role}`)}
          title={person.name}
          detail={person.email}
          {...roleLooks[person.role]}
          onPress={() => navigation.navigate('Person', { id: person.id })}
        >
          {!person.active && <Badge label={t('admin.inactive')} />}
        </ListRow>
      )}
    />
  );
}
