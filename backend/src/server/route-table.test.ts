import { routes } from '@estate-pass/contract';
import Fastify from 'fastify';
import { expect } from 'vitest';
import { addEstate } from '../../test/estate';
import { test } from '../../test/fixtures';
import { openApiDocument } from '../http/openapi';
import { addClaim, addRequest } from '../units/actions/records';
import { api } from './api';

const table = Object.entries(routes);
const ANY_ID = '01900000-0000-7000-8000-000000000000';
const call = (client, route, body, id = ANY_ID) =>
  client.send(
    route.method,
    route.path.replace(':id', id),
    route.method === 'GET' ? undefined : body,
  );

test('every route refuses strangers and the wrong role', async ({ server, guard, resident }) => {
  for (const [name, route] of table.filter(([, { role }]) => role !== 'public')) {
    expect([name, (await call(server.anyone, route, {})).status]).toEqual([name, 401]);
    const intruder = { resident: guard, guard: resident }[route.role];
    if (intruder) expect([name, (await call(intruder, route, {})).status]).toEqual([name, 403]);
  }
});

test('a route with no role stops the start-up', async ({ server }) => {
  const app = Fastify().register(api, {
    platform: server.platform,
    table: { listLog: { ...routes.listLog, role: undefined } },
  });
  await expect(app.ready()).rejects.toThrow('Route listLog declares no role');
});

test("nothing that a guard receives, and no log line, holds a secret or another gate's pass", async ({
  server,
  estate,
  guard,
  southGuard,
  resident,
}) => {
  const { heard } = await guard.listen();
  const marked = (details) => estate.newPass({ visitor_phone: '+1 555 MARKER', ...details });
  const [open, inside, denied, edited] = [
    await marked(),
    await marked(),
    await marked(),
    await marked(),
  ];
  const south = await marked({ gate_id: estate.south, visitor_name: 'SOUTHERNER' });
  const foreign = await (await addEstate(server)).newPass({ visitor_name: 'FOREIGNER' });
  await server.anyone.arrive(denied);
  await resident.answer(denied, 'deny');
  await resident.patch(`/v1/passes/${edited.id}`, { party_size: 2 });
  const { event_id } = (await guard.checkIn(inside)).body;
  await southGuard.checkIn(south);
  const passes = [open, inside, denied, edited, south, foreign];

  const received = [];
  const reached = new Set();
  const guardRoutes = table.filter(
    ([name, { role }]) => ['guard', 'member'].includes(role) && name !== 'signOut',
  );
  for (const pass of passes) {
    await server.anyone.get(new URL(pass.link).pathname);
    const body = {
      ...estate.walkUpInput(),
      note: 'Note',
      pin: pass.pin,
      revision: 1,
      event_id,
    };
    for (const [name, route] of guardRoutes) {
      const answer = await call(guard, route, body, pass.id);
      received.push(answer.text);
      if (answer.status === 200) reached.add(name);
    }
  }
  const [exit] = (await guard.items('/v1/gate/log')).filter(({ withheld }) => withheld);
  for (const answer of [await guard.undo({ event_id: exit.id }), await guard.checkOut(south)])
    received.push(answer.text);
  received.push((await guard.get('/v1/gate/log')).text);
  expect(reached.size).toBe(guardRoutes.length);
  await expect.poll(() => heard.length).toBeGreaterThan(15);

  const secrets = passes.flatMap((pass) => [`"${pass.pin}"`, pass.link.slice(-32)]);
  for (const text of [received.join(), JSON.stringify(heard), server.logs.join()]) {
    for (const secret of [
      ...secrets,
      'MARKER',
      'visitor_phone',
      'SOUTHERNER',
      'FOREIGNER',
      south.id,
      foreign.id,
      guard.token,
    ]) {
      expect(text).not.toContain(secret);
    }
  }
});

test("another unit's or community's record answers 404 on every route", async ({
  server,
  estate,
  resident,
}) => {
  const { unit } = estate;
  const ids = {
    passes: (await estate.newPass()).id,
    household: (await resident.post('/v1/household', { name: 'Rui', relation: 'Son' })).body.id,
    claims: await estate.act(addClaim, { unit, title: 'Leak' }),
    requests: await estate.act(addRequest, {
      unit,
      tenant_name: 'Ivo',
      subject: 'Parking',
      body: 'May I?',
    }),
  };
  await estate.guard.post('/v1/gate/walk-ups', estate.walkUpInput());
  const strangers = [
    await estate.addResident({ unit: estate.otherUnit }),
    (await addEstate(server)).resident,
  ];

  for (const [name, route] of table.filter(([, { role }]) => role === 'resident')) {
    const id = ids[/(\w+)\/:id/.exec(route.path)?.[1]];
    if (route.method === 'GET') expect((await call(resident, route, {}, id)).status).toBe(200);
    for (const stranger of strangers) {
      if (id)
        expect([name, (await call(stranger, route, { body: 'Hello' }, id)).status]).toEqual([
          name,
          404,
        ]);
      if (route.query) expect([name, await stranger.items(route.path)]).toEqual([name, []]);
    }
  }
});

test('docs/openapi.json is what the route table yields', async ({ server }) => {
  expect((await server.anyone.get('/v1/openapi.json')).body).toEqual(
    JSON.parse(JSON.stringify(openApiDocument())),
  );
  await expect(`${JSON.stringify(openApiDocument(), null, 1)}\n`).toMatchFileSnapshot(
    '../../../docs/openapi.json',
  );
});
