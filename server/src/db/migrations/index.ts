import school from './001-school';
import auth from './002-auth';
import training from './003-training';
import booking from './004-booking';
import log from './005-log';
import wallet from './006-wallet';
import notifications from './007-notifications';
import crm from './008-crm';
import intro from './009-intro';
import documents from './011-documents';
import availability from './012-availability';
import theory from './013-theory';
import challenges from './014-challenges';
import news from './015-news';
import deletion from './016-deletion';
import guestMail from './020-guest-mail';
import crmKeys from './021-crm-keys';
import leavers from './022-leavers';
import occupancyByStep from './023-occupancy-by-step';
import crmSecondContact from './029-crm-second-contact';
import type { Migration } from './migration';

/** In order. A released migration never changes; add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-school': school,
  '002-auth': auth,
  '003-training': training,
  '004-booking': booking,
  '005-log': log,
  '006-wallet': wallet,
  '007-notifications': notifications,
  '008-crm': crm,
  '009-intro': intro,
  '011-documents': documents,
  '012-availability': availability,
  '013-theory': theory,
  '014-challenges': challenges,
  '015-news': news,
  '016-deletion': deletion,
  '020-guest-mail': guestMail,
  '021-crm-keys': crmKeys,
  '022-leavers': leavers,
  '023-occupancy-by-step': occupancyByStep,
  '029-crm-second-contact': crmSecondContact,
};
