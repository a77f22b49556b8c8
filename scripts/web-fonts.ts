import { hash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { ICON_NAMES } from '@estate-pass/contract';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json' with { type: 'json' };
import subsetFont from 'subset-font';

const between = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

// Latin-1, Latin Extended-A, and the punctuation that the texts use.
const LETTERS = `${between(0x20, 0x17f)}${between(0x2010, 0x2026)}\u202f€`;
const ICONS = String.fromCodePoint(...ICON_NAMES.map((name) => glyphs[name]));

/** Phones cache these files for good, so new content needs a new name. */
function replaceFile(file: string, content: Buffer | string, ending: string): string {
  const name = basename(file).replace(/[0-9a-f]{32}\.\w+$/, `${hash('md5', content)}.${ending}`);
  rmSync(file);
  writeFileSync(join(dirname(file), name), content);
  return name;
}

/** Cuts an export's fonts down to the glyphs in use, and points the app at the smaller files. */
export async function trimFonts(files: string[]): Promise<void> {
  const [bundle = '', page = ''] = [/_expo.*\.js$/, /index\.html$/].map((pattern) =>
    files.find((file) => pattern.test(file)),
  );
  let code = readFileSync(bundle, 'utf8');
  for (const font of files.filter((file) => file.endsWith('.ttf'))) {
    const kept = font.includes('Ionicons') ? ICONS : LETTERS;
    const trimmed = await subsetFont(readFileSync(font), kept, { targetFormat: 'woff2' });
    code = code.replaceAll(basename(font), replaceFile(font, trimmed, 'woff2'));
  }
  const bundleName = replaceFile(bundle, code, 'js');
  writeFileSync(page, readFileSync(page, 'utf8').replace(basename(bundle), bundleName));
}
