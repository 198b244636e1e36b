import { newPackageSchema } from '@flight-school/domain/wallet';
import type { ReactElement } from 'react';
import {
  Banner,
  Card,
  DateField,
  DurationField,
  FormScreen,
} from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useFormat } from '../../../../hooks/useFormat';
import { useMemberName } from '../../../../hooks/useMemberName';
import { useToday } from '../../../../hooks/useNow';
import { useSave } from '../../../../hooks/useSave';
import { useWallet } from '../../../../hooks/useWallet';
import { addPackage } from '../../../../services/wallet/walletService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

export function NewPackageScreen({
  route,
}: ScreenProps<'NewPackage'>): ReactElement {
  const t = useT();
  const today = useToday();
  const { userId } = route.params;
  const name = useMemberName(userId);
  const { duration } = useFormat();
  const wallet = useWallet(userId).data;
  const debtMin = wallet?.debtMin ?? 0;
  const form = useForm({
    initial: {
      userId,
      purchasedMin: 0,
      purchasedAt: today,
      expiresOn: null as string | null,
    },
    schema: newPackageSchema,
    onSubmit: useSave(addPackage, {
      toast: added => [t('wallet.add.done'), t('wallet.packages.name', added)],
    }),
  });
  return (
    <FormScreen form={form}>
      {name && (
        <Card
          icon="wallet-outline"
          tone="violet"
          title={name}
          detail={
            wallet && `${t('wallet.balance')}: ${duration(wallet.balanceMin)}`
          }
        />
      )}
      <DurationField
        label={t('wallet.add.time')}
        {...form.field('purchasedMin')}
      />
      <DateField
        label={t('wallet.add.boughtOn')}
        max={today}
        {...form.field('purchasedAt')}
      />
      <DateField
        optional
        label={t('wallet.packages.validUntil')}
        placeholder={t('wallet.packages.noExpiry')}
        min={form.values.purchasedAt}
        onClear={() => form.set({ expiresOn: null })}
        {...form.field('expiresOn')}
      />
      {debtMin > 0 && (
        <Banner message={t('wallet.add.paysDebt', { debtMin })} />
      )}
    </FormScreen>
  );
}
