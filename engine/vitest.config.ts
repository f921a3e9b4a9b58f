import { defineConfig } from 'vitest/config';

// Tests load real models and run ffmpeg, on machines that may have only two cores.
export default defineConfig({ test: { testTimeout: 120_000, hookTimeout: 120_000 } });
