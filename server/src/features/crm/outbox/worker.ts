import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Services } from '../../../services';
import type { CrmLink, Log } from '../link';
import { claimJobs, findDue, renewLeases } from './claim';
import { deliver, type Job, type Outcome } from './delivery';
import { anyPending } from './results';
import { settleJob } from './settle';

/** Records sent at once. The edits of one record always go one by one. */
const LANES = 6;
/** How soon a waiting request notices the work of another process. */
const RECHECK_MS = 100;

export class OutboxWorker {
  private readonly sending = new Map<string, Job & { done: Promise<void> }>();
  private readonly progress = new EventEmitter().setMaxListeners(0);
  private claiming: Promise<void> | null = null;
  private mayHaveWork = false;
  private stopped = false;

  constructor(
    private readonly services: Services,
    private readonly link: CrmLink | null,
    private readonly log: Log,
  ) {}

  /** Starts on whatever is due, without waiting for it. */
  wake(): void {
    this.mayHaveWork = true;
    this.claiming ??= this.claimWhileWanted();
  }

  /** To be called every second. */
  async tick(): Promise<void> {
    const jobs = [...this.sending.values()];
    if (jobs.length > 0) {
      await this.services.write(unit => renewLeases(unit, jobs));
    }
    this.wake();
  }

  /** Resolves when none of these edits is pending, or after `limitMs`. */
  async waitFor(editIds: string[], limitMs: number): Promise<void> {
    const deadline = performance.now() + limitMs;
    for (let left = limitMs; left > 0; left = deadline - performance.now()) {
      const done = new AbortController();
      const { signal } = done;
      // Listening starts before the look, or progress between the two would go unheard.
      const news = Promise.race([
        once(this.progress, 'progress', { signal }),
        setTimeout(Math.min(left, RECHECK_MS), null, { signal }),
      ]).catch(() => null);
      try {
        if (
          this.stopped ||
          !(await anyPending(this.services.database.read, editIds))
        ) {
          return;
        }
        await news;
      } finally {
        done.abort(null);
      }
    }
  }

  /** Resolves when this process has nothing in hand. */
  async idle(): Promise<void> {
    while (this.claiming || this.sending.size > 0) {
      const jobs = [...this.sending.values()];
      await Promise.all([this.claiming, ...jobs.map(({ done }) => done)]);
    }
  }

  /** Calls still unanswered after `graceMs` are left to whoever takes their leases. */
  async stop(graceMs: number): Promise<void> {
    this.stopped = true;
    await Promise.race([
      this.idle(),
      setTimeout(graceMs, null, { ref: false }),
    ]);
  }

  private async claimWhileWanted(): Promise<void> {
    try {
      do {
        this.mayHaveWork = false;
        await this.claimOnce();
      } while (this.mayHaveWork);
    } catch (err) {
      this.log.error({ err }, 'The CRM outbox could not be read');
    }
    this.claiming = null;
  }

  private async claimOnce(): Promise<void> {
    const { services, sending, link } = this;
    if (this.stopped || sending.size >= LANES) {
      return;
    }
    if ((await findDue(await services.view(), 1, sending)).length === 0) {
      return;
    }
    const jobs = await services.write(unit =>
      claimJobs(unit, link !== null, LANES - sending.size, sending),
    );
    if (link) {
      for (const job of jobs) {
        sending.set(job.recordId, { ...job, done: this.send(link, job) });
      }
    }
    this.mayHaveWork = true;
    this.progress.emit('progress');
  }

  private async send(link: CrmLink, job: Job): Promise<void> {
    const { database, write } = this.services;
    const outcome = await link
      .verified()
      .then(() => deliver(database.read, link.connector, job))
      .catch((error): Outcome => ({
        kind: 'failed',
        failure: link.explain(error),
      }));
    await write(unit => settleJob(unit, job, outcome)).catch(err =>
      this.log.error(
        { err },
        'An outcome was not stored, and will be sought again',
      ),
    );
    this.sending.delete(job.recordId);
    this.progress.emit('progress');
    this.wake();
  }
}
