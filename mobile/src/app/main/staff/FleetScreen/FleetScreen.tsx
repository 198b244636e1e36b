import type { ReactElement } from 'react';
import { Badge, IconButton, ListRow, ListScreen } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { usePagedRead } from '../../../../hooks/useRead';
import { listFleet } from '../../../../services/admin/adminService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

export function FleetScreen({
  navigation,
}: ScreenProps<'Fleet'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const add = {
    label: t('admin.fleet.add'),
    onPress: () => navigation.navigate('NewAircraft'),
  };
  return (
    <ListScreen
      query={usePagedRead(listFleet())}
      action={<IconButton icon="plus" {...add} />}
      empty={{
        icon: 'airplane',
        title: t('admin.fleet.empty'),
        message: t('admin.fleet.emptyHint'),
        action: add,
      }}
      renderItem={({ id, type, registration, hourlyRate, intro, active }) => (
        <ListRow
          caption={type}
          title={registration}
          detail={t('admin.fleet.perHour', {
            rate: format.number(
              hourlyRate,
              Number.isInteger(hourlyRate) ? 0 : 2,
            ),
          })}
          icon={active ? 'airplane' : 'airplane-off'}
          tone={active ? 'teal' : 'neutral'}
          onPress={() => navigation.navigate('EditAircraft', { id })}
        >
          {active ? (
            intro && <Badge tone="accent" label={t('admin.fleet.intro')} />
          ) : (
            <Badge label={t('admin.fleet.withdrawn')} />
          )}
        </ListRow>
      )}
    />
  );
}
