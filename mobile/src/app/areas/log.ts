import { AmendEntryScreen } from '../main/log/AmendEntryScreen/AmendEntryScreen';
import { CompleteFlightScreen } from '../main/log/CompleteFlightScreen/CompleteFlightScreen';
import { FileFlightScreen } from '../main/log/FileFlightScreen/FileFlightScreen';
import { FlightLogScreen } from '../main/log/FlightLogScreen/FlightLogScreen';
import { LogEntryScreen } from '../main/log/LogEntryScreen/LogEntryScreen';
import {
  EditPrivateEntryScreen,
  NewPrivateEntryScreen,
} from '../main/log/PrivateEntryScreen/PrivateEntryScreen';
import { VoidEntryScreen } from '../main/log/VoidEntryScreen/VoidEntryScreen';
import type { Area, MenuRow } from './area';

export type LogParams = {
  FlightLog: { userId: string } | undefined;
  LogEntry: { id: string };
  AmendEntry: { id: string };
  VoidEntry: { id: string };
  CompleteFlight: { bookingId: string };
  FileFlight: { userId: string } | undefined;
  NewPrivateEntry: undefined;
  EditPrivateEntry: { id: string };
};

const fileFlightRow: Omit<MenuRow, 'group'> = {
  label: 'log.unbooked.title',
  icon: 'airplane-plus',
  tone: 'blue',
  open: navigation => navigation.navigate('FileFlight'),
};

export const logArea: Area<LogParams> = {
  screens: {
    FlightLog: {
      screen: () => FlightLogScreen,
      path: 'log',
      title: 'log.title',
    },
    LogEntry: {
      screen: () => LogEntryScreen,
      path: 'log/:id',
      title: 'log.entry',
    },
    AmendEntry: {
      screen: () => AmendEntryScreen,
      path: 'log/:id/amend',
      title: 'log.amend.title',
      roles: ['pilot', 'instructor', 'staff'],
    },
    VoidEntry: {
      screen: () => VoidEntryScreen,
      path: 'log/:id/void',
      title: 'log.void.title',
      roles: ['instructor', 'staff'],
    },
    CompleteFlight: {
      screen: () => CompleteFlightScreen,
      path: 'bookings/:bookingId/complete',
      title: 'log.complete.title',
      roles: ['pilot', 'instructor', 'staff'],
    },
    FileFlight: {
      screen: () => FileFlightScreen,
      path: 'log/unbooked',
      title: 'log.unbooked.heading',
      roles: ['instructor', 'staff'],
    },
    NewPrivateEntry: {
      screen: () => NewPrivateEntryScreen,
      path: 'log/private',
      title: 'log.private.title',
      roles: ['pilot', 'instructor'],
    },
    EditPrivateEntry: {
      screen: () => EditPrivateEntryScreen,
      path: 'log/:id/edit',
      title: 'log.private.title',
    },
  },
  moreMenu: [
    {
      label: 'log.title',
      icon: 'notebook-outline',
      tone: 'accent',
      group: 'flying',
      roles: ['student', 'pilot', 'instructor'],
      open: navigation => navigation.navigate('FlightLog'),
    },
    { ...fileFlightRow, group: 'flying', roles: ['instructor'] },
  ],
  staffMenu: [{ ...fileFlightRow, group: 'operations' }],
};
