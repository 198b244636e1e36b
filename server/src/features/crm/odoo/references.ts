import { MINUTE_MS } from '@flight-school/domain/time';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { CrmRefusal } from '../connector';
import type { Domain, OdooClient } from './client';

const idsSchema = z.array(z.number());

/** Finds the rows that our plain values stand for: a lead's source, an aircraft, an assignee. */
export class References {
  // Also joins simultaneous lookups, so a batch of edits creates a missing row once.
  private readonly lookups = new LRUCache<string, Promise<number>>({
    max: 1000,
    ttl: MINUTE_MS,
  });

  constructor(private readonly client: OdooClient) {}

  forget(): void {
    this.lookups.clear();
  }

  /** The row with this name, which is created if there is none. */
  named(model: string, name: string): Promise<number> {
    return this.remember(`${model} ${name}`, async () => {
      const found = await this.first(model, [['name', '=', name]]);
      if (found) {
        return found;
      }
      const [created] = await this.client.call(
        model,
        'create',
        { vals_list: [{ name }] },
        z.tuple([z.number()]),
      );
      return created;
    });
  }

  /** The internal user with this e-mail address; a user who has none goes by the login. */
  user(email: string): Promise<number> {
    return this.remember(`res.users ${email}`, async () => {
      const found = await this.first('res.users', [
        ['share', '=', false],
        '|',
        ['email_normalized', '=', email],
        '&',
        ['email_normalized', '=', false],
        ['login', '=ilike', email.replace(/[\\%_]/g, '\\$&')],
      ]);
      if (!found) {
        throw new CrmRefusal(
          'unknown_assignee',
          `No Odoo user has the e-mail address ${email}. Add one in Odoo, or choose someone else.`,
        );
      }
      return found;
    });
  }

  private async first(
    model: string,
    domain: Domain,
  ): Promise<number | undefined> {
    const args = { domain, order: 'id', limit: 1 };
    return (await this.client.call(model, 'search', args, idsSchema))[0];
  }

  private remember(key: string, find: () => Promise<number>): Promise<number> {
    let lookup = this.lookups.get(key);
    if (!lookup) {
      lookup = find();
      this.lookups.set(key, lookup);
      lookup.catch(() => this.lookups.delete(key));
    }
    return lookup;
  }
}
