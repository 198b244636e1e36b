import { t } from 'i18next';
import { useEffect } from 'react';
import { biometrics } from '../../platform/biometrics';
import { enableUnlock } from '../../services/account/unlock';
import { askToConfirm } from '../../store/confirmation';
import { usePreferences } from '../../store/preferences';
import { useSession } from '../../store/session';
import { useAppNavigation } from '../navigation/params';

async function offerUnlock(): Promise<void> {
  if (
    usePreferences.getState().biometricOffered ||
    !(await biometrics.isAvailable())
  ) {
    return;
  }
  usePreferences.setState({ biometricOffered: true });
  const agreed = await askToConfirm({
    icon: 'fingerprint',
    title: t('account.unlock.offerTitle'),
    message: t('account.unlock.offerMessage'),
    confirmLabel: t('account.unlock.turnOn'),
    cancelLabel: t('account.unlock.notNow'),
  });
  if (agreed) {
    await enableUnlock();
  }
}

/** Follows a code with a new password, and a device's first sign-in with the fingerprint offer. */
export function AfterSignIn(): null {
  const navigation = useAppNavigation();
  useEffect(() => {
    const { signedInWith } = useSession.getState();
    if (signedInWith) {
      offerUnlock();
    }
    if (signedInWith === 'code') {
      // The navigator takes on the members' screens in this same commit.
      const timer = setTimeout(() => navigation.navigate('Password'));
      return () => clearTimeout(timer);
    }
  }, [navigation]);
  return null;
}
