import { preferencesSchema } from '@flight-school/domain/notifications';
import type { ReactElement } from 'react';
import { Banner, Loaded, Section, SwitchRow } from '../../../../components';
import { useRead } from '../../../../hooks/useRead';
import { useWrite } from '../../../../hooks/useWrite';
import { pushChannel } from '../../../../platform/pushChannel';
import { useReminderPermission } from '../../../../services/notifications/deviceReminders';
import {
  changePreferences,
  NOTIFICATION_PATHS,
  readPreferences,
} from '../../../../services/notifications/notificationService';
import { cacheReply, refreshReads } from '../../../../services/queryClient';
import { useT } from '../../../../translation/useT';

const icons = {
  flightReminders: 'airplane-clock',
  documentReminders: 'card-account-details-outline',
  bookingEmails: 'email-outline',
} as const;

async function askAgain(): Promise<void> {
  await pushChannel.askAgain();
  await refreshReads(NOTIFICATION_PATHS);
}

export function NotificationPreferences(): ReactElement {
  const t = useT();
  const refused = useReminderPermission(state => state.refused);
  const change = useWrite(changePreferences, {
    refreshes: NOTIFICATION_PATHS,
    onSuccess: saved => cacheReply(readPreferences(), saved),
  });

  return (
    <Section title={t('notifications.title')}>
      {refused && (
        <Banner
          icon="bell-off-outline"
          message={t('notifications.refused')}
          action={{ label: t('notifications.allow'), onPress: askAgain }}
        />
      )}
      <Loaded query={useRead(readPreferences())}>
        {settings =>
          preferencesSchema
            .keyof()
            .options.filter(
              name => name !== 'bookingEmails' || settings.mailAvailable,
            )
            .map(name => (
              <SwitchRow
                key={name}
                icon={icons[name]}
                tone="neutral"
                label={t(`notifications.preferences.${name}.label`)}
                detail={t(`notifications.preferences.${name}.detail`)}
                value={settings[name]}
                onChange={value => change.fire({ [name]: value })}
              />
            ))
        }
      </Loaded>
    </Section>
  );
}
