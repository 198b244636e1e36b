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
import { useWrite } from '../../../../hooks/useWrite';
import { adjustPackage } from '../../../../services/wallet/walletService';
import { useT } from '../../../../translation/useT';
import { showToast } from '../../../../utils/toast';
import { useAppNavigation, type ScreenProps } from '../../../navigation/params';
import { PackageHeading, WithPackage } from './components/WithPackage';

function AdjustmentForm({ item }: { item: HourPackage }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const adjust = useWrite((input: Adjustment) => adjustPackage(item.id, input));
  const form = useForm({
    initial: { sign: 1, deltaMin: 0, reason: '' },
    schema: adjustmentSchema,
    toInput: ({ sign, deltaMin, reason }) => ({
      deltaMin: sign * deltaMin,
      reason,
    }),
    async onSubmit(input) {
      showToast(
        t('wallet.adjust.done'),
        t('wallet.packages.summary', await adjust.run(input)),
      );
      navigation.goBack();
    },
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
