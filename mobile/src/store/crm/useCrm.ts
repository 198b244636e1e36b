import { toIso } from '@flight-school/domain/time';
import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import { memberKey, storage } from '../../platform/storage';
import { httpTransport } from '../../services/crm/crmHttp';
import { serverNow } from '../connection';
import { createCrmStore } from './createCrmStore';
import type { CrmState } from './crmState';

export const crmStore = createCrmStore({
  storage,
  homeOf: accountId => memberKey(accountId, 'crm'),
  transport: httpTransport,
  newId: () => uuid(),
  now: () => toIso(serverNow()),
});

export const useCrm = <Slice>(selector: (state: CrmState) => Slice): Slice =>
  useStore(crmStore, selector);
