import type { ReactElement } from 'react';
import { ListRow, ListScreen } from '../../../../components';
import { usePagedRead } from '../../../../hooks/useRead';
import { listDeletions } from '../../../../services/deletion/deletionService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { roleLooks } from '../PeopleScreen/roleLooks';

export const useDeletionCount = (): number | undefined =>
  usePagedRead(listDeletions()).data?.length;

export function DeletionsScreen({
  navigation,
}: ScreenProps<'Deletions'>): ReactElement {
  const t = useT();
  return (
    <ListScreen
      query={usePagedRead(listDeletions())}
      empty={{
        icon: 'account-remove-outline',
        title: t('deletion.list.empty'),
        message: t('deletion.list.emptyHint'),
      }}
      renderItem={({ id, name, email, role, requestedAt }) => (
        <ListRow
          {...roleLooks[role]}
          lit
          caption={t('deletion.requestedOn', { requestedAt })}
          title={name}
          detail={email}
          onPress={() => navigation.navigate('Deletion', { userId: id })}
        />
      )}
    />
  );
}
