import { AvailabilityScreen } from '../main/availability/AvailabilityScreen/AvailabilityScreen';
import { AvailableStudentsScreen } from '../main/availability/AvailableStudentsScreen/AvailableStudentsScreen';
import { NewAvailabilityScreen } from '../main/availability/NewAvailabilityScreen/NewAvailabilityScreen';
import type { Area } from './area';

export type AvailabilityParams = {
  Availability: undefined;
  NewAvailability: undefined;
  AvailableStudents: undefined;
};

const look = {
  icon: 'calendar-account-outline',
  tone: 'teal',
  group: 'flying',
} as const;

export const availabilityArea: Area<AvailabilityParams> = {
  screens: {
    Availability: {
      screen: () => AvailabilityScreen,
      path: 'availability',
      title: 'availability.title',
      roles: ['student'],
    },
    NewAvailability: {
      screen: () => NewAvailabilityScreen,
      path: 'availability/new',
      title: 'availability.add',
      roles: ['student'],
    },
    AvailableStudents: {
      screen: () => AvailableStudentsScreen,
      path: 'availability/students',
      title: 'availability.students.title',
      roles: ['instructor', 'staff'],
    },
  },
  moreMenu: [
    {
      ...look,
      label: 'availability.title',
      roles: ['student'],
      open: navigation => navigation.navigate('Availability'),
    },
    {
      ...look,
      label: 'availability.students.title',
      roles: ['instructor'],
      open: navigation => navigation.navigate('AvailableStudents'),
    },
  ],
};
