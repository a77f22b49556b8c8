import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { translations } from '@estate-pass/contract';
import { buildWebApp, filesUnder, WEB_ROOT } from './build-app';
import { buildCommand, ROOT } from './build-command';

const STAMP = join(WEB_ROOT, '.sources');

const keysOf = (node: object, prefix = ''): string[] =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : keysOf(value, `${prefix}${key}.`),
  );

function checkTranslations(): void {
  for (const [language, translation] of Object.entries(translations)) {
    const present = new Set(keysOf(translation));
    const missing = keysOf(translations.en).filter((key) => !present.has(key));
    if (missing.length > 0)
      throw new Error(`The ${language} translation lacks ${missing.join(', ')}`);
  }
}

function appSourcesHash(): string {
  const hash = createHash('sha256');
  const sources = ['frontend', 'contract', 'scripts'].flatMap((folder) =>
    filesUnder(join(ROOT, folder)),
  );
  for (const file of [...sources, join(ROOT, 'package-lock.json')])
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

checkTranslations();
await buildCommand();
const sources = appSourcesHash();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  await buildWebApp();
  writeFileSync(STAMP, sources);
}
