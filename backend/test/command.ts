import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { clientFor, PASSWORD, succeeded } from './client';

/** Drives the built `estate-pass` command, as an operator would. */
export function commandLine(command, environment) {
  const env = { ...process.env, ...environment };

  const run = (...args) =>
    new Promise((resolve) =>
      execFile(
        process.execPath,
        [command, ...args],
        { env, maxBuffer: 2 ** 26 },
        (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
      ),
    );

  async function json(...args) {
    const { exitCode, stdout, stderr } = await run(...args, '--json');
    if (exitCode !== 0) throw new Error(`estate-pass ${args.join(' ')}: ${stdout}${stderr}`);
    return JSON.parse(stdout);
  }

  async function start(...args) {
    const child = spawn(process.execPath, [command, ...args], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const lines = [];
    const url = await new Promise((resolve, reject) => {
      void exited.then(() => reject(new Error(`estate-pass exited early: ${lines.join('\n')}`)));
      createInterface(child.stdout).on('line', (line) => {
        if (lines.length < 1000) lines.push(line);
        const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
        if (address) resolve(address[0]);
      });
    });
    async function stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    }
    return { url, lines, stop, pid: child.pid };
  }

  /** A community with one gate and one unit, and invitations for a resident and a guard. */
  async function setUpEstate() {
    const { id } = await json(
      'community',
      'add',
      '--name',
      'Cedar Hills',
      '--time-zone',
      'Europe/Lisbon',
    );
    const within = ['--community', id];
    const gate = (await json('gate', 'add', ...within, '--name', 'North Gate')).id;
    const unit = (await json('unit', 'add', ...within, '--label', 'B-12')).id;
    const invite = (role, name, ...place) =>
      json(
        'invite',
        ...within,
        '--role',
        role,
        '--name',
        name,
        '--email',
        `${role}.${id}@example.com`,
        ...place,
      );
    const invitations = {
      resident: await invite('resident', 'Ana Reis', '--unit', unit),
      guard: await invite('guard', 'Sam Okoro', '--gate', gate),
    };
    return { id, gate, unit, invitations };
  }

  async function joinEstate(url) {
    const estate = await setUpEstate();
    const join = async ({ code }) =>
      clientFor(
        url,
        succeeded(await clientFor(url).post('/v1/join', { code, password: PASSWORD })).token,
      );
    const resident = await join(estate.invitations.resident);
    const guard = await join(estate.invitations.guard);
    const newPass = async () =>
      succeeded(
        await resident.post('/v1/passes', {
          visitor_name: 'Lucía Díaz',
          party_size: 1,
          gate_id: estate.gate,
          window_start: new Date().toISOString(),
          window_end: new Date(Date.now() + 3_600_000).toISOString(),
        }),
      );
    return { ...estate, resident, guard, newPass };
  }

  return { run, json, start, setUpEstate, joinEstate };
}
