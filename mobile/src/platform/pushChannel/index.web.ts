import { listen, relay } from './listeners';
import type { LocalReminder, PushChannel } from './types';

/** A timer any longer would fire at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers: ReturnType<typeof setTimeout>[] = [];
const shown: Notification[] = [];

function show({ id, title, body }: LocalReminder): void {
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    relay({ pressed: true });
  };
  shown.push(notification);
  relay({ pressed: false });
}

// A browser reminds only while the page is open, and asks only after a click.
export const pushChannel: PushChannel = {
  register: async () => window.Notification?.permission === 'granted',

  async askAgain() {
    await window.Notification?.requestPermission();
  },

  onMessage: listen,

  async schedule(reminder) {
    const waitMs = reminder.at - Date.now();
    if (waitMs <= LONGEST_TIMER_MS) {
      timers.push(setTimeout(() => show(reminder), waitMs));
    }
  },

  async cancelScheduled() {
    timers.splice(0).forEach(timer => clearTimeout(timer));
  },

  async clear() {
    shown.splice(0).forEach(notification => notification.close());
    await pushChannel.cancelScheduled();
  },
};
