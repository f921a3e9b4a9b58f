import { defineConfig } from 'vitest/config';

// Rendered tests end in .tsx, and run under Jest.
export default defineConfig({ test: { include: ['src/**/*.test.ts'] } });
