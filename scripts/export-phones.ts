import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expoExport } from './build-app';

// Bundling for the phones catches imports that only the web accepts. It needs no native SDK.
const output = mkdtempSync(join(tmpdir(), 'estate-pass-phones-'));
// Hermes ships its compiler for x64 Linux only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
expoExport('--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode);
rmSync(output, { recursive: true });
