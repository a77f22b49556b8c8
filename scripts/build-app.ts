import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { ROOT } from './build-command';

export const WEB_ROOT = join(ROOT, 'dist/web');

export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => name !== 'node_modules' && !name.startsWith('.'))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name),
    );
}

export function expoExport(...options: string[]): void {
  const expo = createRequire(join(ROOT, 'frontend/package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', ...options], {
    cwd: join(ROOT, 'frontend'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    // Progress goes to stderr, which keeps the output of `npm pack` clean.
    stdio: ['ignore', process.stderr, 'inherit'],
  });
}

export function buildWebApp(): void {
  expoExport('--platform', 'web', '--output-dir', WEB_ROOT);
  for (const file of filesUnder(WEB_ROOT).filter((name) => /\.(js|css|html|ttf)$/.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}
