import { describe, expect, it } from 'vitest';
import { aLead } from '../crm/rig';
import { connect } from './support/connect';
import { desk, ODOO_URL, unique } from './support/desk';
import { openWithOdoo } from './support/openWithOdoo';
import { GUARD, loseReply, UPDATE, type Exchange } from './support/proxy';

const CREATE = /^crm\.lead\/load|^ir\.actions\.server\/run/;

const leadsWith = (contact: string) =>
  desk.find('crm.lead', [['phone', '=', contact]], 'name');

async function badGateway(exchange: Exchange) {
  await exchange.forward();
  exchange.reply(502, 'Bad gateway');
}

describe.skipIf(!ODOO_URL).each([true, false])(
  'lost replies from Odoo (guard: %s)',
  guarded => {
    it.each([
      ['is lost', loseReply],
      ['is a 502', badGateway],
    ])('2: adopts a create whose reply %s', async (_name, rule) => {
      const { proxy, phone, later } = await openWithOdoo({ guarded });
      const contact = unique('600');
      proxy.next(CREATE, rule);
      const id = await phone.app.create('lead', aLead({ contact }));
      await phone.sync();
      expect(phone.record('lead', id)).toMatchObject({
        syncState: 'error',
        crmId: null,
      });

      await later();
      const made = await leadsWith(contact);
      expect(made).toHaveLength(1);
      expect(phone.record('lead', id)).toMatchObject({
        syncState: 'synced',
        crmId: `${made[0].id}`,
      });
    });

    it.each(['retry', 'poll'])(
      '4: keeps an edit made in Odoo to such a create, when our %s comes first',
      async first => {
        const { rig, proxy, phone, later } = await openWithOdoo({ guarded });
        const contact = unique('600');
        proxy.next(CREATE, loseReply);
        const id = await phone.app.create('lead', aLead({ contact }));
        await phone.sync();
        const [made] = await leadsWith(contact);
        await desk.edit('crm.lead', made.id, { name: 'Theirs' });

        rig.restartServer(connect({ url: proxy.url }));
        if (first === 'poll') {
          await rig.poll();
        }
        await later();
        expect(await leadsWith(contact)).toEqual([
          { id: made.id, name: 'Theirs' },
        ]);
        expect(
          phone.all('lead').filter(lead => lead.contact === contact),
        ).toMatchObject([{ id, name: 'Theirs', syncState: 'synced' }]);
      },
    );

    it('5: takes an update whose reply is lost for synced, with no notice', async () => {
      const { proxy, phone, id, rename, later, nameInOdoo } =
        await openWithOdoo({ guarded });
      proxy.next(UPDATE, loseReply);
      await rename('Ours');
      expect(phone.record('lead', id).syncState).toBe('error');
      await later();
      expect(phone.record('lead', id)).toMatchObject({
        name: 'Ours',
        syncState: 'synced',
      });
      expect(phone.app.notices).toEqual([]);
      expect(await nameInOdoo()).toBe('Ours');
    });
  },
);

describe.skipIf(!ODOO_URL).each(['retry', 'restart and poll'])(
  'a lost reply, then a change in Odoo, then our %s',
  step => {
    async function resume({ rig, proxy, later }) {
      if (step !== 'retry') {
        rig.restartServer(connect({ url: proxy.url }));
        await rig.poll();
      }
      await later();
    }

    it.each(['put back', 'replaced'])(
      '5: leaves an update that was %s',
      async fate => {
        const scene = await openWithOdoo();
        const { proxy, phone, id, crmId, rename, nameInOdoo } = scene;
        const name = fate === 'put back' ? scene.name : 'Theirs';
        proxy.next(GUARD, loseReply);
        await rename('Ours');
        await desk.edit('crm.lead', crmId, { name });

        await resume(scene);
        expect(await nameInOdoo()).toBe(name);
        expect(phone.record('lead', id)).toMatchObject({
          name,
          syncState: 'synced',
        });
        expect(phone.app.notices).toEqual([]);
      },
    );

    it('20: tells of a create that was deleted, and does not make it again', async () => {
      const scene = await openWithOdoo();
      const { proxy, phone } = scene;
      const contact = unique('600');
      proxy.next(CREATE, loseReply);
      const id = await phone.app.create('lead', aLead({ contact }));
      await phone.sync();
      await desk.delete('crm.lead', (await leadsWith(contact))[0].id);

      await resume(scene);
      expect(await leadsWith(contact)).toEqual([]);
      expect(phone.record('lead', id)).toBeUndefined();
      expect(phone.app.notices).toMatchObject([
        { mine: { contact }, theirs: null },
      ]);
    });
  },
);
