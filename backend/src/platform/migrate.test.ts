import { DAY, HOUR } from '@estate-pass/contract';
import { expect, test } from 'vitest';
import { clientFor, PASSWORD } from '../../test/client';
import { NOON } from '../../test/estate';
import { openVersion1, storedId } from '../../test/stored/open';
import { codeHash } from '../accounts/invitations';
import { newId } from './ids';

const COMMUNITY = storedId('communities', 'name', 'Cedar Hills');
const NORTH = storedId('gates', 'name', 'North Gate');
const SAM = storedId('accounts', 'display_name', 'Sam Okoro');
const unit = (label) => storedId('units', 'label', label);

test('a database of schema version 1 opens whole', async ({ onTestFinished }) => {
  const { signIn } = await openVersion1(onTestFinished);
  const [guard, resident] = [await signIn('sam'), await signIn('ana')];

  const lengths = ['passes', 'household', 'unit/claims', 'unit/requests', 'unit/events'].map(
    async (list) => (await resident.items(`/v1/${list}`)).length,
  );
  expect(await Promise.all(lengths)).toEqual([4, 1, 1, 1, 2]);
  const inside = await guard.items('/v1/gate/inside');
  expect(inside.map((visit) => visit.visitor_name)).toEqual(['Omar Bello', 'Greta Lund']);
  for (const visit of inside) expect((await guard.checkOut(visit)).status).toBe(200);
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
      ('${codeHash(code)}', ${storedId('accounts', 'email', code)}, ${NOON + DAY}, null);`;
  const closed = (email) => `
    update accounts set status = 'closed' where email = '${email}';
    insert into audit_entries values
      (${nextId()}, ${COMMUNITY}, null, 'closed', ${storedId('accounts', 'email', email)}, ${at});`;
  const walkUp = (name, label) => `
    insert into walk_ups values
      (${nextId()}, ${unit(label)}, 1, ${NORTH}, ${SAM}, '${name}', 1, null, 'Post', ${at}, null);
    insert into gate_events values (${nextId()}, ${COMMUNITY}, ${NORTH}, ${unit(label)}, 1,
      'walk_up', null, ${storedId('walk_ups', 'visitor_name', name)}, ${SAM}, null, 0, ${at});`;
  const { server } = await openVersion1(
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
  const join = (code) => server.anyone.post('/v1/join', { code, password: PASSWORD });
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
