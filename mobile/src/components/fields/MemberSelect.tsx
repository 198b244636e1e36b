import type { Member } from '@flight-school/domain/people';
import { useState, type ReactElement } from 'react';
import { useDebounced } from '../../hooks/useDebounced';
import { usePagedRead } from '../../hooks/useRead';
import { findMembers } from '../../services/school/schoolService';
import { errorText } from '../../translation/messages';
import { useT } from '../../translation/useT';
import type { FieldProps } from './FieldFrame';
import { Select } from './Select';

interface MemberSelectProps extends FieldProps {
  value: string | null;
  onChange(userId: string, member: Member): void;
  /** The name of the member that the field starts with. */
  initialName?: string;
}

/** Searches the members whom the signed-in user may act for. */
export function MemberSelect({
  value,
  onChange,
  initialName,
  ...field
}: MemberSelectProps): ReactElement {
  const t = useT();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<Member>();
  const sought = useDebounced(search.trim());
  const query = usePagedRead(findMembers(sought), {
    persist: sought === '',
    keepPrevious: true,
  });
  const members = query.data ?? [];

  return (
    <Select
      {...field}
      value={value}
      valueLabel={
        value ? (picked?.id === value ? picked.name : initialName) : undefined
      }
      options={members.map(member => ({
        value: member.id,
        label: member.name,
        detail: t(`common.roles.${member.role}`),
      }))}
      onChange={userId => {
        const member = members.find(({ id }) => id === userId);
        if (member) {
          setPicked(member);
          onChange(userId, member);
        }
      }}
      remote={{
        onSearch: setSearch,
        onEndReached: () =>
          query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
        loading: query.isPending,
        failure: query.error ? errorText(query.error) : undefined,
      }}
    />
  );
}
