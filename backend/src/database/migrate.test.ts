import { DAY, HOUR, MINUTE, walkUpInput } from '@estate-pass/contract';
import { expect, test } from 'vitest';
import { clientFor, PASSWORD } from '../../test/client';
import { consoleClient } from '../../test/console-client';
import { iso, NOON } from '../../test/estate';
import { openVersion, storedId } from '../../test/stored/open';
import { codeHash } from '../accounts/actions/invitations';
import { digest, newId } from '../support/ids';

const COMMUNITY = storedId('communities', 'name', 'Cedar Hills');
const NORTH = storedId('gates', 'name', 'North Gate');
const SAM = storedId('accounts', 'display_name', 'Sam Okoro');
const unit = (label) => storedId('units', 'label', label);

test('a database of schema version 1 opens whole', async ({ onTestFinished }) => {
  const { signIn } = await openVersion(1, onTestFinished);
  const [guard, resident] = [await signIn('sam'), await signIn('ana')];

  const lengths = ['passes', 'household', 'unit/claims', 'unit/requests', 'unit/events'].map(
    async (list) => (await resident.items(`/v1/${list}`)).length,
  );
  expect(await Promise.all(lengths)).toEqual([4, 1, 1, 1, 2]);
  const inside = await guard.items('/v1/gate/inside');
  expect(inside.map((visit) => visit.visitor_name)).toEqual(['Omar Bello', 'Greta Lund']);
  for (const visit of inside) expect((await guard.checkOut(visit)).status).toBe(200);
});

test.for([5, 6])(
  'a database of schema version %i opens whole',
  async (version, { onTestFinished }) => {
    const { server, signIn } = await openVersion(version, onTestFinished);
    const [guard, resident] = [await signIn('sam'), await signIn('ana')];
    expect(await guard.items('/v1/gate/log')).toMatchObject([
      { kind: 'check_out', visitor_name: 'Greta Lund', gate_name: 'South Gate' },
      { undoes: 'check_in' },
      { visitor_name: 'Lucía Díaz', undone: true },
      { turned_away: true, reason: 'A day early' },
      { kind: 'walk_up' },
      { kind: 'check_in' },
    ]);
    const pass = (await resident.items('/v1/passes')).find(({ plate }) => plate === 'KJA 482');
    expect((await guard.checkIn(pass)).status).toBe(200);

    const admin = consoleClient(server.url);
    await admin.get('sign-in');
    await admin.post('sign-in', { email: 'dana@example.com', password: PASSWORD });
    expect((await admin.get('log?q=trn907')).text).toContain('Greta Lund');
    expect((await admin.get('claims')).text).toContain('Water damage');
  },
);

test("version 1's exits, denials, notes and stored replies come through", async ({
  onTestFinished,
}) => {
  const [tomas, rex] = ['Tomás Vega', 'Rex Dunn'].map((name) =>
    storedId('passes', 'visitor_name', name),
  );
  const event = (minutes, kind, pass, note = 'null') => `
    insert into gate_events values ('${newId(NOON + minutes * MINUTE)}', ${COMMUNITY}, ${NORTH},
      (select unit_id from passes where id = ${pass}), 1, '${kind}', ${pass}, null, ${SAM}, ${note}, 0,
      ${NOON + minutes * MINUTE});`;
  const omar = '01a40b42-ee00-70a4-bd1a-6906d619b2cd';
  const walkUp = { visitor_name: 'Omar Bello', unit_id: omar, party_size: 1, reason: 'Parcel' };
  const storedReply = {
    ...{ id: omar, kind: 'walk_up', status: 'inside', visitor_name: 'Omar Bello', party_size: 1 },
    ...{ unit_label: 'B-12', plate: null, entered_at: iso(NOON), exited_at: null, due_at: null },
  };
  const request = ['logWalkUp', { body: walkUpInput.cast(walkUp) }];
  const { server, signIn } = await openVersion(
    1,
    onTestFinished,
    `update passes set status = 'departed', checked_in_at = ${NOON + 11 * MINUTE},
      checked_out_at = ${NOON + 30 * MINUTE} where id = ${tomas};
    update passes set denial_logged = 1 where id = ${rex};
    ${event(11, 'check_in', tomas)} ${event(20, 'denied', rex)} ${event(30, 'check_out', tomas)}
    ${event(40, 'note', 'null', "'Quiet'")}
    insert into idempotency_keys values (${SAM}, 'lost', '${digest(JSON.stringify(request))}',
      '${omar}', 0, '${JSON.stringify(storedReply)}', ${NOON});`,
  );
  const guard = await signIn('sam');
  const log = await guard.items('/v1/gate/log');
  expect(log).toMatchObject([
    { kind: 'note', note: 'Quiet', visitor_name: null },
    { kind: 'check_out', visitor_name: 'Tomás Vega', happened_at: iso(NOON + 30 * MINUTE) },
    { kind: 'denied', visitor_name: 'Rex Dunn', turned_away: false, unit_label: 'A-3' },
    { kind: 'check_in', unanswered: true, pass_id: expect.any(String) },
    { kind: 'walk_up', walkup_id: omar, reason: 'Parcel delivery' },
    { kind: 'check_in', unanswered: false, plate: 'TRN 907' },
  ]);
  expect((await guard.post('/v1/gate/walk-ups', walkUp, { key: 'lost' })).body).toMatchObject({
    id: omar,
    event_id: log[4].id,
  });

  const admin = consoleClient(server.url);
  await admin.get('sign-in');
  await admin.post('sign-in', { email: 'dana@example.com', password: PASSWORD });
  expect((await admin.get('log?q=trn907')).text).toContain('Greta Lund');
  expect((await admin.get('people?q=reis b-12 ana@example.com')).text).toContain('Ana Reis');
  expect((await admin.get('people?q=south')).text).toContain('Lena Park');
});

test('what version 1 would have shown to the wrong household is hidden', async ({
  onTestFinished,
}) => {
  let at = NOON;
  const nextId = () => `'${newId((at += HOUR))}'`;
  const invited = (code, label) => `
    insert into accounts (id, community_id, role, display_name, email, search_text, unit_id, status)
    values (${nextId()}, ${COMMUNITY}, 'resident', '${code}', '${code}', '', ${unit(label)}, 'invited');
    insert into invitations values
      ('${codeHash(code.padEnd(8, 'X'))}', ${storedId('accounts', 'email', code)}, ${NOON + DAY}, null);`;
  const closed = (email) => `
    update accounts set status = 'closed' where email = '${email}';
    insert into audit_entries values
      (${nextId()}, ${COMMUNITY}, null, 'closed', ${storedId('accounts', 'email', email)}, ${at});`;
  const walkUp = (name, label) => `
    insert into walk_ups values
      (${nextId()}, ${unit(label)}, 1, ${NORTH}, ${SAM}, '${name}', 1, null, 'Post', ${at}, null);
    insert into gate_events values (${nextId()}, ${COMMUNITY}, ${NORTH}, ${unit(label)}, 1,
      'walk_up', null, ${storedId('walk_ups', 'visitor_name', name)}, ${SAM}, null, 0, ${at});`;
  const { server } = await openVersion(
    1,
    onTestFinished,
    `insert into units values (${nextId()}, ${COMMUNITY}, 'C-20', 'c-20', 1),
      (${nextId()}, ${COMMUNITY}, 'D-1', 'd-1', 1);
    ${invited('SELLER', 'C-20')} ${walkUp('For the seller', 'C-20')}
    insert into unit_claims values (${nextId()}, ${unit('C-20')}, 1, 'Debt', 'open', ${at});
    ${invited('BUYER', 'C-20')} ${closed('SELLER')}
    ${walkUp('For nobody', 'D-1')} ${invited('FIRST', 'D-1')} ${walkUp('For the first', 'D-1')}
    ${invited('PARTNER', 'A-3')} ${closed('mei@example.com')} ${invited('NEXT', 'A-3')}
    ${invited('SON', 'B-12')}`,
  );
  const join = (code) =>
    server.anyone.post('/v1/join', { code: code.padEnd(8, 'X'), password: PASSWORD });
  async function seenBy(code) {
    const resident = clientFor(server.url, (await join(code)).body.token);
    const claims = await resident.items('/v1/unit/claims');
    const events = await resident.items('/v1/unit/events');
    return [...claims.map(({ title }) => title), ...events.map((event) => event.visitor_name)];
  }

  expect(await seenBy('BUYER')).toEqual([]);
  expect(await seenBy('FIRST')).toEqual(['For the first']);
  expect(await seenBy('NEXT')).toEqual([]);
  expect((await join('PARTNER')).code).toBe('invitation_invalid');
  expect(await seenBy('SON')).toEqual(['Water damage in the garage', 'Omar Bello', 'Greta Lund']);
});
