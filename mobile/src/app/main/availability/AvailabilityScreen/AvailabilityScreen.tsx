import type { Availability } from '@flight-school/domain/availability';
import type { ReactElement } from 'react';
import {
  Button,
  IconButton,
  ListRow,
  ListScreen,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { usePagedRead } from '../../../../hooks/useRead';
import { useWrite } from '../../../../hooks/useWrite';
import {
  deleteRange,
  listOwnRanges,
} from '../../../../services/availability/availabilityService';
import { askToConfirm } from '../../../../store/confirmation';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

export function AvailabilityScreen({
  navigation,
}: ScreenProps<'Availability'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const remove = useWrite(deleteRange, { refreshes: ['/availability'] });

  async function askToRemove(range: Availability): Promise<void> {
    const agreed = await askToConfirm({
      title: t('availability.deleteQuestion'),
      message: format.span(range),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) {
      remove.fire(range.id);
    }
  }

  return (
    <ListScreen
      query={usePagedRead(listOwnRanges())}
      footer={
        <Button
          icon="plus"
          label={t('availability.add')}
          onPress={() => navigation.navigate('NewAvailability')}
        />
      }
      renderItem={range => (
        <ListRow
          title={format.span(range)}
          detail={range.note ?? undefined}
          action={
            <IconButton
              icon="trash-can-outline"
              color="muted"
              label={t('availability.delete', { span: format.span(range) })}
              onPress={() => askToRemove(range)}
            />
          }
        />
      )}
      empty={{
        icon: 'calendar-account-outline',
        title: t('availability.empty.title'),
        message: t('availability.empty.message'),
      }}
    />
  );
}
