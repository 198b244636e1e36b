import { t } from 'i18next';
import { biometrics } from '../../platform/biometrics';
import type { PromptResult } from '../../platform/biometrics/types';
import { usePreferences } from '../../store/preferences';
import { useSession } from '../../store/session';
import { resumeSession } from './session';

export const MAX_FAILED_UNLOCKS = 3;

/** Gives `declined` whenever the password is next, as after the third failure. */
export async function unlock(): Promise<PromptResult> {
  const result = (await biometrics.isAvailable())
    ? await biometrics.prompt({
        message: t('account.unlock.prompt'),
        decline: t('account.unlock.usePassword'),
      })
    : 'declined';
  if (result === 'recognised') {
    await resumeSession();
  }
  if (result !== 'failed') {
    return result;
  }
  const failedUnlocks = useSession.getState().failedUnlocks + 1;
  useSession.setState({ failedUnlocks });
  return failedUnlocks < MAX_FAILED_UNLOCKS ? 'failed' : 'declined';
}

/** Takes effect only once the sensor has recognised its owner. */
export async function enableUnlock(): Promise<void> {
  const result = await biometrics.prompt({
    message: t('account.unlock.confirm'),
    decline: t('common.cancel'),
  });
  usePreferences.setState({
    biometricEnabled: result === 'recognised',
    biometricOffered: true,
  });
}
