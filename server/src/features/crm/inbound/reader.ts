import { entitySchema, type Entity } from '@flight-school/domain/crmRecords';
import type { Failure } from '@flight-school/domain/crmSync';
import { HOUR_MS, MINUTE_MS } from '@flight-school/domain/time';
import { createTurns } from '@flight-school/domain/turns';
import type { Services, Unit, View } from '../../../services';
import { CrmFault, CrmRefusal, type ChangePage } from '../connector';
import type { CrmLink } from '../link';
import { hurryOutbox, queueUnsentRecords } from '../outbox/backlog';
import { inBatches } from '../records/batches';
import { changeEach } from '../records/dossierStore';
import {
  changeConnection,
  readConnection,
  readState,
  type Connection,
} from '../state';
import { ingest } from './ingest';
import { findLoss, sparingNewer } from './sweep';

const SWEEP_EVERY_MS = 5 * MINUTE_MS;
const COMPARE_EVERY_MS = HOUR_MS;

/** Recent changes; those and the ids, to find deletions; or every value. */
type Depth = 'changes' | 'ids' | 'everything';

interface Pass {
  installation: string;
  cursors: Connection['cursors'];
  toSweep: Entity[];
  refusal: Failure | null;
}

async function depthDue({ db, now, settings }: View): Promise<Depth | null> {
  const { polledAt, sweptAt, comparedAt } = await readConnection(db);
  // A clock that was put back makes things due, rather than holding them off.
  const isOver = (since: number, ms: number): boolean =>
    Math.abs(now - since) >= ms;
  if (!isOver(polledAt, settings.CRM_POLL_SECONDS * 1000)) {
    return null;
  }
  if (isOver(comparedAt, COMPARE_EVERY_MS)) {
    return 'everything';
  }
  return isOver(sweptAt, SWEEP_EVERY_MS) ? 'ids' : 'changes';
}

/** Puts off the next timed poll, in every process. */
export const takePollTurn = (unit: Unit): Promise<void> =>
  changeConnection(unit, { polledAt: unit.now });

/** Takes the turn if a poll is due, so that of several processes only one makes it. */
async function claimTurn(unit: Unit): Promise<Depth | null> {
  const depth = await depthDue(unit);
  if (depth) {
    await takePollTurn(unit);
  }
  return depth;
}

/** Brings the CRM's changes here. */
export class CrmReader {
  private readonly inTurn = createTurns();
  private stopped = false;

  constructor(
    private readonly services: Services,
    private readonly link: CrmLink,
  ) {}

  async pollIfDue(): Promise<void> {
    const { view, write } = this.services;
    const depth = (await depthDue(await view())) && (await write(claimTurn));
    if (depth) {
      await this.poll(depth);
    }
  }

  /** Waits for a poll in progress, then makes its own. Resolves with what went wrong, if anything. */
  poll(depth: Depth): Promise<Failure | null> {
    return this.inTurn(() => this.pollNow(depth));
  }

  stop(): void {
    this.stopped = true;
  }

  private async pollNow(depth: Depth): Promise<Failure | null> {
    const { services, link } = this;
    const before = await readConnection(services.database.read);
    try {
      const installation = await link.verify();
      await queueUnsentRecords(services);
      const pass = await this.readChanges(installation, depth, before);
      const halt = await this.sweep(pass, before);
      await services.write(unit => finish(unit, pass, depth, halt));
      if ((before.fault ?? before.halt) && !pass.refusal && !halt) {
        await services.write(hurryOutbox);
      }
      return pass.refusal;
    } catch (error) {
      const failure = link.explain(error);
      if (!this.stopped) {
        const fault = failure.code === 'halted' ? null : failure;
        await services.write(unit => changeConnection(unit, { fault }));
      }
      return failure;
    }
  }

  private async readChanges(
    installation: string,
    depth: Depth,
    { cursors, halt }: Connection,
  ): Promise<Pass> {
    const pass: Pass = { installation, cursors, toSweep: [], refusal: null };
    for (const entity of entitySchema.options) {
      const from = depth === 'everything' ? null : (cursors[entity] ?? null);
      try {
        const sawRemoval = await this.readEntity(pass, entity, from);
        if (sawRemoval || halt || depth !== 'changes') {
          pass.toSweep.push(entity);
        }
      } catch (error) {
        if (!(error instanceof CrmRefusal)) {
          throw error;
        }
        // Missing rights to one entity leave the others in sync.
        pass.refusal = this.link.explain(error);
      }
    }
    return pass;
  }

  /** Resolves with whether the CRM reported a removal. */
  private async readEntity(
    pass: Pass,
    entity: Entity,
    from: string | null,
  ): Promise<boolean> {
    let readAgain = false;
    let sawRemoval = false;
    let coming = this.fetchPage(entity, from);
    for (;;) {
      const { seq, rows, cursor, more } = await coming;
      if (more) {
        // The CRM works on the next page while we store this one. Its failure is met at the next await.
        coming = this.fetchPage(entity, cursor);
        coming.catch(() => null);
      }
      const reading = { installation: pass.installation, entity, seq };
      for (const batch of inBatches(rows)) {
        const findings = await ingest(this.services, reading, batch);
        readAgain ||= findings.readAgain;
        sawRemoval ||= findings.sawRemoval;
      }
      if (!more) {
        if (!readAgain) {
          pass.cursors = { ...pass.cursors, [entity]: cursor };
        }
        return sawRemoval;
      }
    }
  }

  /** A page, with our sequence number from before it was asked for. */
  private async fetchPage(
    entity: Entity,
    cursor: string | null,
  ): Promise<ChangePage & { seq: number }> {
    if (this.stopped) {
      throw new CrmFault('unavailable', 'The server is stopping');
    }
    const { seq } = await readState(this.services.database.read);
    return { seq, ...(await this.link.connector.listChanges(entity, cursor)) };
  }

  /** Resolves with the halt that stands afterwards. */
  private async sweep(
    pass: Pass,
    before: Connection,
  ): Promise<Connection['halt']> {
    const { services, link } = this;
    const loss = await findLoss(services, link.connector, pass.toSweep);
    if (loss.isMassive) {
      return { reason: 'mass_loss', missing: loss.ids.length };
    }
    if (pass.refusal && before.halt?.reason === 'mass_loss') {
      return before.halt;
    }
    const remove = sparingNewer(loss, dossier => dossier.remove());
    await changeEach(services, loss.ids, remove);
    return null;
  }
}

async function finish(
  unit: Unit,
  pass: Pass,
  depth: Depth,
  halt: Connection['halt'],
): Promise<void> {
  const { now } = unit;
  const current = await readConnection(unit.db);
  if (current.installation === pass.installation) {
    await changeConnection(unit, {
      cursors: pass.cursors,
      fault: pass.refusal,
      halt: current.halt?.reason === 'replaced' ? current.halt : halt,
      lastAnswerAt: now,
      ...(depth !== 'changes' && { sweptAt: now }),
      ...(depth === 'everything' && { comparedAt: now }),
    });
  }
}
