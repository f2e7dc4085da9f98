import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test,bench}/**/*.test.ts'],
    globalSetup: 'test/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 20_000}},
    // Each worker opens its own connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
