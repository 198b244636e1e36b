import { setImmediate } from 'node:timers/promises';
import { titleOf } from '@flight-school/domain/crmRecords';
import { CrmRefusal } from '../../../src/features/crm/connector';
import { StandInCrm } from '../../../src/features/crm/standIn/standInCrm';
import { noConnection, startPhone } from '../phone';
import { aLead, down } from '../rig';
import { createDice, createWire } from './wire';

export const TEXT_FIELDS = {
  lead: ['name', 'source'],
  project: ['name'],
  task: ['title'],
};
const STATUSES = {
  lead: ['new', 'contacted', 'won'],
  project: ['planned', 'active', 'done'],
  task: ['todo', 'doing', 'done'],
};
const ENTITIES = ['lead', 'lead', 'lead', 'project', 'task'];
const STEPS = 110;

/**
 * Three phones and a CRM user at work for one seed. Every edit writes a text that is used
 * once, its mark, so that what became of the edit can be read from the CRM's history.
 */
export async function runWorld(rig, people, seed) {
  const dice = createDice(seed);
  const wire = createWire(dice);
  const crm = new StandInCrm();
  /** By mark: the text that it replaced on the screen, and its edit's id. */
  const edits = new Map();
  /** Each mark that the sync wrote, with its place and the text that it replaced in the CRM. */
  const writes = [];
  /** Ids of the edits that their author saw in a notice, or gave up after an error. */
  const reported = new Set();
  let marks = 0;
  let isStormy = true;
  const newMark = () => `mark ${++marks}`;

  crm.pageSize = 4;
  let before;
  crm.onWrite = (crmId, changes) => {
    for (const [field, mark] of Object.entries(changes)) {
      if (edits.has(mark)) {
        writes.push({ mark, replaced: before?.[field], crmId, field });
      }
    }
  };
  crm.mishaps.always = (perform, { method, entity, crmId }) => {
    const isWrite = method === 'create' || method === 'update';
    if (isStormy && isWrite && dice.chance(0.1)) {
      throw new CrmRefusal('rejected', 'Not today');
    }
    // A poll is many calls, and would seldom end if each met the wire.
    if (!isWrite && dice.chance(0.75)) {
      return perform();
    }
    return wire.carry(() => {
      before = entity && crm.all(entity).find(row => row.crmId === crmId);
      return perform();
    }, down);
  };
  crm.add('lead', aLead({ name: newMark() }));
  crm.add('lead', aLead({ name: newMark() }));
  rig.restartServer(crm);

  const phones = [];
  for (const person of people) {
    const phone = await startPhone(person);
    phone.network = deliver => wire.carry(deliver, noConnection);
    phones.push(phone);
  }

  async function save(phone, replaced, change) {
    const mark = newMark();
    const saved = await change(mark).then(
      () => true,
      error => (phone.isDead ? false : Promise.reject(error)),
    );
    const unsent = phone.app.unsent.find(({ mine }) =>
      Object.values(mine).includes(mark),
    );
    if (saved) {
      edits.set(mark, { replaced, editId: unsent.editIds.at(-1) });
    }
  }

  function createOnPhone(phone) {
    const entity = dice.pick(ENTITIES);
    const links = entity === 'task' && {
      assigneeId: dice.pick(people).id,
      projectId: dice.pick(phone.all('project'))?.id ?? null,
    };
    return save(phone, undefined, mark =>
      phone.app.create(entity, { [TEXT_FIELDS[entity][0]]: mark, ...links }),
    );
  }

  async function editOnPhone(phone) {
    const entity = dice.pick(ENTITIES);
    const seen = dice.pick(phone.all(entity));
    const field = dice.pick(TEXT_FIELDS[entity]);
    const status = dice.chance(0.3) ? dice.pick(STATUSES[entity]) : undefined;
    if (seen) {
      await save(phone, seen[field], mark =>
        phone.app.update(entity, seen, { [field]: mark, status }),
      );
    }
  }

  async function answerError(phone) {
    const failed = dice.pick(phone.app.unsent.filter(({ failure }) => failure));
    if (failed && dice.chance(0.3)) {
      failed.editIds.forEach(id => reported.add(id));
      await phone.app.discard(failed.recordId);
    } else if (failed) {
      await phone.app.retry(failed.recordId);
    }
  }

  async function dismissNotice(phone) {
    const notice = dice.pick(phone.app.notices);
    if (notice) {
      notice.editIds.forEach(id => reported.add(id));
      await phone.app.dismiss(notice);
    }
  }

  function workInCrm() {
    const entity = dice.pick(ENTITIES);
    const row = dice.pick(crm.all(entity));
    if (!row || dice.chance(0.15)) {
      crm.add('lead', aLead({ name: newMark() }));
    } else if (dice.chance(0.12)) {
      crm[dice.pick(['delete', 'archive'])](row.crmId);
    } else {
      crm.edit(row.crmId, { [dice.pick(TEXT_FIELDS[entity])]: newMark() });
    }
  }

  function undoInCrm() {
    const { crmId, field, replaced } = writes.at(-1) ?? {};
    const rows = ENTITIES.flatMap(entity => crm.all(entity));
    if (replaced && rows.some(row => row.crmId === crmId)) {
      crm.edit(crmId, { [field]: replaced });
    }
  }

  const inBackground = work => {
    work.catch(() => {});
  };
  const ACTIONS = [
    [3, createOnPhone],
    [10, editOnPhone],
    [10, phone => inBackground(phone.sync())],
    [3, answerError],
    [1, dismissNotice],
    [1, phone => phone.restart()],
    [1, phone => (phone.writesLeft = dice.below(4))],
    [3, workInCrm],
    [2, undoInCrm],
    [12, wire.releaseOne],
    [
      3,
      () => inBackground(rig.poll(dice.pick(['changes', 'ids', 'everything']))),
    ],
    [3, () => inBackground(rig.wait(dice.below(12_000)))],
    [1, () => rig.restartServer()],
  ];
  inBackground(rig.poll());
  for (let step = 0; step < STEPS; step += 1) {
    const phone = dice.pick(phones);
    if (phone.isDead) {
      await phone.restart();
    }
    try {
      await dice.weighted(ACTIONS)(phone);
    } catch (error) {
      if (!phone.isDead) {
        throw error;
      }
    }
    for (let turns = dice.below(14); turns > 0; turns -= 1) {
      await setImmediate();
    }
  }

  isStormy = false;
  await wire.heal();
  await calmDown(rig, phones, reported);
  return { crm, phones, edits, writes, reported, counts: wire.counts };
}

/** Everybody syncs and retries until nothing moves. Only a task that lost its project is given up. */
async function calmDown(rig, phones, reported) {
  await Promise.all(phones.map(phone => phone.restart()));
  for (let round = 0; round < 10; round += 1) {
    await rig.wait(300_000);
    await rig.poll('ids');
    const { halt, waiting, failures } = await rig.status();
    if (halt) {
      await rig.school.staff.ok.post('/staff/crm/resolve-halt', {
        choice: 'remove',
      });
    }
    const isQuiet =
      !halt &&
      waiting + failures.length === 0 &&
      phones.every(({ app }) => app.unsent.length === 0);
    for (const phone of phones) {
      for (const { recordId, failure, editIds } of phone.app.unsent) {
        if (failure?.code === 'parent_missing') {
          editIds.forEach(id => reported.add(id));
          await phone.app.discard(recordId);
        } else if (failure) {
          await phone.app.retry(recordId);
        }
      }
      await phone.sync();
    }
    if (isQuiet) {
      return;
    }
  }
  const stuck = phones.flatMap(({ app }) => app.unsent.map(titleOf));
  throw new Error(`Sync never settled. Unsent: ${stuck}`);
}
