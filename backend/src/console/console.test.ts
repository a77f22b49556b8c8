import { DAY, HOUR } from '@estate-pass/contract';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { clientFor, PASSWORD } from '../../test/client';
import { addConsoleUser, consoleClient } from '../../test/console-client';
import { addEstate } from '../../test/estate';
import { everyStoredValue, test } from '../../test/fixtures';
import { addAdministrator } from '../people/actions/lifecycle';
import { addClaim, addRequest } from '../units/actions/records';

const PAGES = [
  'people',
  'places',
  'claims',
  'requests',
  'inside',
  'log',
  'log?q=private',
  'import',
  'log/export',
];
const exported = async (admin, query = '') =>
  parse((await admin.get(`log/export?${query}`)).text, { columns: true });

test("the console and the app do not take each other's sessions, passwords or codes", async ({
  server,
  estate,
  admin,
  guard,
  resident,
}) => {
  for (const token of ['', guard.token, resident.token]) {
    const stranger = consoleClient(server.url);
    stranger.cookies.set('console_session', token);
    for (const page of PAGES) {
      expect(
        (await stranger.get(page, { headers: { authorization: `Bearer ${token}` } })).location,
      ).toBe('/console/sign-in');
    }
    await stranger.get('sign-in');
    expect(
      (await stranger.post('sign-in', { email: resident.email, password: PASSWORD })).status,
    ).toBe(401);
  }
  expect(
    (await clientFor(server.url, admin.cookies.get('console_session')).get('/v1/me')).status,
  ).toBe(401);
  expect(
    (await server.anyone.post('/v1/sessions', { email: admin.email, password: PASSWORD })).status,
  ).toBe(401);

  const { code } = await estate.act(addAdministrator, { name: 'Dana Cole', email: admin.email });
  expect((await server.anyone.post('/v1/join', { code, password: PASSWORD })).code).toBe(
    'invitation_invalid',
  );
  expect((await admin.get('people')).location).toBe('/console/sign-in');
});

test('sign-in is throttled, its cookie is guarded, and it lasts twelve hours', async ({
  server,
  admin,
}) => {
  const browser = consoleClient(server.url);
  await browser.get('sign-in');
  const signIn = (password) => browser.post('sign-in', { email: admin.email, password });
  expect((await signIn(PASSWORD)).headers.get('set-cookie')).toMatch(
    /Path=\/console; HttpOnly; SameSite=Lax/,
  );
  for (let tries = 0; tries < 10; tries += 1)
    await server.anyone.post('/v1/sessions', { email: admin.email, password: 'wrong' });
  expect((await signIn(PASSWORD)).status).toBe(303);
  for (let tries = 0; tries < 10; tries += 1) await signIn('wrong-password');
  expect((await signIn(PASSWORD)).status).toBe(429);
  await browser.post('sign-out');
  expect([(await browser.get('people')).status, (await admin.get('people')).status]).toEqual([
    303, 200,
  ]);
  server.advance(12 * HOUR);
  expect((await admin.get('people')).status).toBe(303);
});

test('a form without its token, or from another site, changes nothing', async ({
  server,
  admin,
}) => {
  expect((await admin.post('places/gates', { name: 'Forged', _csrf: 'guess' })).status).toBe(403);
  expect(
    (await admin.post('places/gates', { name: 'Forged' }, { 'sec-fetch-site': 'same-site' }))
      .status,
  ).toBe(403);
  expect(await everyStoredValue(server)).not.toContain('Forged');
});

test('an administrator reaches nothing of another community', async ({
  server,
  estate,
  guard,
  resident,
}) => {
  const { unit, north } = estate;
  const claim = await estate.act(addClaim, { unit, title: 'Private leak' });
  const request = await estate.act(addRequest, {
    unit,
    tenant_name: 'Ivo',
    subject: 'Private parking',
    body: 'May I?',
  });
  await guard.checkIn(await estate.newPass({ visitor_name: 'Private visitor' }));
  const other = await addEstate(server, { name: 'Elm Park' });
  const outsider = await addConsoleUser(server, other);
  for (const page of PAGES)
    expect((await outsider.get(page)).text).not.toMatch(
      new RegExp(`Private|${resident.email}|${north}`),
    );

  const before = await everyStoredValue(server);
  for (const page of [`people/${resident.id}`, `claims/${claim}`, `requests/${request}`]) {
    expect([page, (await outsider.get(page)).status]).toEqual([page, 404]);
  }
  const fields = {
    name: 'X',
    label: 'X',
    body: 'X',
    status: 'resolved',
    confirmed: 'on',
    gate: other.south,
  };
  for (const form of [
    ...['reissue', 'close', 'move', 'details'].map((action) => `people/${guard.id}/${action}`),
    ...['', '/activate', '/deactivate'].map((action) => `places/gates/${estate.south}${action}`),
    `places/units/${unit}`,
    `claims/${claim}/status`,
    `claims/${claim}/messages`,
    `requests/${request}/messages`,
  ]) {
    expect([form, (await outsider.post(form, fields)).status]).toEqual([form, 404]);
  }
  expect((await outsider.post(`people/${other.guard.id}/move`, { gate: north })).status).toBe(400);
  expect(
    (await outsider.post('people/guards', { name: 'X', email: 'x@example.com', gate: north }))
      .status,
  ).toBe(400);
  expect((await outsider.get(`log/export?gate=${north}`)).status).toBe(400);
  expect(await everyStoredValue(server)).toBe(before);
});

test('a gate in use cannot be deactivated, and a deactivated one admits nobody', async ({
  estate,
  admin,
  guard,
  resident,
}) => {
  const deactivate = () => admin.post(`places/gates/${estate.north}/deactivate`);
  const pass = await estate.newPass();
  expect((await deactivate()).text).toContain('This gate has open passes or someone inside.');
  await guard.checkIn(pass);
  expect((await deactivate()).status).toBe(409);
  await guard.checkOut(pass);
  expect((await deactivate()).text).toContain('these guards work here: Sam Okoro');
  const confirmed = await admin.post(`places/gates/${estate.north}/deactivate`, {
    confirmed: 'on',
  });
  expect(confirmed.status).toBe(303);

  expect(await resident.items('/v1/gates')).toEqual([{ id: estate.south, name: 'South Gate' }]);
  expect((await resident.post('/v1/passes', estate.passInput())).code).toBe('invalid_input');
  expect((await guard.post('/v1/gate/walk-ups', estate.walkUpInput())).code).toBe('gate_inactive');
  await admin.post(`places/gates/${estate.north}/activate`);
  expect(await resident.items('/v1/gates')).toHaveLength(2);
});

test('renames and moves reach the app, and are audited', async ({
  server,
  estate,
  admin,
  guard,
  resident,
}) => {
  const earlier = (await server.rows('audit_entries')).length;
  expect((await admin.post(`places/units/${estate.unit}`, { label: 'a-3' })).text).toContain(
    'This is already in use.',
  );
  await admin.post(`places/units/${estate.unit}`, { label: '007' });
  await admin.post(`places/gates/${estate.south}`, { name: 'Lake Gate' });
  await admin.post(`people/${guard.id}/move`, { gate: estate.south });
  await admin.get('log/export');
  expect((await resident.get('/v1/me')).body.unit.label).toBe('007');
  expect((await guard.get('/v1/me')).body.gate.name).toBe('Lake Gate');
  const entries = (await server.rows('audit_entries')).slice(earlier);
  expect(entries.map(({ action }) => action)).toEqual([
    'unit_renamed',
    'gate_renamed',
    'guard_moved',
    'log_exported',
  ]);
  expect(entries.every(({ actor_id }) => actor_id !== null)).toBe(true);
});

test('search finds people by name, email or unit, and markup stays text', async ({
  estate,
  admin,
}) => {
  await estate.invite({
    role: 'resident',
    name: '<b>Lucía</b> Díaz',
    email: 'ld@example.com',
    unit: estate.otherUnit,
  });
  for (const query of ['DIAZ', 'ld@', 'a-3']) {
    const { text } = await admin.get(`people?q=${query}`);
    expect(text).toContain('&lt;b&gt;Lucía&lt;/b&gt; Díaz');
    expect(text).not.toContain('Ana Reis');
  }
  expect((await admin.get('people?q=%25')).text).toContain('Nothing matches that search.');
});

test("the log filters by the community's dates, gate and unit, and exports safely", async ({
  server,
}) => {
  const estate = await addEstate(server, { time_zone: 'America/Los_Angeles' });
  server.setTime('2027-03-04T23:59:59.999-08:00');
  const pass = await estate.newPass({
    visitor_name: '=1+1',
    plate: 'A;=2',
    visitor_phone: '555-MARKER',
  });
  await estate.guard.checkIn(pass);
  server.advance(1);
  await (
    await estate.addGuard({ gate: estate.south })
  ).post('/v1/gate/walk-ups', estate.walkUpInput({ unit_id: estate.otherUnit }));
  const admin = await addConsoleUser(server, estate);
  const visitors = async (query) =>
    (await exported(admin, query)).map((row) => row['Visitor name']);

  expect(await visitors()).toEqual(["'=1+1", 'Omar Bello']);
  for (const query of ['to=2027-03-04', `gate=${estate.north}`, 'unit=b-12'])
    expect(await visitors(query)).toEqual(["'=1+1"]);
  expect(await visitors('from=2027-03-05&to=2027-03-05')).toEqual(['Omar Bello']);
  const { text } = await admin.get('log/export');
  expect(text).toContain('2027-03-04 23:59:59,North Gate,Checked in');
  expect(text).toContain('"A;=2"');
  expect(text).not.toMatch(new RegExp(`MARKER|${pass.pin}`));
  expect(await admin.get('log?from=2027-02-30')).toMatchObject({
    status: 400,
    text: expect.stringContaining('Enter a date'),
  });
});

test('an export longer than one batch has every event once', async ({ server, estate, guard }) => {
  for (let index = 0; index < 520; index += 1) {
    await guard.post('/v1/gate/notes', { note: `Note ${index}` });
    server.advance(DAY / 100);
  }
  const notes = (await exported(await addConsoleUser(server, estate))).map((row) => row.Note);
  expect(notes).toEqual(Array.from({ length: 520 }, (_, index) => `Note ${index}`));
});

test('a unit is added, and a resident and a guard are invited by code', async ({
  server,
  estate,
  admin,
}) => {
  await admin.post('places/units', { label: 'C-7' });
  for (const [form, fields, account] of [
    ['residents', { unit: 'c-7' }, { role: 'resident', unit: { label: 'C-7' } }],
    ['guards', { gate: estate.south }, { role: 'guard', gate: { name: 'South Gate' } }],
  ]) {
    const { text } = await admin.post(`people/${form}`, {
      name: 'Mei Tan',
      email: `${form}@example.com`,
      ...fields,
    });
    const code = /id="code">(\w{8})</.exec(text)[1];
    expect(
      (await server.anyone.post('/v1/join', { code, password: PASSWORD })).body.account,
    ).toMatchObject(account);
  }
});
