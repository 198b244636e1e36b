import type { ReactElement } from 'react';
import { Badge, Box, ListRow, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useDebtors } from '../../../../hooks/useWallet';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { MemberList } from '../../../tabs/StudentsScreen/components/MemberList';

export function WalletsScreen({
  navigation,
}: ScreenProps<'Wallets'>): ReactElement {
  const t = useT();
  const { duration } = useFormat();
  const debtors = useDebtors() ?? [];
  const open = (userId: string): void =>
    navigation.navigate('MemberWallet', { userId });
  return (
    <MemberList
      header={
        debtors.length > 0 && (
          <Box gap="l">
            <Section title={t('wallet.debtors.title')}>
              <Box>
                {debtors.map(({ id, name, debtMin }) => (
                  <ListRow
                    key={id}
                    lit
                    title={name}
                    icon="wallet-outline"
                    tone="warning"
                    onPress={() => open(id)}
                  >
                    <Badge
                      tone="warning"
                      label={t('wallet.debtors.owes', { debtMin })}
                    />
                  </ListRow>
                ))}
              </Box>
            </Section>
            <Text variant="smallLabel" color="muted">
              {t('wallet.debtors.everyone')}
            </Text>
          </Box>
        )
      }
      renderMember={({ id, name, role, balanceMin }) => (
        <ListRow
          caption={t(`common.roles.${role}`)}
          title={name}
          amount={balanceMin === undefined ? undefined : duration(balanceMin)}
          amountColor={(balanceMin ?? 0) < 0 ? 'error' : 'text'}
          onPress={() => open(id)}
        />
      )}
    />
  );
}
