// The app's queue, our server and a real Odoo, with a proxy between the last two that makes calls go wrong.
import { HOUR_MS } from '@flight-school/domain/time';
import { expect, onTestFinished } from 'vitest';
import { openRig } from '../../crm/rig';
import { openSchool } from '../../support/engines';
import { connect } from './connect';
import { desk, setGuard, unique } from './desk';
import { startProxy } from './proxy';

/** A synced phone that has one lead, which was made in Odoo. */
export async function openWithOdoo({ guarded = true } = {}) {
  await setGuard(guarded);
  const proxy = await startProxy();
  onTestFinished(() => proxy.close());
  const name = unique('Jan');
  const crmId = `${await desk.add('crm.lead', { name, type: 'opportunity' })}`;
  const rig = await openRig(openSchool, { crm: connect({ url: proxy.url }) });
  expect(await rig.poll('everything')).toBeNull();
  const phone = await rig.addPhone();
  const { id } = phone.all('lead').find(lead => lead.crmId === crmId);
  proxy.calls.length = 0;
  return {
    rig,
    proxy,
    phone,
    id,
    crmId,
    name,
    nameInOdoo: async () => (await desk.read('crm.lead', crmId, 'name')).name,
    count: (pattern: RegExp) =>
      proxy.calls.filter(call => pattern.test(call)).length,
    async rename(to: string) {
      await phone.edit('lead', id, { name: to });
      await phone.sync();
    },
    /** Lets the server's own retry fall due, then tells the phone. */
    async later() {
      await rig.wait(HOUR_MS);
      await phone.sync();
    },
  };
}
