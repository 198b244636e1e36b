import type { Role } from '@flight-school/domain/people';
import {
  EditAircraftScreen,
  NewAircraftScreen,
} from '../main/staff/AircraftFormScreen/AircraftFormScreen';
import { FleetScreen } from '../main/staff/FleetScreen/FleetScreen';
import { PeopleScreen } from '../main/staff/PeopleScreen/PeopleScreen';
import {
  EditPersonScreen,
  NewPersonScreen,
} from '../main/staff/PersonFormScreen/PersonFormScreen';
import { PersonScreen } from '../main/staff/PersonScreen/PersonScreen';
import { SchoolScreen } from '../main/staff/SchoolScreen/SchoolScreen';
import { FirstSteps } from '../tabs/MenuScreen/components/FirstSteps';
import type { Area } from './area';

export type AdminParams = {
  People: undefined;
  NewPerson: { role: Role } | undefined;
  Person: { id: string };
  EditPerson: { id: string };
  Fleet: undefined;
  NewAircraft: undefined;
  EditAircraft: { id: string };
  School: undefined;
};

const roles = ['staff'] as const;

export const adminArea: Area<AdminParams> = {
  screens: {
    People: {
      screen: () => PeopleScreen,
      path: 'staff/people',
      title: 'admin.people.title',
      roles,
    },
    NewPerson: {
      screen: () => NewPersonScreen,
      path: 'staff/people/new',
      title: 'admin.people.add',
      roles,
    },
    Person: {
      screen: () => PersonScreen,
      path: 'staff/people/:id',
      title: 'admin.people.one',
      roles,
    },
    EditPerson: {
      screen: () => EditPersonScreen,
      path: 'staff/people/:id/edit',
      title: 'admin.people.edit',
      roles,
    },
    Fleet: {
      screen: () => FleetScreen,
      path: 'staff/aircraft',
      title: 'admin.fleet.title',
      roles,
    },
    NewAircraft: {
      screen: () => NewAircraftScreen,
      path: 'staff/aircraft/new',
      title: 'admin.fleet.add',
      roles,
    },
    EditAircraft: {
      screen: () => EditAircraftScreen,
      path: 'staff/aircraft/:id',
      title: 'admin.fleet.title',
      roles,
    },
    School: {
      screen: () => SchoolScreen,
      path: 'staff/school',
      title: 'admin.school.title',
      roles,
    },
  },
  staffMenu: [
    {
      label: 'admin.people.title',
      icon: 'account-multiple-outline',
      tone: 'blue',
      group: 'school',
      open: navigation => navigation.navigate('People'),
    },
    {
      label: 'admin.fleet.title',
      icon: 'airplane',
      tone: 'teal',
      group: 'school',
      open: navigation => navigation.navigate('Fleet'),
    },
    {
      label: 'admin.school.title',
      icon: 'tune-variant',
      tone: 'neutral',
      group: 'school',
      open: navigation => navigation.navigate('School'),
    },
  ],
  staffNotice: () => FirstSteps,
};
