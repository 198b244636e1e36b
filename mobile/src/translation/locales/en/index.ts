import account from './account.json';
import admin from './admin.json';
import availability from './availability.json';
import booking from './booking.json';
import challenges from './challenges.json';
import common from './common.json';
import crm from './crm.json';
import dashboard from './dashboard.json';
import deletion from './deletion.json';
import documents from './documents.json';
import intro from './intro.json';
import log from './log.json';
import news from './news.json';
import notifications from './notifications.json';
import theory from './theory.json';
import training from './training.json';
import wallet from './wallet.json';

export const en = {
  common,
  booking,
  wallet,
  log,
  training,
  availability,
  crm,
  intro,
  dashboard,
  documents,
  notifications,
  theory,
  challenges,
  news,
  deletion,
  account,
  admin,
};
