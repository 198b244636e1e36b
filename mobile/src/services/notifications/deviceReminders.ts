import { createTurns } from '@flight-school/domain/turns';
import { create } from 'zustand';
import { pushChannel } from '../../platform/pushChannel';
import type { LocalReminder } from '../../platform/pushChannel/types';

/** `refused` stays false until there is something to remind of. */
export const useReminderPermission = create(() => ({ refused: false }));

let scheduled: string | undefined;
const takeTurn = createTurns();

/** One at a time, or a rebuild could add reminders after a sign-out has cleared them. */
const inTurn = (job: () => Promise<void>): Promise<void> =>
  takeTurn(job).catch(console.warn);

/** Makes these the only reminders on the device, if it allows any. */
export const replaceReminders = (reminders: LocalReminder[]): Promise<void> =>
  inTurn(async () => {
    const refused = reminders.length > 0 && !(await pushChannel.register());
    useReminderPermission.setState({ refused });
    const wanted = refused ? [] : reminders;
    const signature = JSON.stringify(wanted);
    if (signature === scheduled) {
      return;
    }
    scheduled = undefined;
    await pushChannel.cancelScheduled();
    for (const reminder of wanted) {
      if (reminder.at > Date.now()) {
        await pushChannel.schedule(reminder);
      }
    }
    scheduled = signature;
  });

export const clearReminders = (): Promise<void> =>
  inTurn(() => {
    scheduled = undefined;
    return pushChannel.clear();
  });
