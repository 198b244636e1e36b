import { accountArea, type AccountParams } from './account';
import { adminArea, type AdminParams } from './admin';
import type { Area } from './area';
import { availabilityArea, type AvailabilityParams } from './availability';
import { bookingArea, type BookingParams } from './booking';
import { challengesArea, type ChallengesParams } from './challenges';
import { crmArea, type CrmParams } from './crm';
import { dashboardArea, type DashboardParams } from './dashboard';
import { deletionArea, type DeletionParams } from './deletion';
import { documentsArea, type DocumentsParams } from './documents';
import { introArea, type IntroParams } from './intro';
import { logArea, type LogParams } from './log';
import { newsArea, type NewsParams } from './news';
import { notificationsArea, type NotificationsParams } from './notifications';
import { theoryArea, type TheoryParams } from './theory';
import { trainingArea, type TrainingParams } from './training';
import { walletArea, type WalletParams } from './wallet';

export type AreaParams = DashboardParams &
  BookingParams &
  WalletParams &
  LogParams &
  TrainingParams &
  AvailabilityParams &
  DocumentsParams &
  TheoryParams &
  ChallengesParams &
  NewsParams &
  NotificationsParams &
  IntroParams &
  CrmParams &
  AdminParams &
  AccountParams &
  DeletionParams;

/** In the order that their menu rows and settings appear. */
export const areas: readonly Area[] = [
  dashboardArea,
  bookingArea,
  walletArea,
  logArea,
  trainingArea,
  availabilityArea,
  documentsArea,
  theoryArea,
  challengesArea,
  newsArea,
  notificationsArea,
  introArea,
  crmArea,
  adminArea,
  accountArea,
  deletionArea,
];
