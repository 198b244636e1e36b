import type { ReactElement } from 'react';
import { Button, Screen } from '../../../components';
import { useMemberName } from '../../../hooks/useMemberName';
import { useUser } from '../../../hooks/useUser';
import { useWallet } from '../../../hooks/useWallet';
import { useT } from '../../../translation/useT';
import type { ScreenProps } from '../../navigation/params';
import { BalanceCard } from '../../tabs/WalletScreen/components/BalanceCard';
import { Packages } from '../../tabs/WalletScreen/components/Packages';
import { WalletLedger } from '../../tabs/WalletScreen/components/WalletLedger';

/** Instructors see what a student has left, but not the transactions. */
export function MemberWalletScreen({
  navigation,
  route: { params },
}: ScreenProps<'MemberWallet'>): ReactElement {
  const t = useT();
  const { role } = useUser();
  const name = useMemberName(params.userId);
  const wallet = useWallet(params.userId);
  return role === 'staff' ? (
    <WalletLedger
      userId={params.userId}
      title={name}
      footer={
        <Button
          icon="plus"
          label={t('wallet.add.title')}
          onPress={() => navigation.navigate('NewPackage', params)}
        />
      }
    />
  ) : (
    <Screen query={wallet} title={name}>
      {funds => (
        <>
          <BalanceCard wallet={funds} />
          <Packages packages={funds.packages} />
        </>
      )}
    </Screen>
  );
}
