import { randomUUID } from 'node:crypto';
import { CrmFault } from '../../src/features/crm/connector';
import { createCrmSync } from '../../src/features/crm/crmSync';
import { StandInCrm } from '../../src/features/crm/standIn/standInCrm';
import { startPhone } from './phone';

/**
 * The real server over `crm`, which is any connector, or null for none. `open` starts the
 * school. Nothing runs on a timer: a test says when to `poll`, and when time passes.
 */
export async function openRig(
  open,
  { crm = new StandInCrm(), waitMs = 10_000, ...options } = {},
) {
  // The routes read this object at each request, so refilling it is a restart.
  const sync = {};
  const logged = [];
  let base;
  let life;

  function boot(connector) {
    if (life) {
      life.over = true;
      sync.worker.stop(0);
      sync.reader?.stop();
    }
    const own = (life = { over: false });
    const write = work =>
      base.write(unit =>
        own.over ? Promise.reject(new Error('The server died')) : work(unit),
      );
    const log = { error: entry => own.over || logged.push(entry.err) };
    const { waitMs: wait = waitMs } = sync;
    Object.assign(
      sync,
      createCrmSync({ ...base, write }, connector, log, wait),
    );
    rig.crm = connector;
  }

  const rig = {
    crm,
    sync,
    /** Errors that the engine did not expect. */
    logged,
    /** Kills the server where it stands and starts another on the same database. */
    restartServer: (connector = rig.crm) => boot(connector),
    poll: (depth = 'changes') => sync.reader.poll(depth),
    /** Lets time pass, and the worker send what falls due. */
    async wait(ms = 0) {
      rig.school.clock.advance(ms);
      sync.worker.wake();
      await sync.worker.idle();
    },
    /** A synced phone of a new staff member. */
    async addPhone(person) {
      const phone = await startPhone(
        person ?? (await rig.school.addPerson('staff')),
      );
      await phone.sync();
      return phone;
    },
    /** Posts edits as the first staff member, and resolves with their results. */
    send: async (...edits) =>
      (await rig.school.staff.ok.post('/staff/sync', { edits })).results,
    status: () => rig.school.staff.ok.get('/staff/crm/status'),
    /** The server's records of one entity. */
    async records(entity) {
      return readRecords(rig.school.staff, entity);
    },
  };
  rig.school = await open({
    ...options,
    extend(services) {
      base = services;
      boot(crm);
      return { ...services, crmSync: sync };
    },
  });
  return rig;
}

export async function readRecords(person, entity) {
  const records = [];
  for (let page = { cursor: '', more: true }; page.more;) {
    page = await person.ok.get(`/staff/sync?cursor=${page.cursor}`);
    const own = page.changes.filter(change => change.entity === entity);
    records.push(...own.flatMap(({ record }) => record ?? []));
  }
  return records;
}

export const creating = (entity, changes, recordId = randomUUID()) => ({
  id: randomUUID(),
  entity,
  op: 'create',
  recordId,
  base: {},
  changes,
});

export const updating = (entity, recordId, base, changes) => ({
  ...creating(entity, changes, recordId),
  op: 'update',
  base,
});

export const aLead = values => ({
  name: 'Jan',
  contact: '',
  status: 'new',
  source: '',
  ...values,
});

/** A rig on the stand-in with one lead, made in the CRM, and a phone that has it. */
export async function openWithLead(open, options) {
  const rig = await openRig(open, options);
  const { crm } = rig;
  const writes = [];
  crm.onWrite = (_crmId, changes) => writes.push(changes);
  const crmId = crm.add('lead', aLead());
  await rig.poll();
  const phone = await rig.addPhone();
  const [{ id }] = phone.all('lead');
  const inCrm = () => crm.all('lead').find(lead => lead.crmId === crmId);
  return { rig, crm, phone, id, crmId, writes, inCrm };
}

export function down() {
  throw new CrmFault('unavailable', 'The CRM did not answer');
}

export function loseReply(perform) {
  perform();
  down();
}

/** Something to wait at: `reached` resolves when it is first waited at, and `open` lets all through. */
export function gate() {
  let open;
  let arrive;
  const opened = new Promise(resolve => (open = resolve));
  const reached = new Promise(resolve => (arrive = resolve));
  return {
    open,
    reached,
    pass() {
      arrive();
      return opened;
    },
  };
}

/** Holds the next such call before its effect, or with `after` between its effect and its reply. */
export function stall(crm, method, { after = false, entity } = {}) {
  const stop = gate();
  async function mishap(perform, call) {
    if (entity && call.entity !== entity) {
      crm.mishaps.once([method], mishap);
      return perform();
    }
    const result = after && perform();
    await stop.pass();
    return after ? result : perform();
  }
  crm.mishaps.once([method], mishap);
  return stop;
}
