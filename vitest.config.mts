import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/**/*.test.ts'], ...patience } },
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.ts', 'e2e/simulation/**/*.test.ts'],
          globalSetup: 'server/testing/globalSetup.ts',
          // Far from Germany, so that code which leans on the machine's zone fails.
          env: { TZ: 'Pacific/Auckland' },
          ...patience,
        },
      },
    ],
  },
});
