import { CommonActions } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { biometrics } from '../../platform/biometrics';
import { enableUnlock } from '../../services/account/unlock';
import { askToConfirm } from '../../store/confirmation';
import { takePlace } from '../../store/interrupted';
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

/**
 * Opens what waited for the sign-in. Follows a code with a new password, and a
 * device's first sign-in with the fingerprint offer.
 */
export function AfterSignIn(): null {
  const navigation = useAppNavigation();
  useEffect(() => {
    const { signedInWith, user } = useSession.getState();
    if (signedInWith) {
      offerUnlock();
    }
    // The navigator may take on the members' screens in this same commit.
    const timer = setTimeout(() => {
      const place = takePlace(user?.id);
      if (place) {
        navigation.dispatch(CommonActions.reset(place));
      }
      if (signedInWith === 'code') {
        navigation.navigate('Password');
      }
    });
    return () => clearTimeout(timer);
  }, [navigation]);
  return null;
}
