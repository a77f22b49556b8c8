import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './build-command';

// Installs the package outside the checkout, both ways, and runs the main job on each copy.
const folder = mkdtempSync(join(tmpdir(), 'estate-pass-package-'));
const shellEnvironment = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(config_(local_)?prefix|command|lifecycle|package)/.test(name),
  ),
);

function npm(cwd: string, args: string[], env = {}): void {
  execFileSync('npm', args, { cwd, stdio: 'inherit', env: { ...shellEnvironment, ...env } });
}

npm(ROOT, ['pack', '--silent', '--pack-destination', folder]);
const sources = {
  tarball: join(folder, ...readdirSync(folder)),
  git: `git+${pathToFileURL(ROOT).href}`,
};
for (const [name, source] of Object.entries(sources)) {
  const project = join(folder, name);
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{}');
  npm(project, ['install', source]);
  npm(ROOT, ['exec', '--', 'playwright', 'test', 'command.spec'], {
    INSTALLED_COMMAND: join(project, 'node_modules/.bin/estate-pass'),
  });
}
rmSync(folder, { recursive: true });
