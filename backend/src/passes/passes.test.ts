import { DAY, HOUR, MINUTE } from '@estate-pass/contract';
import { expect } from 'vitest';
import { addEstate, iso, NOON } from '../../test/estate';
import { test } from '../../test/fixtures';
import { newId } from '../support/ids';
import { insertWithFreePin } from './actions/pins';

test.for([
  [{ visitor_name: '   ' }, 'visitor_name: This is required.'],
  [{ visitor_name: { trim: 1 } }, 'visitor_name: This is the wrong type of value.'],
  [{ visitor_name: 'a\0b' }, 'visitor_name: This holds a character that cannot be stored.'],
  [{ party_size: 0 }, 'party_size: Enter 1 or more.'],
  [{ party_size: 21 }, 'party_size: Enter 20 or less.'],
  [{ party_size: 1.5 }, 'party_size: Enter a whole number.'],
  [{ window_start: '2027-03-03T12:00' }, 'window_start: Enter a full date and time.'],
  [{ window_end: '2027-04-31T12:00Z' }, 'window_end: Enter a full date and time.'],
  [{ end: NOON }, 'window_end: The window must end after it starts.'],
  [{ end: NOON + 7 * DAY + 1 }, 'window_end: The window can last at most 7 days.'],
  [
    { start: NOON - 15 * MINUTE - 1 },
    'window_start: The start can be at most 15 minutes in the past.',
  ],
])('%j is refused with its field and cause', async ([details, message], { estate, resident }) => {
  const answer = await resident.post('/v1/passes', estate.passInput(details));
  expect([answer.status, answer.body.error.message]).toEqual([400, message]);
  expect(await resident.items('/v1/passes')).toEqual([]);
});

test("a pass cannot name another community's gate", async ({ server, estate, resident }) => {
  const input = estate.passInput({ gate_id: (await addEstate(server)).north });
  expect((await resident.post('/v1/passes', input)).body.error.message).toBe(
    'gate_id: This was not found.',
  );
});

test('an edit keeps the PIN, the link and an unchanged past start', async ({
  server,
  estate,
  resident,
}) => {
  const pass = await estate.newPass({ plate: 'OLD 1', visitor_phone: '555' });
  const edit = (changes) => resident.patch(`/v1/passes/${pass.id}`, changes);
  server.advance(HOUR);
  const edited = await edit({
    plate: '',
    window_start: pass.window_start,
    status: 'inside',
    pin: '000000',
  });
  expect(edited.body).toEqual({ ...pass, plate: null, revision: 2 });
  expect((await edit({ window_start: iso(NOON + MINUTE) })).code).toBe('invalid_input');
  expect((await edit({ window_end: iso(NOON + HOUR) })).text).toContain('end_in_past');
  expect((await edit({ visitor_name: '' })).code).toBe('invalid_input');
  await server.anyone.arrive(pass);
  expect((await edit({ plate: 'NEW 2' })).code).toBe('not_editable');
});

test('a housemate sees and answers a pass, but not its phone, and cannot edit it', async ({
  estate,
}) => {
  const housemate = await estate.addResident();
  const pass = await estate.newPass({ visitor_phone: '555' });
  expect(await housemate.items('/v1/passes')).toEqual([{ ...pass, visitor_phone: null }]);
  expect((await housemate.patch(`/v1/passes/${pass.id}`, { party_size: 1 })).code).toBe('not_host');
  expect((await housemate.answer(pass, 'cancel')).body).toMatchObject({
    status: 'cancelled',
    visitor_phone: null,
  });
});

test('the list pages through waiting, current and then past passes', async ({
  server,
  estate,
  resident,
}) => {
  const made = [];
  for (let index = 0; index < 130; index += 1)
    made.push(await estate.newPass({ end: NOON + (index % 2 ? HOUR : DAY) }));
  server.advance(4 * HOUR);
  await server.anyone.arrive(made[0]);

  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const page = (await resident.get(`/v1/passes?cursor=${cursor}`)).body;
    listed.push(...page.items.map((pass) => pass.id));
    cursor = page.next_cursor;
  }
  const newestFirst = (parity) =>
    made.filter((_, index) => index > 0 && index % 2 === parity).reverse();
  expect(listed).toEqual([made[0], ...newestFirst(0), ...newestFirst(1)].map((pass) => pass.id));
});

test('a held PIN is never given out again, and a lapsed one is', async ({ server, estate }) => {
  await estate.givePin(await estate.newPass({ gate_id: estate.south }), '111111');
  const [template] = await server.rows('passes');
  async function pinGiven(...draws) {
    const id = newId(server.now());
    await server.write((work) =>
      insertWithFreePin(work, { ...template, id, link_token: null }, () => draws.shift()),
    );
    return (await server.rows('passes')).find((pass) => pass.id === id).pin;
  }
  expect(await pinGiven('111111', '222222')).toBe('222222');
  await expect(pinGiven(...Array(200).fill('111111'))).rejects.toMatchObject({
    code: 'no_free_pin',
  });
  server.advance(8 * DAY);
  expect(await pinGiven('111111')).toBe('111111');
});
