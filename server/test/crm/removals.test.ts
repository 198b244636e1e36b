import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { aLead, creating, openWithLead } from './rig';

onBothEngines('records that vanish', open => {
  test.each([
    ['deleted', 'delete', false],
    ['deleted, and swept first', 'delete', true],
    ['archived', 'archive', false],
    ['archived, and polled first', 'archive', true],
  ])('20: %s, with an edit pending', async (_title, removal, isPolled) => {
    const { rig, crm, phone, id, crmId, writes } = await openWithLead(open);
    await phone.edit('lead', id, { source: 'Fair' });
    await phone.edit('lead', id, { status: 'won' });
    crm[removal](crmId);
    if (isPolled) {
      await rig.poll(removal === 'delete' ? 'ids' : 'changes');
      expect(await rig.records('lead')).toEqual([]);
    }
    await phone.sync();

    expect(phone.all('lead')).toEqual([]);
    const [notice] = phone.app.notices;
    expect(notice).toMatchObject({
      title: 'Jan',
      mine: { source: 'Fair', status: 'won' },
      theirs: null,
    });
    await expect(phone.app.applyMineAgain(notice)).rejects.toThrow('never');
    expect(await rig.send(creating('lead', aLead(), id))).toMatchObject([
      { status: 'conflict', record: null },
    ]);
    await rig.poll('everything');
    await rig.wait();
    expect(writes).toEqual([]);
  });

  test('20: a record brought back in the CRM keeps its id', async () => {
    const { rig, crm, id, crmId } = await openWithLead(open);
    crm.archive(crmId);
    await rig.poll();
    crm.archive(crmId, false);
    await rig.poll();
    expect(await rig.records('lead')).toMatchObject([{ id }]);
  });
});
