import { DAY, HOUR, MINUTE } from '@estate-pass/contract';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addConsoleUser } from '../../test/console-client';
import { addEstate, iso } from '../../test/estate';
import { test } from '../../test/fixtures';
import { addLongLog } from '../../test/long-log';

const exported = async (admin, query = '') =>
  parse((await admin.get(`log/export?${query}`)).text, { columns: true });
const visitorsOn = ({ text }) =>
  [...text.matchAll(/<tr> (?:<td>.*?<\/td>){3}<td>([^<]*)/g)].map(([, name]) => name);

test('the log and its CSV carry the host, the zone and every mark', async ({ server }) => {
  const estate = await addEstate(server, { time_zone: 'Africa/Lagos' });
  const { guard } = estate;
  const south = await estate.addGuard({ name: 'Lena Park', gate: estate.south });
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  await guard.turnAway(pass, '=No ID');
  server.advance(40 * MINUTE);
  await guard.checkIn(pass, { happened_at: iso(server.now() - 25 * MINUTE) });
  await south.undo((await south.exit({ pin: pass.pin })).body);
  await guard.exit({ visit_id: pass.id, unseen: true });

  const admin = await addConsoleUser(server, estate);
  const rows = await exported(admin);
  const [noon, later] = ['2027-03-03 13:00:00', '2027-03-03 13:40:00'];
  expect(rows.map(({ Time, Gate, Event, Marks }) => [Time, Gate, Event, Marks])).toEqual([
    [noon, 'North Gate', 'Turned away', ''],
    [
      '2027-03-03 13:15:00',
      'North Gate',
      'Checked in',
      `Host had not answered · Entered afterwards (${later})`,
    ],
    [later, 'South Gate', 'Checked out', 'Undone'],
    [later, 'South Gate', 'Check-out undone', ''],
    ['', 'North Gate', 'Exit not seen', `Closed ${later}`],
  ]);
  expect(rows[0]).toMatchObject({ Note: "'=No ID", Host: 'Ana Reis', Recorded: noon });
  expect(rows[3]).toMatchObject({ Guard: 'Lena Park', 'Time zone': 'Africa/Lagos' });
  expect((await admin.get('log')).text).toMatch(
    /Africa\/Lagos.*Exit not seen.*Check-out undone.*Undone.*Entered afterwards.*Turned away.*Ana Reis/,
  );
});

test('the log is searched by name or plate, on the page and in the CSV', async ({
  estate,
  guard,
  admin,
}) => {
  const [maria, soren, li] = ['María del Carmen Ruiz', 'Søren O’Brien', 'Li Na'];
  await guard.checkIn(await estate.newPass({ visitor_name: maria, plate: 'KJA 482' }));
  for (const [visitor_name, plate] of [
    [soren, 'AB.123.CD'],
    [li, null],
  ])
    await guard.post('/v1/gate/walk-ups', estate.walkUpInput({ visitor_name, plate }));

  for (const [query, names] of Object.entries({
    'ruiz maria': [maria],
    kja482: [maria],
    482: [maria],
    'reis unit b-12': [maria],
    "soren o'brien": [soren],
    'ab123 cd': [soren],
    'li na': [li],
    'b-12': [li, soren, maria],
    'ruiz zz': [],
    '"a" OR %%%*': [],
  })) {
    const q = `q=${encodeURIComponent(query)}`;
    expect([query, visitorsOn(await admin.get(`log?${q}`))]).toEqual([query, names]);
    const rows = await exported(admin, q);
    expect(rows.map((row) => row['Visitor name']).reverse()).toEqual(names);
  }
  expect(await admin.get('log?q=li')).toMatchObject({
    status: 400,
    text: expect.stringContaining('Use at least 3 characters.'),
  });
});

test('a search pages, and a date finds what happened on it though entered after midnight', async ({
  server,
  estate,
  guard,
}) => {
  const walkUp = (details) => guard.post('/v1/gate/walk-ups', estate.walkUpInput(details));
  await walkUp({ visitor_name: 'Guest before' });
  server.advance(DAY);
  for (let index = 0; index < 60; index += 1) {
    await walkUp({ visitor_name: `Guest ${index}` });
    await walkUp({ visitor_name: 'Other' });
  }
  server.advance(13 * HOUR);
  await walkUp({ visitor_name: 'Guest 60', happened_at: iso(server.now() - 2 * HOUR) });
  await walkUp({ visitor_name: 'Guest after' });

  const admin = await addConsoleUser(server, estate);
  const query = 'q=guest&from=2027-03-04&to=2027-03-04';
  const first = await admin.get(`log?${query}`);
  const second = await admin.get(`log?${query}&cursor=${/cursor=([\w-]+)/.exec(first.text)[1]}`);
  const guests = Array.from({ length: 61 }, (_, index) => `Guest ${index}`);
  expect([...visitorsOn(first), ...visitorsOn(second)].reverse()).toEqual(guests);
  expect((await exported(admin, query)).map((row) => row['Visitor name'])).toEqual(guests);
});

test('any search of a long log gives what reading all of it would', async ({
  server,
  estate,
  admin,
}) => {
  // Names that are common, rare, and common only long ago. Some stay for days.
  const nameAt = (index) =>
    [
      index % 400 === 7 ? 'li' : ['omar', 'mei', 'noor'][index % 3],
      index < 300 ? 'lund' : index % 50 === 7 ? 'vega' : 'tan',
      index,
    ].join(' ');
  const events = await addLongLog(server, estate, 3000, (index) => ({
    name: nameAt(index),
    gate: index % 4 ? estate.north : estate.south,
    unit: index % 7 ? estate.unit : estate.otherUnit,
    stay: index % 11 ? HOUR : 2 * DAY,
  }));
  await addLongLog(server, await addEstate(server), 500, (index) => ({ name: nameAt(index) }));

  const day = fc.constantFrom('', '', '2027-03-01', '2027-03-02', '2027-03-03');
  const searches = fc
    .record({
      q: fc.constantFrom('lund', 'vega', 'li tan', 'mei vega', 'omar 12', 'lund tan', '207'),
      gate: fc.constantFrom('', '', estate.north, estate.south),
      unit: fc.constantFrom('', '', 'A-3'),
      from: day,
      to: day,
    })
    .filter(({ from, to }) => !to || from <= to);
  const property = fc.asyncProperty(searches, async (search) => {
    const { q, gate, unit, from, to } = search;
    const names = events
      .filter(({ name }) => q.split(' ').every((word) => name.includes(word)))
      .filter(({ gate_id }) => !gate || gate_id === gate)
      .filter(({ unit_id }) => !unit || unit_id === estate.otherUnit)
      .filter(({ at }) => iso(at) >= from && (!to || iso(at).slice(0, 10) <= to))
      .map(({ name }) => name);
    const query = new URLSearchParams(search);
    expect((await exported(admin, query)).map((row) => row['Visitor name'])).toEqual(names);
    const paged = [];
    for (let next = ''; next !== undefined;) {
      const page = await admin.get(`log?${query}&${next}`);
      paged.push(...visitorsOn(page));
      next = /cursor=[\w-]+/.exec(page.text)?.[0];
    }
    expect(paged.reverse()).toEqual(names);
  });
  await fc.assert(property, { seed: 9, numRuns: 60, endOnFailure: true });
});

test('Inside lists every gate with a head count', async ({ server, estate, guard, southGuard }) => {
  await guard.checkIn(await estate.newPass({ visitor_name: '<b>x</b>', plate: 'KJA 482' }));
  await guard.checkOut((await guard.checkIn(await estate.newPass({ visitor_name: 'Gone' }))).body);
  server.advance(3 * HOUR);
  await southGuard.post('/v1/gate/walk-ups', estate.walkUpInput());
  const { text } = await (await addConsoleUser(server, estate)).get('inside');
  expect(text).toMatch(/Inside · 4 people.*2 parties · as of Wed 3 Mar 15:00 \(UTC\)/);
  expect(text).toMatch(/North Gate · 3 people.*&lt;b&gt;x.*Ana Reis.*KJA 482.*12:00 · Overdue/);
  expect(text).toMatch(/South Gate · 1 person.*Omar Bello.*Walk-up/);
  expect(text).not.toContain('Gone');
});
