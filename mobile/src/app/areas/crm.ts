import type { EditableEntity, Entity } from '@flight-school/domain/crmRecords';
import { crmStore } from '../../store/crm/useCrm';
import { BackgroundSync } from '../main/staff/components/BackgroundSync';
import { useProblemCount } from '../main/staff/components/problems';
import { StaffNotice } from '../main/staff/components/SyncAlert';
import { ENTITIES, LISTS, type ListName } from '../main/staff/entities';
import { RecordFormScreen } from '../main/staff/RecordFormScreen/RecordFormScreen';
import { RecordListScreen } from '../main/staff/RecordListScreen/RecordListScreen';
import { RecordScreen } from '../main/staff/RecordScreen/RecordScreen';
import { SyncScreen } from '../main/staff/SyncScreen/SyncScreen';
import type { ScreenProps } from '../navigation/params';
import type { Area, MenuRow, ScreenSpec } from './area';

export type CrmParams = Record<ListName, undefined> & {
  StaffRecord: { entity: Entity; id: string };
  StaffRecordForm: { entity: EditableEntity; id?: string; projectId?: string };
  Sync: undefined;
};

const roles = ['staff'] as const;

const list = <Name extends ListName>(
  name: Name,
  path: string,
): ScreenSpec<ScreenProps<Name>> => ({
  screen: () => RecordListScreen,
  path: `staff/${path}`,
  title: `crm.${LISTS[name as ListName]}.many`,
  roles,
});

const listRows = (Object.keys(LISTS) as ListName[]).map((name): MenuRow => ({
  label: name === 'Tasks' ? 'crm.task.mine' : `crm.${LISTS[name]}.many`,
  icon: ENTITIES[LISTS[name]].icon,
  tone: ENTITIES[LISTS[name]].tone,
  group: 'crm',
  open: navigation => navigation.navigate(name),
}));

export const crmArea: Area<CrmParams> = {
  screens: {
    Clients: list('Clients', 'clients'),
    Leads: list('Leads', 'leads'),
    Invoices: list('Invoices', 'invoices'),
    ServiceRequests: list('ServiceRequests', 'service-requests'),
    Projects: list('Projects', 'projects'),
    Tasks: list('Tasks', 'tasks'),
    StaffRecord: {
      screen: () => RecordScreen,
      path: 'staff/record/:entity/:id',
      title: 'common.menu.crm',
      roles,
    },
    StaffRecordForm: {
      screen: () => RecordFormScreen,
      path: 'staff/record-form/:entity',
      title: 'common.edit',
      roles,
    },
    Sync: {
      screen: () => SyncScreen,
      path: 'staff/sync',
      title: 'crm.sync.title',
      roles,
    },
  },
  staffMenu: [
    ...listRows,
    {
      label: 'crm.sync.title',
      icon: 'sync',
      tone: 'neutral',
      group: 'crm',
      open: navigation => navigation.navigate('Sync'),
      useCount: useProblemCount,
    },
  ],
  staffNotice: () => StaffNotice,
  whileSignedIn: () => BackgroundSync,
  async countUnsent(userId) {
    if (crmStore.getState().accountId !== userId) {
      return 0;
    }
    // Just after a start the queue is still being read.
    await crmStore.getState().open(userId);
    return crmStore.getState().unsent.length;
  },
  onSignOut: userId => crmStore.getState().forgetRecords(userId),
};
