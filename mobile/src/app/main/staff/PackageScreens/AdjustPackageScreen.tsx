import {
  adjustmentSchema,
  type Adjustment,
  type HourPackage,
} from '@flight-school/domain/wallet';
import type { ReactElement } from 'react';
import {
  DurationField,
  Field,
  FormScreen,
  Segmented,
} from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useSave } from '../../../../hooks/useSave';
import { adjustPackage } from '../../../../services/wallet/walletService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { PackageHeading, WithPackage } from './components/WithPackage';

function AdjustmentForm({ item }: { item: HourPackage }): ReactElement {
  const t = useT();
  const form = useForm({
    initial: { sign: 1, deltaMin: 0, reason: '' },
    schema: adjustmentSchema,
    toInput: ({ sign, deltaMin, reason }) => ({
      deltaMin: sign * deltaMin,
      reason,
    }),
    onSubmit: useSave((input: Adjustment) => adjustPackage(item.id, input), {
      toast: adjusted => [
        t('wallet.adjust.done'),
        t('wallet.packages.summary', adjusted),
      ],
    }),
  });
  return (
    <FormScreen form={form}>
      <PackageHeading item={item} />
      <Segmented
        label={t('wallet.adjust.direction')}
        options={[
          { value: 1, label: t('wallet.adjust.add') },
          { value: -1, label: t('wallet.adjust.remove') },
        ]}
        {...form.field('sign')}
      />
      <DurationField
        label={t('wallet.adjust.time')}
        {...form.field('deltaMin')}
      />
      <Field
        multiline
        label={t('wallet.adjust.reason')}
        hint={t('wallet.adjust.reasonHint')}
        {...form.field('reason')}
      />
    </FormScreen>
  );
}

export function AdjustPackageScreen({
  route,
}: ScreenProps<'AdjustPackage'>): ReactElement {
  return (
    <WithPackage {...route.params}>
      {item => <AdjustmentForm item={item} />}
    </WithPackage>
  );
}
