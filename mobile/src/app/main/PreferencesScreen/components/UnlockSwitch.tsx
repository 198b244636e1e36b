import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../../../components';
import { biometrics } from '../../../../platform/biometrics';
import { enableUnlock } from '../../../../services/account/unlock';
import { usePreferences } from '../../../../store/preferences';
import { useT } from '../../../../translation/useT';

export function UnlockSwitch(): ReactElement {
  const t = useT();
  const enabled = usePreferences(state => state.biometricEnabled);
  // A query asks again when the user comes back from enrolling a finger.
  const { data: available } = useQuery({
    queryKey: ['sensor'],
    queryFn: biometrics.isAvailable,
  });
  return (
    <SwitchRow
      icon="fingerprint"
      tone="teal"
      label={t('account.unlock.setting')}
      detail={available === false ? t('account.unlock.noSensor') : undefined}
      value={enabled}
      disabled={!available && !enabled}
      onChange={on =>
        on
          ? enableUnlock()
          : usePreferences.setState({ biometricEnabled: false })
      }
    />
  );
}
