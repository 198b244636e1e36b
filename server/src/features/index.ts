import type { Feature } from '../http/api';
import { authRoutes } from './auth/routes';
import { availabilityRoutes } from './availability/routes';
import { bookingRoutes } from './booking/routes';
import { challengesRoutes } from './challenges/routes';
import { crmRoutes } from './crm/routes';
import { deletionRoutes } from './deletion/routes';
import { documentsRoutes } from './documents/routes';
import { fleetRoutes } from './fleet/routes';
import { flightLogRoutes } from './flightLog/routes';
import { introRoutes } from './intro/routes';
import { newsRoutes } from './news/routes';
import { notificationsRoutes } from './notifications/routes';
import { peopleRoutes } from './people/routes';
import { schoolRoutes } from './school/routes';
import { theoryRoutes } from './theory/routes';
import { trainingRoutes } from './training/routes';
import { walletRoutes } from './wallet/routes';
import { weatherRoutes } from './weather/routes';
import { blockRoutes } from './booking/blockRoutes';
import { calendarRoutes } from './booking/calendarRoutes';
import { mailSender } from './mail/sender';

export const FEATURES: Feature[] = [
  authRoutes,
  schoolRoutes,
  peopleRoutes,
  fleetRoutes,
  calendarRoutes,
  bookingRoutes,
  blockRoutes,
  walletRoutes,
  flightLogRoutes,
  crmRoutes,
  introRoutes,
  trainingRoutes,
  availabilityRoutes,
  documentsRoutes,
  notificationsRoutes,
  weatherRoutes,
  theoryRoutes,
  challengesRoutes,
  newsRoutes,
  deletionRoutes,
  mailSender,
];
