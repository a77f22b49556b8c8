import { defineConfig } from 'vitest/config';

const shared = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  test: {
    globalSetup: 'backend/test/build-command.setup.ts',
    projects: [
      { test: { ...shared, name: 'contract', include: ['contract/**/*.test.ts'] } },
      {
        test: {
          ...shared,
          name: 'sqlite',
          include: ['backend/**/*.test.ts'],
          exclude: ['**/*.postgres.test.ts', '**/node_modules'],
        },
      },
      {
        test: {
          ...shared,
          name: 'postgres',
          include: ['backend/**/*.test.ts'],
          exclude: ['**/*.sqlite.test.ts', '**/node_modules'],
          globalSetup: 'backend/test/postgres.setup.ts',
          setupFiles: 'backend/test/use-postgres.setup.ts',
        },
      },
    ],
  },
});
