import { MINUTE_MS } from '@flight-school/domain/time';
import { useEffect, useEffectEvent } from 'react';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useUser';
import { useWrite } from '../../hooks/useWrite';
import {
  changeProfile,
  readProfile,
} from '../../services/account/accountService';
import { rememberUser } from '../../services/account/session';
import { refreshReads } from '../../services/queryClient';
import { useOnline } from '../../store/connection';
import { useLanguage } from '../../translation/useT';

/** Follows changes to the member's role, and tells the server which language to mail in. */
export function ProfileSync(): null {
  const user = useUser();
  const language = useLanguage();
  const online = useOnline();
  const { data: profile } = useRead(readProfile(), {
    persist: false,
    refetchInterval: MINUTE_MS,
  });
  // Everything is read again, since replies word a deleted member's name.
  const save = useWrite(changeProfile);

  const adoptProfile = useEffectEvent(() => {
    if (profile) {
      rememberUser(profile).catch(console.warn);
      if (profile.role !== user.role) {
        refreshReads();
      }
    }
  });
  useEffect(() => adoptProfile(), [profile]);

  const saveLanguage = useEffectEvent(() => {
    if (online && language !== user.locale) {
      // A failure is tried again at the next start or reconnection.
      save.run({ locale: language }).catch(() => {});
    }
  });
  useEffect(() => saveLanguage(), [language, online]);

  return null;
}
