import { beforeAll, describe } from 'vitest';
import { furnish, type ContractFixture, type Subject } from './fixture';
import { describeListings } from './listings';
import { describeRepeats } from './repeats';
import { describeWrites } from './writes';

/** What every CrmConnector must do. The CRM may already hold other records. */
export function connectorContract(makeFixture: () => Promise<ContractFixture>) {
  let furnished: ReturnType<Subject>;
  const subject = () => furnished;
  beforeAll(async () => {
    furnished = await furnish(await makeFixture());
  });

  describe('writes', () => describeWrites(subject));
  describe('repeated writes', () => describeRepeats(subject));
  describe('listings', () => describeListings(subject));
}
