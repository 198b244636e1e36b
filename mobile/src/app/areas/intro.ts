import { IntroFlightScreen } from '../auth/IntroFlightScreen/IntroFlightScreen';
import { IntroLookUpScreen } from '../auth/IntroLookUpScreen/IntroLookUpScreen';
import { IntroDetailScreen } from '../main/staff/IntroDetailScreen/IntroDetailScreen';
import {
  IntroListScreen,
  useWaitingIntroCount,
} from '../main/staff/IntroListScreen/IntroListScreen';
import { IntroPlanScreen } from '../main/staff/IntroPlanScreen/IntroPlanScreen';
import type { Area } from './area';

export type IntroParams = {
  IntroFlight: undefined;
  IntroLookUp: undefined;
  IntroList: undefined;
  IntroDetail: { id: string };
  IntroPlan: { id: string };
};

export const introArea: Area<IntroParams> = {
  screens: {
    IntroFlight: {
      screen: () => IntroFlightScreen,
      path: 'intro',
      title: 'intro.title',
      roles: 'guest',
    },
    IntroLookUp: {
      screen: () => IntroLookUpScreen,
      path: 'intro/find',
      title: 'intro.find',
      roles: 'guest',
    },
    IntroList: {
      screen: () => IntroListScreen,
      path: 'staff/intro-flights',
      title: 'intro.staff.title',
      roles: ['staff'],
    },
    IntroDetail: {
      screen: () => IntroDetailScreen,
      path: 'staff/intro-flights/:id',
      title: 'intro.title',
      roles: ['staff'],
    },
    IntroPlan: {
      screen: () => IntroPlanScreen,
      path: 'staff/intro-flights/:id/plan',
      title: 'intro.title',
      roles: ['staff'],
    },
  },
  staffMenu: [
    {
      label: 'intro.staff.title',
      icon: 'airplane-takeoff',
      tone: 'accent',
      group: 'operations',
      open: navigation => navigation.navigate('IntroList'),
      useCount: useWaitingIntroCount,
    },
  ],
};
