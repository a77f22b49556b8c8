import { writeFileSync } from 'node:fs';
import { join as joinPath } from 'node:path';
import fc from 'fast-check';
import { expect } from 'vitest';
import { COMMAND } from '../../../scripts/build-command';
import { clientFor, PASSWORD } from '../../test/client';
import { commandLine } from '../../test/command';
import { everyStoredValue, tally, test } from '../../test/fixtures';
import { addUnit } from '../communities/actions';
import { addClaim, addRequest } from '../units/actions/records';
import { closeAccount } from './actions/lifecycle';

const LISTS = ['passes', 'household', 'unit/claims', 'unit/requests', 'unit/events'];
const counts = (resident) =>
  Promise.all(LISTS.map(async (list) => (await resident.items(`/v1/${list}`)).length));
const NOTHING = [0, 0, 0, 0, 0];

const tryToJoin = (server, { code }) =>
  server.anyone.post('/v1/join', { code, password: PASSWORD });
const join = async (server, invitation) =>
  clientFor(server.url, (await tryToJoin(server, invitation)).body.token);
const codeOn = ({ text }) => ({ code: /id="code">(\w{8})</.exec(text)[1] });

async function invite(server, estate, name, unit = estate.unit) {
  const invitation = await estate.invite({ role: 'resident', name, unit });
  const { id } = (await server.rows('accounts')).find(({ email }) => email === invitation.email);
  return { ...invitation, id };
}

async function addRecords(estate, unit = estate.unit) {
  await estate.guard.post('/v1/gate/walk-ups', estate.walkUpInput({ unit_id: unit }));
  return {
    claim: await estate.act(addClaim, { unit, title: 'Unpaid dues' }),
    request: await estate.act(addRequest, { unit, tenant_name: 'Ivo', subject: 'Rent', body: '?' }),
  };
}

async function makeThings(estate, host) {
  await host.post('/v1/household', { name: 'Rui', relation: 'Son' });
  const pass = await estate.newPass({ host });
  await estate.guard.checkIn(pass);
  return pass;
}

test('a buyer sees nothing of a seller who never joined', async ({ server, estate }) => {
  const seller = await invite(server, estate, 'Seller', estate.otherUnit);
  const { claim } = await addRecords(estate, estate.otherUnit);
  const invitation = await invite(server, estate, 'Buyer', estate.otherUnit);
  await estate.act(closeAccount, seller.id);
  const buyer = await join(server, invitation);
  expect(await counts(buyer)).toEqual(NOTHING);
  expect((await buyer.get(`/v1/unit/claims/${claim}`)).status).toBe(404);

  await addRecords(estate, estate.otherUnit);
  expect(await counts(buyer)).toEqual([0, 0, 1, 1, 1]);
});

test("a leaver's partner cannot join the next household, until an administrator vouches", async ({
  server,
  estate,
  resident,
  admin,
}) => {
  const partner = await invite(server, estate, 'Partner');
  await resident.delete('/v1/me');
  const invitation = await invite(server, estate, 'Buyer');
  expect((await tryToJoin(server, partner)).code).toBe('invitation_invalid');
  await estate.newPass({ host: await join(server, invitation) });
  expect((await tryToJoin(server, partner)).code).toBe('invitation_invalid');

  await admin.post('people/residents', { name: 'Son', email: 'son@example.com', unit: 'B-12' });
  await admin.post('people/newcomers', {
    name: 'Son',
    email: 'son@example.com',
    unit: 'B-12',
    household: 'stays',
  });
  expect((await tryToJoin(server, partner)).code).toBe('invitation_invalid');
  expect((await admin.get(`people/${partner.id}`)).text).toContain('Needs a new code');
  const vouched = await join(server, codeOn(await admin.post(`people/${partner.id}/reissue`)));
  expect(await vouched.items('/v1/passes')).toHaveLength(1);
});

test('of two invitations that outlive a household, one takes the unit', async ({
  server,
  estate,
  resident,
}) => {
  const invitations = [await invite(server, estate, 'One'), await invite(server, estate, 'Two')];
  await estate.act(closeAccount, resident.id);
  const answers = await Promise.all(invitations.map((one) => tryToJoin(server, one)));
  expect(tally(answers)).toEqual({ ok: 1, invitation_invalid: 1 });
});

test('a walk-up to an empty unit is not shown to its next resident', async ({ estate, guard }) => {
  const input = estate.walkUpInput({ unit_id: estate.otherUnit });
  const visit = (await guard.post('/v1/gate/walk-ups', input)).body;
  const next = await estate.addResident({ unit: estate.otherUnit });
  await guard.checkOut(visit);
  expect(await counts(next)).toEqual(NOTHING);
  expect(await guard.items('/v1/gate/log')).toHaveLength(2);
});

test('closing asks who stays, and they keep only what they made', async ({
  server,
  estate,
  guard,
  resident,
  admin,
}) => {
  const leaversPass = await makeThings(estate, resident);
  await addRecords(estate);
  const partner = await invite(server, estate, 'Paula Partner');
  const buyer = await estate.addResident({ name: 'Bea Buyer' });
  const ownPass = await makeThings(estate, buyer);

  const page = `people/${resident.id}`;
  expect((await admin.get(page)).text).toMatch(
    /Paula Partner · \S+ · Invited.*Bea Buyer · \S+ · Active.*Is this household moving out\?/,
  );
  expect((await admin.post(`${page}/close`, { confirmed: 'on' })).status).toBe(400);
  await admin.post(`${page}/close`, {
    confirmed: 'on',
    household: 'moves_out',
    stays: buyer.email,
  });

  expect(await counts(buyer)).toEqual([1, 1, 0, 0, 1]);
  expect((await tryToJoin(server, partner)).code).toBe('invitation_invalid');
  const { heard } = await buyer.listen();
  for (const pass of [leaversPass, ownPass]) await guard.checkOut(pass);
  await expect.poll(() => heard).toEqual([['pass:checked_out', { pass_id: ownPass.id }]]);
  expect(await counts(buyer)).toEqual([1, 1, 0, 0, 2]);
});

test.for([
  ['stays', [1, 1, 1, 1, 2], 200],
  ['moves_out', NOTHING, 401],
])(
  'inviting to a lived-in unit asks first: the household %s',
  async ([household, seen, status], { server, estate, resident, admin }) => {
    await makeThings(estate, resident);
    await addRecords(estate);
    const newcomer = { name: 'Mei Tan', email: 'mei@example.com', unit: 'b-12' };
    expect((await admin.post('people/residents', newcomer)).text).toContain(resident.email);
    expect(await everyStoredValue(server)).not.toContain(newcomer.email);

    const page = await admin.post('people/newcomers', { ...newcomer, household });
    expect(await counts(await join(server, codeOn(page)))).toEqual(seen);
    expect((await resident.get('/v1/me')).status).toBe(status);
  },
);

test('an answer does not close someone who came after the question', async ({
  estate,
  resident,
  admin,
}) => {
  await estate.addResident();
  await admin.get(`people/${resident.id}`);
  const latecomer = await estate.addResident({ name: 'Lars Late' });
  const answer = { confirmed: 'on', household: 'moves_out' };
  expect(await admin.post(`people/${resident.id}/close`, answer)).toMatchObject({
    status: 409,
    text: expect.stringMatching(/have changed.*Lars Late/),
  });
  for (const person of [resident, latecomer]) expect((await person.get('/v1/me')).status).toBe(200);
});

test("a former household's record is marked, takes no reply, and can be handed over", async ({
  server,
  estate,
  resident,
  admin,
}) => {
  const records = await addRecords(estate);
  await estate.act(closeAccount, resident.id);
  const next = await estate.addResident();
  for (const [kind, id] of Object.entries(records)) {
    const page = `${kind}s/${id}`;
    expect((await admin.get(`${kind}s`)).text).toContain('B-12 · Former household');
    expect((await admin.get(page)).text).not.toContain('Send reply');
    expect(await admin.post(`${page}/messages`, { body: 'Typed earlier' })).toMatchObject({
      status: 409,
      text: expect.stringMatching(/Not sent.*Typed earlier/),
    });
    expect(await everyStoredValue(server)).not.toContain('Typed earlier');

    await admin.post(`${page}/hand-over`);
    await admin.post(`${page}/messages`, { body: 'Yours now' });
    expect((await next.get(`/v1/unit/${page}`)).body.messages).toMatchObject([
      { body: 'Yours now' },
    ]);
  }
});

test("the console erases a closed resident's data, and nobody else's", async ({
  server,
  estate,
  guard,
  admin,
}) => {
  const host = await estate.addResident({ name: 'MARKER', email: 'marker@example.com' });
  await host.post('/v1/household', { name: 'MARKER', relation: 'Son' });
  await guard.checkIn(await estate.newPass({ host, visitor_name: 'MARKER', plate: 'MARKER' }));
  const erase = async ({ id }) =>
    (await admin.post(`people/${id}/erase`, { confirmed: 'on' })).status;
  expect(await erase(host)).toBe(409);
  for (const { id } of [host, guard]) await estate.act(closeAccount, id);
  expect([await erase(guard), await erase(host)]).toEqual([409, 303]);
  expect(await everyStoredValue(server)).not.toMatch(/marker/i);
});

test("the command line and the roster preview name the unit's people", async ({
  server,
  estate,
  resident,
  admin,
}) => {
  const roster = 'unit,name,email,role\nB-12,Ivo Costa,ivo@example.com,resident';
  expect((await admin.upload(roster)).text).toContain(`B-12: Ana Reis · ${resident.email}`);
  server.setTime(Date.now());
  const cli = commandLine(COMMAND, server.environment);
  const file = joinPath(server.environment.DATA_DIR, 'roster.csv');
  writeFileSync(file, roster);
  const ana = `Ana Reis <${resident.email}>, joined`;
  const within = ['--community', estate.id];
  expect((await cli.run('import', ...within, '--dry-run', file)).stderr).toContain(ana);

  await addRecords(estate);
  const invite = (email, ...flags) =>
    cli.json(
      ...`invite --role resident --name Mei --email ${email} --unit ${estate.unit}`.split(' '),
      ...within,
      ...flags,
    );
  const invitation = await invite('mei@example.com');
  expect(invitation.others).toEqual([ana]);
  const buyer = await join(server, invitation);
  const close = ['close', '--email', resident.email, '--moving-out', '--stays'];
  expect((await cli.run(...close, 'mai@example.com')).stderr).toBe(
    '--stays: This person is not in that unit.\n',
  );
  expect((await cli.run(...close, 'Mei@example.com')).stdout).toContain(
    'others: Mei <mei@example.com>, joined',
  );
  expect(await counts(buyer)).toEqual(NOTHING);

  expect(await invite('next@example.com', '--moving-out')).not.toHaveProperty('others');
  expect((await buyer.get('/v1/me')).status).toBe(401);
});

test('whatever the order of invitations, joins and closures, no record outlives its household', async ({
  server,
  estate,
}) => {
  const step = fc.tuple(fc.constantFrom('invite', 'invite', 'join', 'join', 'close'), fc.nat(5));
  let checked = 0;
  const moves = fc.asyncProperty(
    fc.noBias(fc.array(step, { minLength: 14, maxLength: 14 })),
    async (steps) => {
      const unit = (await estate.act(addUnit, { label: `U-${(checked += 1)}` })).id;
      let people = [];
      // The claims made since the last time that a closure left no joined resident.
      let current = [];
      for (const [move, index] of steps) {
        const person = people[index % people.length];
        if (move === 'invite') people.push(await invite(server, estate, 'Someone', unit));
        if (move === 'join' && person && !person.client) {
          const { body, status } = await tryToJoin(server, person);
          if (status === 200) person.client = clientFor(server.url, body.token);
          else expect(person.outlivedAHousehold).toBe(true);
        }
        if (move === 'close' && person) {
          await estate.act(closeAccount, person.id);
          people = people.filter((one) => one !== person);
          const wasMember = person.client || !person.outlivedAHousehold;
          if (wasMember && !people.some(({ client }) => client)) {
            current = [];
            for (const one of people) one.outlivedAHousehold = true;
          }
        }
        current.unshift(await estate.act(addClaim, { unit, title: 'Claim' }));
        for (const { client } of people.filter((one) => one.client)) {
          expect((await client.items('/v1/unit/claims')).map(({ id }) => id)).toEqual(current);
        }
      }
    },
  );
  await fc.assert(moves, { seed: 11, numRuns: 15, endOnFailure: true });
});
