import { DAY } from '@estate-pass/contract';
import { expect } from 'vitest';
import { PASSWORD } from '../../test/client';
import { addConsoleUser } from '../../test/console-client';
import { everyStoredValue, test } from '../../test/fixtures';
import { addClaim } from '../units/actions/records';

const tokenOf = ({ text }) => /name="_csrf" value="([^"]+)"/.exec(text)[1];

test('no form acts twice when it is sent again, but a new page acts anew', async ({
  server,
  estate,
  admin,
  guard,
}) => {
  const claim = await estate.act(addClaim, { unit: estate.unit, title: 'Leak' });
  const roster = Buffer.from('unit,name,email\n7,Mei,mei@example.com').toString('base64url');
  for (const [form, fields] of [
    [`people/${guard.id}/reissue`, {}],
    ['people/guards', { name: 'Al', email: 'al@example.com', gate: estate.south }],
    ['import', { roster, renew: 'on' }],
    ['claims', { unit: 'B-12', title: 'Roof' }],
    [`claims/${claim}/messages`, { body: 'Friday' }],
  ]) {
    const send = (_csrf) => admin.post(form, { ...fields, _csrf });
    const token = tokenOf(await admin.get('people'));
    const first = await send(token);
    const stored = await everyStoredValue(server);
    const second = await send(token);
    expect([form, second.status, second.location]).toEqual([form, first.status, first.location]);
    expect(await everyStoredValue(server)).toBe(stored);
    if (form === 'people/guards') continue;
    await send(tokenOf(await admin.get('people')));
    expect(await everyStoredValue(server)).not.toBe(stored);
  }
});

test('inviting to a new unit says so, and can add it', async ({ server, admin }) => {
  const invitation = { name: 'Mei', email: 'mei@example.com', unit: 'C-7' };
  expect((await admin.post('people/residents', invitation)).text).toMatch(
    /No unit has this label.*Add this unit/,
  );
  expect((await admin.post('people/residents', { ...invitation, add_unit: 'on' })).text).toContain(
    'id="code"',
  );
  expect(await server.rows('units')).toHaveLength(3);
});

test('those who have not joined are listed, and a lapsed invitation says so', async ({
  server,
  estate,
}) => {
  await estate.invite({ role: 'guard', name: 'Early', gate: estate.north });
  server.advance(7 * DAY);
  await estate.invite({ role: 'guard', name: 'Recent', gate: estate.north });
  const { text } = await (await addConsoleUser(server, estate)).get('people?show=not_joined');
  expect(text).toMatch(/Recent.*>Invited<.*Early.*>Invitation expired</);
  expect(text).not.toContain('Ana Reis');
});

test('a name and an email are corrected everywhere, and access stays', async ({
  server,
  estate,
  admin,
  resident,
  guard,
}) => {
  await guard.checkIn(await estate.newPass());
  const correct = (email) =>
    admin.post(`people/${resident.id}/details`, { name: 'Anna Reyes', email });
  expect((await correct(guard.email)).text).toContain('This is already in use.');
  await correct('Anna@example.com');
  expect((await resident.get('/v1/me')).body.display_name).toBe('Anna Reyes');
  expect(
    (await server.anyone.post('/v1/sessions', { email: 'anna@example.com', password: PASSWORD }))
      .status,
  ).toBe(200);
  for (const page of ['people?q=reyes', 'log?q=reyes'])
    expect((await admin.get(page)).text).toContain('Anna Reyes');
});

test('a claim just answered comes first, and paging misses none', async ({
  server,
  estate,
  admin,
  resident,
}) => {
  const ids = [];
  for (let count = 0; count < 55; count += 1)
    ids.push(await estate.act(addClaim, { unit: estate.unit, title: `Claim ${count}` }));
  server.advance(1);
  await resident.post(`/v1/unit/claims/${ids[0]}/messages`, { body: 'Any news?' });
  expect(/>Claim \d+</.exec((await admin.get('claims')).text)[0]).toBe('>Claim 0<');
  const first = (await resident.get('/v1/unit/claims')).body;
  const rest = await resident.items(`/v1/unit/claims?cursor=${first.next_cursor}`);
  expect([...first.items, ...rest].map(({ id }) => id)).toEqual([
    ids[0],
    ...ids.slice(1).reverse(),
  ]);
});

test('a refused rename gives its reason, on whatever page the unit was found', async ({
  estate,
  admin,
}) => {
  for (let count = 0; count < 50; count += 1)
    await admin.post('places/units', { label: `A-1${count}` });
  const rename = (query) => admin.post(`places/units/${estate.unit}${query}`, { label: 'a-3' });
  expect((await rename('')).text).toMatch(/role="alert">[^<]*This is already in use./);
  expect((await rename('?q=b12')).text).toMatch(
    /autofocus.*value="a-3".*class="problem">This is already in use./,
  );
});

test('an error page has a way back', async ({ admin }) => {
  for (const page of ['nowhere', 'people/nobody'])
    expect(await admin.get(page)).toMatchObject({
      status: 404,
      text: expect.stringContaining('href="/console"'),
    });
});
