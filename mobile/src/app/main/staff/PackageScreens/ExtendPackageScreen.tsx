import {
  packageExtensionSchema,
  type HourPackage,
} from '@flight-school/domain/wallet';
import type { ReactElement } from 'react';
import { DateField, FormScreen } from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useSave } from '../../../../hooks/useSave';
import { extendPackage } from '../../../../services/wallet/walletService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { PackageHeading, WithPackage } from './components/WithPackage';

function ExtensionForm({ item }: { item: HourPackage }): ReactElement {
  const t = useT();
  const form = useForm({
    initial: { expiresOn: item.expiresOn },
    schema: packageExtensionSchema,
    onSubmit: useSave(
      ({ expiresOn }: Pick<HourPackage, 'expiresOn'>) =>
        extendPackage(item.id, expiresOn),
      { toast: () => [t('wallet.extend.done')] },
    ),
  });
  return (
    <FormScreen form={form} submit={{ disabled: !form.dirty }}>
      <PackageHeading item={item} />
      <DateField
        label={t('wallet.packages.validUntil')}
        hint={t('wallet.extend.hint')}
        placeholder={t('wallet.packages.noExpiry')}
        min={item.expiresOn ?? undefined}
        onClear={() => form.set({ expiresOn: null })}
        {...form.field('expiresOn')}
      />
    </FormScreen>
  );
}

export function ExtendPackageScreen({
  route,
}: ScreenProps<'ExtendPackage'>): ReactElement {
  return (
    <WithPackage {...route.params}>
      {item => <ExtensionForm item={item} />}
    </WithPackage>
  );
}
