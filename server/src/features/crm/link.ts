import type { Failure, Halt } from '@flight-school/domain/crmSync';
import type { FastifyBaseLogger } from 'fastify';
import type { Services, Unit } from '../../services';
import {
  CrmFault,
  CrmRefusal,
  type CrmConnector,
  type CrmIdentity,
} from './connector';
import { changeConnection, readConnection, type Connection } from './state';

export type Log = Pick<FastifyBaseLogger, 'error'>;

export const HALTED: Failure = {
  code: 'halted',
  message:
    'Sync is halted until staff decide about records missing from the CRM',
};

export class Halted extends Error {}

/** Why nothing may be sent, if so. Without its CRM, a connected school would lose edits on reconnecting. */
export function haltOf(
  { halt, installation }: Connection,
  hasCrm: boolean,
): Halt['reason'] | null {
  return !hasCrm && installation ? 'disconnected' : (halt?.reason ?? null);
}

async function recordIdentity(
  unit: Unit,
  identity: CrmIdentity,
): Promise<boolean> {
  const { installation, halt } = await readConnection(unit.db);
  if (installation !== null && installation !== identity.installation) {
    await changeConnection(unit, { halt: { reason: 'replaced', missing: 0 } });
    return false;
  }
  await changeConnection(unit, {
    ...identity,
    halt: halt?.reason === 'replaced' ? null : halt,
  });
  return true;
}

/** A connector, and the knowledge that it leads to the CRM that our ids belong to. */
export class CrmLink {
  private check: Promise<string> | null = null;

  constructor(
    private readonly services: Services,
    readonly connector: CrmConnector,
    private readonly log: Log,
  ) {}

  /** Resolves with the installation. It is asked once, and again after each fault. */
  verified(): Promise<string> {
    return this.check ?? this.verify();
  }

  verify(): Promise<string> {
    const check = this.identify();
    this.check = check;
    check.catch(() => (this.check = null));
    return check;
  }

  /** What to tell staff of an error from a call to the CRM. */
  explain(error: unknown): Failure {
    if (error instanceof CrmRefusal) {
      return { code: error.code, message: error.message };
    }
    this.check = null;
    if (error instanceof CrmFault) {
      return { code: error.code, message: error.message };
    }
    if (error instanceof Halted) {
      return HALTED;
    }
    this.log.error({ err: error }, 'CRM sync failed unexpectedly');
    return {
      code: 'unavailable',
      message: "Sync failed unexpectedly. The server's log has the details",
    };
  }

  private async identify(): Promise<string> {
    const identity = await this.connector.identify().catch(error => {
      // No one edit is to blame, so none may be set aside as refused.
      throw error instanceof CrmRefusal
        ? new CrmFault('unavailable', error.message, { cause: error })
        : error;
    });
    if (!(await this.services.write(unit => recordIdentity(unit, identity)))) {
      throw new Halted();
    }
    return identity.installation;
  }
}
