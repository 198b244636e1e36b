import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import { areas } from '../../areas';
import { AreaSlot } from '../../navigation/AreaSlot';
import { Menu } from './components/Menu';

export function MoreScreen(): ReactElement {
  return (
    <Screen>
      <Menu rows={areas.flatMap(area => area.moreMenu ?? [])} />
    </Screen>
  );
}

export function StaffScreen(): ReactElement {
  return (
    <Screen>
      <AreaSlot name="staffNotice" />
      <Menu rows={areas.flatMap(area => area.staffMenu ?? [])} />
    </Screen>
  );
}
