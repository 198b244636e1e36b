import type { ReactElement } from 'react';
import {
  Button,
  DeleteAction,
  ListRow,
  ListScreen,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { usePagedRead } from '../../../../hooks/useRead';
import {
  deleteRange,
  listOwnRanges,
} from '../../../../services/availability/availabilityService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

export function AvailabilityScreen({
  navigation,
}: ScreenProps<'Availability'>): ReactElement {
  const t = useT();
  const format = useFormat();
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
            <DeleteAction
              label={t('availability.delete', { span: format.span(range) })}
              question={t('availability.deleteQuestion')}
              message={format.span(range)}
              call={deleteRange(range.id)}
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
