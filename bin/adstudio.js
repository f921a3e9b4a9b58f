#!/usr/bin/env node
import 'tsx';

await import('../server/src/cli/main.ts');
