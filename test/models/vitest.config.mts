import path from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.resolve(import.meta.dirname, '../..') } },
  test: {
    include: ['test/models/*.test.ts'],
    globalSetup: 'test/models/buildReference.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
