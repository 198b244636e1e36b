import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button, Card } from '../../../../components';
import {
  MAX_FAILED_UNLOCKS,
  unlock,
} from '../../../../services/account/unlock';
import { useSession } from '../../../../store/session';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

/** Prompts as the app opens, and leads to the password when that fails. */
export function UnlockCard(): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const failures = useSession(state => state.failedUnlocks);
  const [prompting, setPrompting] = useState(false);

  async function attempt(): Promise<void> {
    setPrompting(true);
    const result = await unlock();
    setPrompting(false);
    if (result === 'declined') {
      navigation.navigate('SignIn');
    }
  }
  const attemptAtLaunch = useEffectEvent(attempt);
  useEffect(() => {
    attemptAtLaunch();
  }, []);

  if (failures >= MAX_FAILED_UNLOCKS) {
    return null;
  }
  return (
    <Card
      icon="fingerprint"
      title={t('account.unlock.locked')}
      detail={
        failures > 0
          ? t('account.unlock.triesLeft', {
              count: MAX_FAILED_UNLOCKS - failures,
            })
          : undefined
      }
    >
      <Button
        label={t('account.unlock.action')}
        busy={prompting}
        onPress={attempt}
      />
    </Card>
  );
}
