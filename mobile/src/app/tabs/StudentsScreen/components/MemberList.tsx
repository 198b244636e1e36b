import type { Trainee } from '@flight-school/domain/training';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ListScreen, SearchBox } from '../../../../components';
import { useDebounced } from '../../../../hooks/useDebounced';
import { usePagedRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { listTrainees } from '../../../../services/training/trainingService';
import { useT } from '../../../../translation/useT';

interface MemberListProps {
  renderMember(member: Trainee): ReactElement;
  header?: ReactNode;
}

/** A searchable list of an instructor's own students, or for staff of all who fly. */
export function MemberList({
  renderMember,
  header,
}: MemberListProps): ReactElement {
  const t = useT();
  const viewer = useUser().role === 'staff' ? 'staff' : 'instructor';
  const [search, setSearch] = useState('');
  const sought = useDebounced(search.trim());
  return (
    <ListScreen
      query={usePagedRead(listTrainees(sought), {
        persist: sought === '',
        keepPrevious: true,
      })}
      top={<SearchBox value={search} onChange={setSearch} />}
      header={sought === '' && header}
      renderItem={renderMember}
      empty={
        sought
          ? { icon: 'magnify', title: t('common.noMatches') }
          : {
              icon: 'account-group-outline',
              title: t('training.students.empty'),
              message: t(`training.students.${viewer}Hint`),
            }
      }
    />
  );
}
