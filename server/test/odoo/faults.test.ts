import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  CrmFault,
  CrmRefusal,
  type CrmConnector,
} from '../../src/features/crm/connector';
import { listAll } from '../crm/contract/listAll';
import { aLead } from '../crm/rig';
import { connect, created } from './support/connect';
import { desk, ODOO_API_KEY, ODOO_URL, setGuard, unique } from './support/desk';
import { startProxy, type Exchange, type OdooProxy } from './support/proxy';
import { beginSlowEdit } from './support/slowEdit';

describe.skipIf(!ODOO_URL)('the Odoo connector in trouble', () => {
  let proxy: OdooProxy;
  let crm: CrmConnector;

  beforeEach(async () => {
    proxy = await startProxy();
    crm = connect({ url: proxy.url });
  });
  afterEach(() => proxy.close());

  /** The error, once it is shown that a full log of it gives nothing away. */
  async function failureOf(work: Promise<unknown>) {
    const error = await work.then(
      () => null,
      reason => reason,
    );
    const logged = inspect(error, { depth: null, showHidden: true });
    for (const secret of [ODOO_API_KEY, proxy.url, 'Traceback', '.py']) {
      expect(logged).not.toContain(secret);
    }
    return error;
  }

  it.each<[string, (exchange: Exchange) => unknown, RegExp]>([
    [
      'a dropped connection',
      exchange => exchange.hangUp(),
      /cannot be reached/,
    ],
    [
      'a 502 page',
      exchange => exchange.reply(502, '<h1>Bad gateway'),
      /HTTP 502/,
    ],
    [
      'a 403 page from a proxy',
      exchange => exchange.reply(403, 'No'),
      /HTTP 403/,
    ],
    [
      'a web page in place of JSON',
      exchange => exchange.reply(200, '<html>'),
      /not one that Odoo/,
    ],
    [
      'a redirect',
      exchange => exchange.reply(307, '', { location: '/json/2/moved' }),
      /redirects/,
    ],
  ])('takes %s for a passing fault', async (_name, rule, message) => {
    proxy.always(/./, rule);
    const error = await failureOf(crm.identify());
    expect(error).toBeInstanceOf(CrmFault);
    expect(error).toMatchObject({
      code: 'unavailable',
      message: expect.stringMatching(message),
    });
    expect(proxy.calls).not.toContain('moved');
  });

  it('stops waiting for an answer that does not come', async () => {
    proxy.always(/./, () => new Promise(() => {}));
    const error = await failureOf(
      connect({ url: proxy.url, timeoutMs: 50 }).identify(),
    );
    expect(error.message).toMatch(/in time/);
  });

  it('does not quote a key that cannot be sent', async () => {
    const apiKey = `${ODOO_API_KEY}\nx`;
    expect(
      await failureOf(connect({ url: proxy.url, apiKey }).identify()),
    ).toBeInstanceOf(CrmFault);
  });

  it.each([true, false])(
    'takes a bad value for a refusal (guard: %s)',
    async guarded => {
      await setGuard(guarded);
      const id = await created(crm, 'lead', aLead());
      for (const write of [
        () => crm.update('lead', id, { name: 'Jan' }, { name: 'a\0b' }),
        () => created(crm, 'lead', aLead({ name: 'a\0b' })),
        () => created(crm, 'client', { name: '', contact: '' }),
      ]) {
        const error = await failureOf(write());
        expect(error).toBeInstanceOf(CrmRefusal);
        expect(error.code).toBe('rejected');
      }
    },
  );

  it.each([true, false])(
    'takes a hidden record for forbidden, not deleted (guard: %s)',
    async guarded => {
      await setGuard(guarded);
      const id = `${await desk.add('project.task', { name: 'Private to its author' })}`;
      const error = await failureOf(
        crm.update('task', id, { title: 'Paint' }, { title: 'Ours' }),
      );
      expect(error).toMatchObject({ code: 'forbidden' });
    },
  );

  it('polls a change that commits after a later one was seen', async () => {
    const [late, prompt] = [
      await created(crm, 'lead', aLead()),
      await created(crm, 'lead', aLead()),
    ];
    const edit = await beginSlowEdit('crm.lead', late, { name: 'Late' });
    await desk.script(
      `env.cr.execute("UPDATE crm_lead SET write_date = write_date + interval '1 minute' WHERE id = ${prompt}")`,
    );
    const before = await listAll(crm, 'lead');
    expect(before.rows.get(late)).toMatchObject({ values: { name: 'Jan' } });
    await edit.commit();
    const { rows } = await listAll(crm, 'lead', before.cursor);
    expect(rows.get(late)).toMatchObject({ values: { name: 'Late' } });
  });

  it('18: polls every row when one stamp spans several pages', async () => {
    const ids = [];
    while (ids.length < 7) {
      ids.push(await created(crm, 'lead', aLead()));
    }
    const { cursor } = await listAll(crm, 'lead');
    await desk.script(
      `env.cr.execute("UPDATE crm_lead SET name = 'Bulk', write_date = date_trunc('second', now() at time zone 'UTC') + interval '1 second' WHERE id IN (${ids})")`,
    );
    const inPairs = connect({}, { rows: 2, changes: 2, ids: 2 });
    const { rows } = await listAll(inPairs, 'lead', cursor);
    expect(ids.map(id => rows.get(id)?.values.name)).toEqual(
      ids.map(() => 'Bulk'),
    );
  });

  it.each(['2001', '2099'])(
    'misses no change when replies are dated %s',
    async year => {
      const id = await created(crm, 'project', {
        name: 'Hangar',
        status: 'planned',
      });
      // A change in the very second of the last one is what such a clock would leave to the full comparison.
      await desk.script(
        `env.cr.execute("UPDATE project_project SET write_date = write_date - interval '1 minute'")`,
      );
      proxy.always(/./, async exchange => {
        await exchange.forward();
        exchange.date = `Mon, 01 Jan ${year} 00:00:00 GMT`;
      });
      const { cursor } = await listAll(crm, 'project');
      await desk.edit('project.project', id, { name: 'Theirs' });
      const { rows } = await listAll(crm, 'project', cursor);
      expect(rows.get(id)).toMatchObject({ values: { name: 'Theirs' } });
    },
  );

  it('polls in one call when nothing changed', async () => {
    await created(crm, 'lead', aLead({ name: unique('Recent') }));
    const first = await listAll(crm, 'lead');
    const { cursor } = await listAll(crm, 'lead', first.cursor);
    proxy.calls.length = 0;
    await listAll(crm, 'lead', cursor);
    expect(proxy.calls).toEqual(['crm.lead/web_search_read']);
  });

  it('lists projects and tasks in calls that do not grow with their number', async () => {
    for (const name of ['One', 'Two', 'Three']) {
      const project = await desk.add('project.project', { name });
      await desk.add('project.task', { name, project_id: project });
    }
    await listAll(crm, 'project');
    await listAll(crm, 'task');
    const lookups = proxy.calls.filter(
      call => call === 'project.project/get_external_id',
    );
    // One for the page, and one for the catch-all, which no page has.
    expect(lookups.length).toBeLessThanOrEqual(2);
  });

  it('never creates while it cannot tell whether it already has', async () => {
    await setGuard(false);
    proxy.next(/check_object_reference/, exchange =>
      exchange.reply(500, 'Oops'),
    );
    await expect(crm.create('lead', randomUUID(), aLead())).rejects.toThrow(
      CrmFault,
    );
    expect(proxy.calls).not.toContain('crm.lead/load');
  });
});
