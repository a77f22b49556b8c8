import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { ROOT } from './build-command';
import { trimFonts } from './web-fonts';

export const WEB_ROOT = join(ROOT, 'dist/web');

export const EXPO = createRequire(join(ROOT, 'frontend/package.json')).resolve('expo/bin/cli');
/** What the server answers itself. Every other address is one of the app's screens or files. */
export const SERVER_PATHS =
  /^\/(v1|p|console|delete-account|healthz|socket\.io|\.well-known)([/?]|$)/;

export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(
      ({ name }) => !['node_modules', 'android', 'ios'].includes(name) && !name.startsWith('.'),
    )
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name),
    );
}

export function expoExport(...options: string[]): void {
  execFileSync(process.execPath, [EXPO, 'export', ...options], {
    cwd: join(ROOT, 'frontend'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    // Progress goes to stderr, which keeps the output of `npm pack` clean.
    stdio: ['ignore', process.stderr, 'inherit'],
  });
}

/** It stores the app's own files and nothing else: no API reply, pass page or console page. */
export async function addServiceWorker(root: string): Promise<void> {
  await generateSW({
    swDest: join(root, 'sw.js'),
    globDirectory: root,
    globPatterns: ['index.html', 'icon-192.png', '**/*.{js,woff2}', 'assets/assets/*.png'],
    maximumFileSizeToCacheInBytes: 8 * 1024 ** 2,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [SERVER_PATHS],
    // The open page has loaded all that it needs, and restarts when the guard is between cars.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

export async function buildWebApp(): Promise<void> {
  expoExport('--platform', 'web', '--output-dir', WEB_ROOT);
  await trimFonts(filesUnder(WEB_ROOT));
  await addServiceWorker(WEB_ROOT);
  for (const file of filesUnder(WEB_ROOT).filter((name) => /\.(js|css|html)$/.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content));
  }
}
