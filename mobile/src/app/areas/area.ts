import type { Role } from '@flight-school/domain/people';
import type { ComponentType } from 'react';
import type { IconName } from '../../components';
import type { Cleanup } from '../../services/account/session';
import type { Tone } from '../../styles/palette';
import type { TextKey } from '../../translation/useT';
import type {
  AppNavigation,
  RootParams,
  ScreenProps,
  TabParams,
} from '../navigation/params';

/** A function, so that a phone loads the component's code only when it is shown. */
export type Lazy<Props = object> = () => ComponentType<Props>;

export interface ScreenSpec<Props> {
  screen: Lazy<Props>;
  /** The link, such as `bookings/:id`. Other params go in the query, as strings. */
  path: string;
  title: TextKey;
  /** Every member by default; `guest` is before sign-in only. */
  roles?: readonly Role[] | 'guest';
}

export interface MenuRow {
  label: TextKey;
  icon: IconName;
  tone: Tone;
  /** The heading that the row goes under. */
  group:
    | 'flying'
    | 'learning'
    | 'community'
    | 'account'
    | 'operations'
    | 'crm'
    | 'school';
  open(navigation: AppNavigation): void;
  roles?: readonly Role[];
  /** A hook that gives the number on the row's badge. */
  useCount?(): number | undefined;
}

/** All that one part of the product adds to the app. */
export interface Area<Params = object> {
  screens?: {
    [Name in keyof Params & keyof RootParams]: ScreenSpec<ScreenProps<Name>>;
  };
  tabs?: { [Name in keyof TabParams]?: Lazy };
  moreMenu?: readonly MenuRow[];
  staffMenu?: readonly MenuRow[];
  /** Shown above the Staff tab's menu. */
  staffNotice?: Lazy;
  /** Shown on the settings screen. */
  settingsSection?: Lazy;
  headerAction?: Lazy;
  /** Mounted while a member is signed in, for work in the background. */
  whileSignedIn?: Lazy;
  /** How many of the member's changes have not reached the server. */
  countUnsent?(userId: string): number | Promise<number>;
  /** Erases the member's files and reminders from the device. Queues and drafts stay. */
  onSignOut?: Cleanup;
}
