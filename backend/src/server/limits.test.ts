import { DAY, routes } from '@estate-pass/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addEstate, startTestServer } from '../../test/estate';
import { tally, test, times } from '../../test/fixtures';
import { addClaim } from '../units/actions/records';

test('text is taken up to its limit, and refused past it with the limit', async ({
  server,
  estate,
  guard,
  resident,
}) => {
  const thread = `/v1/unit/claims/${await estate.act(addClaim, { unit: estate.unit, title: 'Leak' })}/messages`;
  const { code } = await estate.invite({ role: 'guard', name: 'Lena', gate: estate.south });
  for (const [client, path, body, limits] of [
    [
      resident,
      '/v1/passes',
      estate.passInput(),
      { visitor_name: 120, visitor_phone: 120, plate: 120, vehicle_desc: 2000 },
    ],
    [
      resident,
      '/v1/household',
      { name: 'Rui', relation: 'Son' },
      { name: 120, relation: 120, plate: 120 },
    ],
    [resident, thread, {}, { body: 2000 }],
    [
      guard,
      '/v1/gate/walk-ups',
      estate.walkUpInput(),
      { visitor_name: 120, plate: 120, reason: 2000 },
    ],
    [guard, '/v1/gate/notes', {}, { note: 2000 }],
    [server.anyone, '/v1/join', { code }, { password: 256 }],
  ]) {
    for (const [field, limit] of Object.entries(limits)) {
      const send = (length) => client.post(path, { ...body, [field]: 'é'.repeat(length) });
      expect((await send(limit + 1)).body.error.message).toBe(
        `${field}: Use at most ${limit} characters.`,
      );
      expect((await send(limit)).status).toBe(200);
    }
  }
});

test('a body over 64 KB is refused', async ({ guard }) => {
  const answer = await guard.post('/v1/gate/notes', { note: 'x'.repeat(64 * 1024) });
  expect([answer.status, answer.body.error.message]).toEqual([
    413,
    'The request is larger than the limit of 64 KB.',
  ]);
});

test('a unit has at most 1,000 open passes, even when its residents race', async ({
  server,
  estate,
  resident,
}) => {
  await estate.addPassesLike(await estate.newPass(), 997);
  const hosts = [resident, await estate.addResident(), await estate.addResident()];
  const answers = await times(6, (index) =>
    hosts[index % 3].post('/v1/passes', estate.passInput()),
  );
  expect(tally(answers)).toEqual({ ok: 2, too_many_passes: 4 });
  expect(answers.find(({ code }) => code).body.error.message).toBe(
    'A unit can have at most 1000 open passes.',
  );
  server.advance(DAY);
  expect((await resident.post('/v1/passes', estate.passInput())).status).toBe(200);
});

test('an account gets 600 reads a minute by default, which leave its writes alone', async ({
  onTestFinished,
}) => {
  const server = await startTestServer({ env: { RATE_LIMIT_PER_MINUTE: '' } });
  onTestFinished(server.close);
  const { guard, resident } = await addEstate(server);
  await times(10, async () => {
    for (let count = 0; count < 60; count += 1)
      expect((await guard.get('/v1/me')).status).toBe(200);
  });
  const refused = await guard.get('/v1/me');
  expect([
    refused.status,
    refused.body.error.details.limit,
    refused.headers.has('retry-after'),
  ]).toEqual([429, 600, true]);
  expect((await guard.post('/v1/gate/notes', { note: 'Still here' })).status).toBe(200);
  expect((await resident.get('/v1/me')).status).toBe(200);
});

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '\0',
    '\ud800',
    1e308,
    -1,
    '9999-12-31T23:59Z',
    '0000-01-01T00:00+99:99',
    '2027-03-03T24:00Z',
    { constructor: 1 },
  ),
);

test('no malformed request gives a 500', async ({ server, estate, guard, resident, admin }) => {
  const pass = await estate.newPass();
  const good = {
    ...estate.passInput(),
    ...estate.walkUpInput(),
    pin: pass.pin,
    revision: 1,
    visit_id: pass.id,
    note: 'x',
    name: 'x',
    relation: 'x',
    code: 'x',
    email: 'x@example.com',
    password: 'ten-chars!',
  };
  const targets = Object.entries(routes).filter(
    ([name]) => !['signOut', 'deleteAccount'].includes(name),
  );
  const request = fc.record({
    target: fc.constantFrom(...targets),
    pick: fc.nat(),
    value: oddValue,
    text: fc.constantFrom(
      pass.id,
      '%00',
      '%E0%A4%A',
      'constructor',
      `9:${pass.id}`,
      "'",
      'x'.repeat(700),
      'a&cursor=b',
    ),
    body: fc.constantFrom(
      undefined,
      undefined,
      undefined,
      '{',
      'null',
      '[]',
      '"x"',
      '{"__proto__":{"a":1},"constructor":{}}',
    ),
    type: fc.constantFrom(
      'application/json',
      'application/json',
      'application/json',
      'text/plain',
      'a/b;;',
    ),
  });
  const property = fc.asyncProperty(
    fc.noBias(request),
    async ({ target: [, route], pick, value, text, body, type }) => {
      const names = Object.keys(route.body?.fields ?? { none: 1 });
      const response = await fetch(
        `${server.url}${route.path.replace(':id', text)}?cursor=${text}`,
        {
          method: route.method,
          headers: {
            authorization: `Bearer ${(route.role === 'guard' ? guard : resident).token}`,
            'content-type': type,
            'idempotency-key': text,
          },
          body:
            route.method === 'GET'
              ? undefined
              : (body ?? JSON.stringify({ ...good, [names[pick % names.length]]: value })),
        },
      );
      expect(response.status).toBeLessThan(500);
      if (!response.ok)
        expect((await response.json()).error.message).not.toMatch(
          /undefined|is not a function|\{\{/,
        );
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 1500, endOnFailure: true });

  for (const odd of [
    '%00',
    '%E0%A4%A',
    '-1',
    'x'.repeat(300),
    '2999-12-31',
    '1000-01-01',
    'a&q=b&code=c&cursor=d',
  ]) {
    for (const page of [
      'people',
      'places',
      'claims',
      'log',
      'log/export',
      'join',
      `people/${odd}`,
    ]) {
      for (const name of ['q', 'cursor', 'from', 'to', 'gate', 'unit', 'code']) {
        expect([page, name, odd, (await admin.get(`${page}?${name}=${odd}`)).status < 500]).toEqual(
          [page, name, odd, true],
        );
      }
    }
  }
  for (const form of [
    'people/residents',
    'people/guards',
    'places/units',
    'claims',
    'requests',
    'import',
    'import/preview',
    'join',
    'sign-in',
  ]) {
    expect([
      form,
      (await admin.post(form, { name: '\0', unit: '\0', roster: '!' })).status,
    ]).toEqual([form, 400]);
    const broken = await admin.get(form, {
      method: 'POST',
      headers: { 'content-type': 'multipart/form-data; boundary=x' },
      body: '--x\r\nbroken',
    });
    expect([form, broken.status < 500]).toEqual([form, true]);
  }
});
