/* eslint-env jest */
// The native half of react-native-notify-kit, so that its own checks still run.

const scheduled = new Map();
const settings = { authorizationStatus: 1, ios: {}, android: {} };

const scheduler = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  requestPermission: jest.fn(async () => settings),
  getNotificationSettings: async () => settings,
  getInitialNotification: jest.fn(async () => null),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    scheduled.set(notification.id, { ...notification, trigger });
  }),
  cancelTriggerNotifications: async () => scheduled.clear(),
  cancelAllNotifications: async () => scheduled.clear(),
};
require('react-native').NativeModules.NotifeeApiModule = scheduler;

module.exports = { scheduler, scheduled, settings };
