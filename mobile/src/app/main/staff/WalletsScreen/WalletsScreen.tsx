import type { ReactElement } from 'react';
import { ListRow } from '../../../../components';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { MemberList } from '../../../tabs/StudentsScreen/components/MemberList';

export function WalletsScreen({
  navigation,
}: ScreenProps<'Wallets'>): ReactElement {
  const t = useT();
  return (
    <MemberList
      renderMember={({ id, name, role }) => (
        <ListRow
          caption={t(`common.roles.${role}`)}
          title={name}
          icon="wallet-outline"
          tone="violet"
          onPress={() => navigation.navigate('MemberWallet', { userId: id })}
        />
      )}
    />
  );
}
