import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function restrictionsBroken(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.filter(message => message.fatal)).toEqual([]);
  return messages.filter(({ ruleId }) => ruleId?.includes('no-restricted'));
}

const WALLET = 'server/src/features/wallet/x.ts';

test.each([
  ['domain/src/x.ts', "import 'node:fs';"],
  ['domain/src/x.ts', 'Date.now();'],
  ['server/src/x.ts', "import '../../mobile/src/utils/x';"],
  ['mobile/src/app/x.ts', "import '../../../server/src/refusal';"],
  ['mobile/src/hooks/x.ts', "import '../app/main/X/X';"],
  ['mobile/src/services/a/x.ts', "import '../../hooks/useX';"],
  ['mobile/src/platform/x.ts', "import '../store/x';"],
  ['mobile/src/app/x.ts', "paint({ color: '#fff' });"],
  ['mobile/src/app/x.tsx', '<Icon color="red" />;'],
  [WALLET, "db.updateTable('users');"],
  [WALLET, 'sql`delete from "logEntries"`;'],
  ['server/src/features/imports/x.ts', "db.insertInto('packages');"],
])('%s may not hold %s', async (file, code) => {
  expect(await restrictionsBroken(file, code)).toHaveLength(1);
});

test.each([
  ['mobile/src/hooks/x.ts', "import '../services/a/x';"],
  ['mobile/src/styles/x.ts', "paint({ color: '#fff' });"],
  [WALLET, "db.updateTable('packages');"],
  [WALLET, "db.selectFrom('users');"],
  [WALLET, 'sql`insert into ledger values (1)`;'],
])('%s may hold %s', async (file, code) => {
  expect(await restrictionsBroken(file, code)).toEqual([]);
});
