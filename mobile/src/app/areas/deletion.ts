import { DeletionRequest } from '../main/PreferencesScreen/components/DeletionRequest';
import { DeletionScreen } from '../main/staff/DeletionScreen/DeletionScreen';
import {
  DeletionsScreen,
  useDeletionCount,
} from '../main/staff/DeletionsScreen/DeletionsScreen';
import type { Area } from './area';

export type DeletionParams = {
  Deletions: undefined;
  Deletion: { userId: string };
};

export const deletionArea: Area<DeletionParams> = {
  screens: {
    Deletions: {
      screen: () => DeletionsScreen,
      path: 'staff/deletions',
      title: 'deletion.list.title',
      roles: ['staff'],
    },
    Deletion: {
      screen: () => DeletionScreen,
      path: 'staff/deletions/:userId',
      title: 'deletion.review.title',
      roles: ['staff'],
    },
  },
  staffMenu: [
    {
      label: 'deletion.list.title',
      icon: 'account-remove-outline',
      tone: 'error',
      group: 'school',
      open: navigation => navigation.navigate('Deletions'),
      useCount: useDeletionCount,
    },
  ],
  settingsSection: () => DeletionRequest,
};
