const HOUR_MS = 3_600_000;
const DENIED = 0;
const PROVISIONAL = 2;

const reminder = (id, hours) => ({
  id,
  at: Date.now() + hours * HOUR_MS,
  title: `Title ${id}`,
  body: 'Body',
});

describe.each(['ios', 'android'])('on %s', os => {
  let native, library, channel, device, emit;

  beforeEach(() => {
    jest.resetModules();
    const { Platform, DeviceEventEmitter } = require('react-native');
    Platform.OS = os;
    native = require('./support/nativeScheduler');
    require('../i18n');
    library = require('react-native-notify-kit');
    channel = require('../src/platform/pushChannel').pushChannel;
    device = require('../src/services/notifications/deviceReminders');
    emit = type =>
      DeviceEventEmitter.emit('app.notifee.notification-event', {
        type,
        detail: {},
      });
  });
  const ids = () => [...native.scheduled.keys()];

  test('a rebuild replaces what was scheduled, and skips what is past', async () => {
    const next = reminder('next', 2);
    device.replaceReminders([reminder('old', 1)]);
    await device.replaceReminders([reminder('past', -1), next]);
    expect(ids()).toEqual(['next']);
    expect(native.scheduled.get('next')).toMatchObject({
      title: next.title,
      trigger: {
        timestamp: next.at,
        alarmManager: { type: library.AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
      ...(os === 'android' && {
        android: {
          channelId: native.scheduler.createChannel.mock.calls[0][0].id,
        },
      }),
    });
  });

  test('asks once, when first needed, and notices a later change of mind', async () => {
    const reminders = [reminder('a', 1)];
    await device.replaceReminders([]);
    expect(native.scheduler.requestPermission).not.toHaveBeenCalled();

    native.settings.authorizationStatus = DENIED;
    await device.replaceReminders(reminders);
    expect([ids(), device.useReminderPermission.getState().refused]).toEqual([
      [],
      true,
    ]);

    native.settings.authorizationStatus = PROVISIONAL;
    await device.replaceReminders(reminders);
    expect([ids(), device.useReminderPermission.getState().refused]).toEqual([
      ['a'],
      false,
    ]);
    expect(native.scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a failed rebuild is tried again, and a finished one is not', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const reminders = [reminder('a', 1)];
    native.scheduler.createTriggerNotification.mockRejectedValueOnce(
      new Error('Too many alarms'),
    );
    for (let sync = 0; sync < 3; sync++) {
      await device.replaceReminders(reminders);
    }
    expect(ids()).toEqual(['a']);
    expect(native.scheduler.createTriggerNotification).toHaveBeenCalledTimes(2);
    expect(warn).toHaveBeenCalled();
  });

  test('a sign-out during a rebuild leaves nothing', async () => {
    device.replaceReminders([reminder('a', 1), reminder('b', 2)]);
    await device.clearReminders();
    expect(native.scheduler.createTriggerNotification).toHaveBeenCalledTimes(2);
    expect(ids()).toEqual([]);
  });

  test('reports arrivals and taps until stopped', () => {
    const heard = jest.fn();
    const { DELIVERED, DISMISSED, PRESS } = library.EventType;
    const stop = channel.onMessage(heard);
    [DELIVERED, DISMISSED, PRESS].forEach(emit);
    stop();
    emit(PRESS);
    expect(heard.mock.calls.flat()).toEqual([
      { pressed: false },
      { pressed: true },
    ]);
  });

  test('only Android is asked for the tap that launched the app, and once', async () => {
    const heard = jest.fn();
    native.scheduler.getInitialNotification.mockResolvedValue({
      notification: {},
    });
    for (let signIn = 0; signIn < 2; signIn++) {
      const stop = channel.onMessage(heard);
      await new Promise(setImmediate);
      stop();
    }
    expect(heard).toHaveBeenCalledTimes(os === 'android' ? 1 : 0);
  });
});
