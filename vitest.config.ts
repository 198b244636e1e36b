import { defineConfig } from 'vitest/config';

const ODOO_TESTS = 'server/test/odoo/**/*.test.ts';

export default defineConfig({
  test: {
    globalSetup: [
      'server/test/support/postgresSetup.ts',
      'server/test/support/commandSetup.ts',
    ],
    projects: [
      {
        test: {
          name: 'main',
          include: ['{server,scripts}/test/**/*.test.ts'],
          exclude: [ODOO_TESTS],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'odoo',
          include: [ODOO_TESTS],
          // They share one Odoo.
          fileParallelism: false,
          sequence: { groupOrder: 1 },
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
