import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { runCommand } from '../support/process';
import { connect } from './support/connect';
import {
  desk,
  installedGuards,
  ODOO_ADMIN_KEY,
  ODOO_API_KEY,
  ODOO_URL,
  setGuard,
  syncUserId,
} from './support/desk';
import { installFirstGuard } from './support/firstGuard';
import { startProxy, type OdooProxy } from './support/proxy';

async function setUp(env: Record<string, string> = {}) {
  const settings = { ODOO_URL, ODOO_API_KEY, ...env };
  const { code, stdout, stderr } = await runCommand(['crm', 'setup'], settings);
  const output = stdout + stderr;
  expect(output).not.toMatch(/[0-9a-f]{40}|Traceback|\n\s+at /);
  return { code, output };
}

const failure = (message: RegExp) => ({
  code: 1,
  output: expect.stringMatching(message),
});

describe.skipIf(!ODOO_URL)('flight-school crm setup', () => {
  let proxy: OdooProxy;

  beforeEach(async () => {
    await setGuard(false);
    proxy = await startProxy();
  });
  afterEach(() => proxy.close());

  it('installs the guard, which a running connector finds, and is safe to repeat', async () => {
    const running = connect();
    expect((await running.identify()).guarded).toBe(false);

    const { code, output } = await setUp({ ODOO_ADMIN_KEY });
    expect(code).toBe(0);
    for (const topic of [
      'Address',
      'Key',
      'Apps',
      'Rights',
      'Stages',
      'Guard',
    ]) {
      expect(output).toMatch(new RegExp(`^ok +${topic}`, 'm'));
    }
    expect(output).toContain('2 "Qualified" = contacted');
    expect((await running.identify()).guarded).toBe(true);

    const guards = await installedGuards();
    expect(guards).toHaveLength(5);
    expect(await setUp()).toEqual({
      code: 0,
      output: expect.stringContaining('Installed already'),
    });
    expect((await setUp({ ODOO_ADMIN_KEY })).code).toBe(0);
    expect(await installedGuards()).toEqual(guards);
  });

  it('renews the guard of an earlier release', async () => {
    await installFirstGuard();
    expect(await setUp()).toEqual(
      failure(/earlier release[^]*Set ODOO_ADMIN_KEY/),
    );
    expect((await setUp({ ODOO_ADMIN_KEY })).code).toBe(0);
    expect((await setUp()).output).toContain('Installed already');
  });

  it.each<[string, Record<string, string>, RegExp]>([
    ['no address', { ODOO_URL: '' }, /Set ODOO_URL/],
    ['a malformed address', { ODOO_URL: 'odoo' }, /ODOO_URL/],
    [
      'a wrong database',
      { ODOO_DATABASE: 'other' },
      /problem +Address .*ODOO_DATABASE/,
    ],
    [
      'a wrong key',
      { ODOO_API_KEY: 'f'.repeat(40) },
      /problem +Key .*wrong or has expired/,
    ],
    ['malformed stages', { ODOO_STAGES: 'new:1' }, /"new:1" is not STATUS=ID/],
    [
      'a stage that Odoo lacks',
      { ODOO_STAGES: 'open=999', ODOO_ADMIN_KEY },
      /problem +Stages .*stage 999/,
    ],
    ["no administrator's key", {}, /Not installed[^]*Set ODOO_ADMIN_KEY/],
    [
      "a wrong administrator's key",
      { ODOO_ADMIN_KEY: 'f'.repeat(40) },
      /refuses the administrator's key/,
    ],
    [
      "an ordinary key as the administrator's",
      { ODOO_ADMIN_KEY: ODOO_API_KEY },
      /not an administrator's/,
    ],
  ])('explains %s and installs nothing', async (_name, env, message) => {
    expect(await setUp(env)).toEqual(failure(message));
    expect(await installedGuards()).toEqual([]);
  });

  it('explains an address where Odoo does not answer', async () => {
    proxy.always(/./, exchange => exchange.hangUp());
    expect(await setUp({ ODOO_URL: proxy.url })).toEqual(
      failure(/problem +Address +Odoo cannot be reached/),
    );
  });

  it('explains an expired key', async () => {
    const expired = await desk.issueKey(await syncUserId(), '2020-01-01');
    expect(await setUp({ ODOO_API_KEY: expired })).toEqual(
      failure(/problem +Key .*expired/),
    );
  });

  it('names each missing right', async () => {
    const groups = [
      'base.group_user',
      'sales_team.group_sale_salesman',
      'project.group_project_manager',
    ];
    const user = await desk.addUser('Seller', {
      group_ids: await Promise.all(groups.map(desk.idOf)),
    });
    const result = await setUp({ ODOO_API_KEY: await desk.issueKey(user.id) });
    expect(result).toEqual(
      failure(
        /lacks "Sales: Administrator"[^]*Accounting[^]*Equipment Manager/,
      ),
    );
    expect(result.output).not.toContain('Project: Administrator');
  });

  it('names a missing app', async () => {
    proxy.always(/^maintenance\./, exchange => {
      exchange.call = 'uninstalled.model/has_access';
    });
    expect(await setUp({ ODOO_URL: proxy.url })).toEqual(
      failure(/problem +Apps +Odoo lacks the Maintenance app/),
    );
  });

  it("warns against syncing with an administrator's key", async () => {
    const { output } = await setUp({ ODOO_API_KEY: ODOO_ADMIN_KEY });
    expect(output).toMatch(/warning +Key +It is an administrator's/);
  });
});
