import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

export const ROOT = join(import.meta.dirname, '..');
export const COMMAND = join(ROOT, manifest.bin['estate-pass']);

/** Bundles all but the native modules, which are the package's only dependencies. */
export async function buildCommand(): Promise<void> {
  rmSync(join(ROOT, 'dist/chunks'), { recursive: true, force: true });
  await build({
    entryPoints: { 'estate-pass': join(ROOT, 'backend/src/cli/main.ts') },
    outdir: join(ROOT, 'dist'),
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    // Bundled CommonJS libraries still require Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
