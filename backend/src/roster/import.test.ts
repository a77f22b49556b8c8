import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { COMMAND } from '../../../scripts/build-command';
import { PASSWORD } from '../../test/client';
import { commandLine } from '../../test/command';
import { addEstate } from '../../test/estate';
import { everyStoredValue, test as base } from '../../test/fixtures';

const ROSTER = [
  '007,=Mei Tan,Mei@example.com,resident,',
  'b-12,Ivo Costa,ivo@example.com,resident,',
  ',Lena Park,lena@example.com,guard,south gate',
];
const csv = (rows) => ['unit,name,email,role,gate', ...rows].join('\n');

const test = base.extend({
  cli: async ({ server, estate }, provide) => {
    server.setTime(Date.now());
    const cli = commandLine(COMMAND, server.environment);
    const file = join(server.environment.DATA_DIR, 'roster.csv');
    const argumentsFor = (rows, flags) => (
      writeFileSync(file, csv(rows)),
      ['import', '--community', estate.id, ...flags, file]
    );
    await provide({
      ...cli,
      import: async (rows, ...flags) => (await cli.json(...argumentsFor(rows, flags))).invitations,
      print: (rows) => cli.run(...argumentsFor(rows, [])),
    });
  },
});

test('a dry run saves nothing, an import invites, and a second run adds only what is new', async ({
  server,
  cli,
}) => {
  const before = await everyStoredValue(server);
  expect(await cli.import(ROSTER, '--dry-run')).toMatchObject([
    { code: null },
    { code: null },
    { code: null },
  ]);
  expect(await everyStoredValue(server)).toBe(before);

  const invitations = await cli.import(ROSTER);
  expect(invitations).toMatchObject([
    { name: '=Mei Tan', email: 'mei@example.com', role: 'resident', unit: '007', gate: null },
    { unit: 'B-12' },
    { role: 'guard', unit: null, gate: 'South Gate' },
  ]);
  const joined = await server.anyone.post('/v1/join', {
    code: invitations[0].code,
    password: PASSWORD,
  });
  expect(joined.body.account.unit.label).toBe('007');

  await cli.json('close', '--email', 'lena@example.com');
  const { stdout } = await cli.print([...ROSTER, '007,=Rui Tan,rui@example.com,resident,']);
  expect(stdout).toMatch(
    /^\ufeffname,email,role,unit,gate,code,link\r\n'=Rui Tan,rui@example.com,resident,007,,\w{8},http.*\r\n$/,
  );
  expect(await server.rows('units')).toHaveLength(3);

  const renewed = await cli.import(ROSTER, '--renew');
  expect(renewed.map(({ email }) => email)).toEqual(['ivo@example.com']);
  expect((await server.anyone.post('/v1/invitation-previews', invitations[1])).code).toBe(
    'invitation_invalid',
  );
  expect((await server.anyone.post('/v1/invitation-previews', renewed[0])).status).toBe(200);
});

test('one bad row stops the whole import', async ({ server, cli }) => {
  const { resident } = await addEstate(server);
  const before = await everyStoredValue(server);
  const { exitCode, stderr } = await cli.print([
    ...ROSTER,
    ',Al,al@example.com,guard,West Gate',
    `9,Bo,${resident.email},resident,`,
  ]);
  expect([exitCode, ...stderr.split('\n').slice(0, 2)]).toEqual([
    1,
    'Line 5, gate: This was not found.',
    'Line 6, email: This is already in use.',
  ]);
  expect(await everyStoredValue(server)).toBe(before);
});

test('the preview names skipped lines and units that look alike, and says when it is partial', async ({
  admin,
  cli,
  resident,
}) => {
  const units = ['b12', 'B 12', '1-12', '11-2', ...Array.from({ length: 50 }, (_, index) => index)];
  const rows = units.map((unit, index) => `${unit},Al,al${index}@example.com,resident,`);
  const roster = [`B-12,Ana,${resident.email},resident,`, rows[0], ...rows];
  const { text } = await admin.upload(csv(roster));
  expect([...text.matchAll(/<li>(.*?)<\/li>/g)].map(([, line]) => line)).toEqual([
    'B-12 · b12 · B 12',
    `Line 2: Ana · ${resident.email} · Already here, and left as they are.`,
    'Line 4: Al · al0@example.com · This appears more than once.',
  ]);
  expect(text).toContain('The first 50 of 54');
  expect((await cli.print(roster)).stderr).toMatch(/B-12 · b12 · B 12\nLine 2: .*\nLine 4: /);
});

test('the console reports bad rows and a file past the limit', async ({ admin }) => {
  expect(await admin.upload(csv([',Al,al@example.com,guard,West Gate']))).toMatchObject({
    status: 400,
    text: expect.stringContaining('Line 2, gate: This was not found.'),
  });
  expect((await admin.upload('x'.repeat(5 * 1024 * 1024 + 1))).text).toContain('the limit of 5 MB');
});
