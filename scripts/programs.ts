import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const PATH = (process.env.PATH ?? '').split(delimiter);

const findIn = (folders: string[], names: string[]): string | undefined =>
  folders.flatMap((folder) => names.map((name) => join(folder, name))).find(existsSync);

function chromiumPath(): string {
  const found =
    process.env.CHROMIUM_PATH ?? findIn(PATH, ['chromium', 'chromium-browser', 'google-chrome']);
  if (found && existsSync(found)) return found;
  throw new Error(
    'Chromium was not found. Install it (apt-get install chromium) or set CHROMIUM_PATH.',
  );
}

export function postgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).sort().reverse() : [];
  const found = findIn(
    [...versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')), ...PATH],
    [name],
  );
  if (found) return found;
  throw new Error(`PostgreSQL's ${name} was not found. Install it (apt-get install postgresql).`);
}

export const chromiumLaunch = (): { executablePath: string; args: string[] } => ({
  executablePath: chromiumPath(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
  ],
});
