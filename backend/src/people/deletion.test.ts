import { expect, vi } from 'vitest';
import { PASSWORD } from '../../test/client';
import { everyStoredValue, test } from '../../test/fixtures';
import { addClaim } from '../units/actions/records';
import { deleteResident } from './actions/deletion';
import { closeAccount } from './actions/lifecycle';

const deletionPage = (server, fields) =>
  fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams({ password: PASSWORD, confirmation: 'DELETE', ...fields }),
  });

test('a deletion leaves no marker in any table, and the visitor inside can still leave', async ({
  server,
  estate,
  guard,
  admin,
  resident: housemate,
}) => {
  const person = { name: 'MARKER Host', email: 'marker@example.com' };
  const marks = {
    visitor_name: 'MARKER Guest',
    visitor_phone: 'MARKER 555',
    plate: 'MARKER 1',
    vehicle_desc: 'MARKER van',
  };
  const earlier = await estate.addResident({ ...person, unit: estate.otherUnit });
  await estate.newPass({ host: earlier, ...marks });
  await estate.act(closeAccount, earlier.id);

  const host = await estate.addResident(person);
  const [inside, cancelled, unused] = await Promise.all(
    [1, 2, 3].map(() => estate.newPass({ host, ...marks })),
  );
  await guard.turnAway(inside, 'MARKER Guest was rude');
  await guard.undo((await guard.checkIn(inside)).body);
  await guard.checkIn(inside);
  await guard.undo((await guard.checkOut(inside)).body);
  await housemate.answer(cancelled, 'cancel');
  for (const action of ['patch', 'delete']) {
    const member = (
      await host.post('/v1/household', {
        name: 'MARKER Child',
        relation: 'MARKER',
        plate: 'MARKER 2',
      })
    ).body;
    await housemate.patch(`/v1/household/${member.id}`, { relation: 'Nephew' });
    if (action === 'delete') await housemate.delete(`/v1/household/${member.id}`);
  }
  const thread = `/v1/unit/claims/${await estate.act(addClaim, { unit: estate.unit, title: 'Leak' })}`;
  for (const author of [host, housemate])
    await author.post(`${thread}/messages`, { body: 'Noted' });
  expect(await everyStoredValue(server)).toMatch(/marker/i);

  expect((await host.delete('/v1/me')).status).toBe(200);
  expect(await everyStoredValue(server)).not.toMatch(/marker/i);
  expect((await host.get('/v1/me')).status).toBe(401);
  expect((await server.anyone.get(new URL(inside.link).pathname)).status).toBe(404);
  expect((await guard.lookUp(unused.pin)).code).toBe('pass_cancelled');
  expect((await guard.lookUp(inside.pin)).body).toMatchObject({
    action: 'check_out',
    pass: { host_name: null },
  });
  expect((await guard.checkOut(inside)).status).toBe(200);
  await guard.turnAway(unused);
  expect(await guard.items('/v1/gate/log')).toMatchObject(Array(8).fill({ former_resident: true }));
  expect((await admin.get('log?q=marker')).text).toContain('Nothing matches that search.');
  expect((await housemate.get(thread)).body.messages).toMatchObject([
    { author_name: null },
    { author_name: 'Ana Reis' },
  ]);
  expect((await estate.addResident(person)).email).toBe(person.email);
});

test("a housemate's writes that race a deletion leave no name behind", async ({
  server,
  estate,
  resident: housemate,
}) => {
  const claim = await estate.act(addClaim, { unit: estate.unit, title: 'Leak' });
  const reply = (author) => author.post(`/v1/unit/claims/${claim}/messages`, { body: 'Noted' });
  const another = await estate.addResident();
  for (let round = 0; round < 25; round += 1) {
    const host = await estate.addResident({ name: 'MARKER Host' });
    const member = (await host.post('/v1/household', { name: 'MARKER', relation: 'Son' })).body;
    await reply(host);
    let isDeleted = false;
    const keepOn = async (write) => {
      while (!isDeleted) await write();
    };
    await Promise.all([
      keepOn(() => housemate.patch(`/v1/household/${member.id}`, { relation: 'Nephew' })),
      keepOn(() => reply(another)),
      host.delete('/v1/me').then(() => (isDeleted = true)),
    ]);
    expect(JSON.stringify(await server.rows('idempotency_keys'))).not.toContain('MARKER');
  }
});

test('an erasure begins with the newest pass, and if cut short is finished by the next server', async ({
  server,
  estate,
  resident,
}) => {
  await estate.addPassesLike(await estate.newPass(), 50);
  const account = (await server.rows('accounts')).find(({ id }) => id === resident.id);
  const newest = await estate.newPass({ visitor_name: 'Noor Haddad' });
  const write = vi.fn().mockImplementationOnce(server.write).mockRejectedValue(new Error('Killed'));
  const dying = Object.assign(Object.create(server.platform), { write });
  await server.write((work) =>
    deleteResident({ ...work, afterwards: (job) => work.afterwards(() => job(dying)) }, account),
  );
  expect(await everyStoredValue(server)).not.toContain(newest.visitor_name);
  await server.restart();
  await server.chores.erase();
  expect(await everyStoredValue(server)).not.toMatch(/Guest|Lucía|Ana Reis/);
  expect(await server.rows('erasures')).toEqual([]);
});

test('the public page needs the password and the word, and is not for guards', async ({
  server,
  guard,
  resident,
}) => {
  const { email } = resident;
  for (const [fields, status] of [
    [{ email, confirmation: 'delete' }, 400],
    [{ email, password: 'wrong' }, 401],
    [{ email: guard.email }, 403],
  ]) {
    const answer = await deletionPage(server, fields);
    expect([answer.status, await answer.text()]).toEqual([
      status,
      expect.stringContaining(`value="${fields.email}"`),
    ]);
  }
  expect([(await resident.get('/v1/me')).status, (await guard.get('/v1/me')).status]).toEqual([
    200, 200,
  ]);
  expect(await (await deletionPage(server, { email })).text()).toContain(
    'Your account has been deleted.',
  );
  expect((await resident.get('/v1/me')).status).toBe(401);

  for (let tries = 0; tries < 9; tries += 1) await deletionPage(server, { email });
  expect((await deletionPage(server, { email })).status).toBe(429);
});

test("closing withdraws unused passes, and a vacant unit's past is hidden from the next resident", async ({
  server,
  estate,
  guard,
  resident,
}) => {
  const [unused, approved, inside] = [
    await estate.newPass(),
    await estate.newPass(),
    await estate.newPass(),
  ];
  await server.anyone.arrive(approved);
  await resident.answer(approved, 'approve');
  await guard.checkIn(inside);
  await resident.post('/v1/household', { name: 'Rui', relation: 'Son' });
  await estate.act(addClaim, { unit: estate.unit, title: 'Leak' });
  const housemate = await estate.addResident();

  await estate.act(closeAccount, resident.id);
  expect([(await guard.lookUp(unused.pin)).code, (await guard.lookUp(approved.pin)).code]).toEqual([
    'pass_cancelled',
    'pass_expired',
  ]);
  expect(await housemate.items('/v1/passes')).toHaveLength(3);

  await estate.act(closeAccount, housemate.id);
  const newcomer = await estate.addResident();
  await guard.checkOut(inside);
  for (const list of ['passes', 'household', 'unit/claims', 'unit/events'])
    expect(await newcomer.items(`/v1/${list}`)).toEqual([]);
  expect((await newcomer.get(`/v1/passes/${inside.id}`)).status).toBe(404);
});
