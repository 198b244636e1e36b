import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from 'react-native-notify-kit';
import { listen, relay } from './listeners';
import type { PushChannel } from './types';

const CHANNEL_ID = 'reminders';

let hasAsked = false;
let hasReadLaunch = false;

async function handle({ type }: Event): Promise<void> {
  if (type === EventType.PRESS || type === EventType.DELIVERED) {
    relay({ pressed: type === EventType.PRESS });
  }
}

notifee.onBackgroundEvent(handle);

export const pushChannel: PushChannel = {
  async register() {
    // Android would put the question again straight after a first refusal.
    const settings = hasAsked
      ? notifee.getNotificationSettings()
      : notifee.requestPermission();
    hasAsked = true;
    const { authorizationStatus } = await settings;
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: t('notifications.channel'),
    });
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  askAgain: () => Linking.openSettings(),

  onMessage(callback) {
    const stops = [listen(callback), notifee.onForegroundEvent(handle)];
    // iOS reports the tap that launched the app as an ordinary event. Android
    // must be asked, and would give the same tap again after the next sign-in.
    if (Platform.OS === 'android' && !hasReadLaunch) {
      hasReadLaunch = true;
      notifee
        .getInitialNotification()
        .then(launcher => launcher && relay({ pressed: true }), console.warn);
    }
    return () => stops.forEach(stop => stop());
  },

  async schedule({ at, ...notification }) {
    await notifee.createTriggerNotification(
      {
        ...notification,
        android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification' },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        // The default is an exact alarm, which needs a permission of its own.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancelScheduled: () => notifee.cancelTriggerNotifications(),
  clear: () => notifee.cancelAllNotifications(),
};
