import { randomBytes } from 'node:crypto';
import { DAY, HOUR, type PassInput } from '@estate-pass/contract';
import { invite } from '../accounts/actions/invitations';
import { join } from '../accounts/actions/join';
import type { Actor, Guard, Resident } from '../accounts/queries/actors';
import type { Authority } from '../audit/actions';
import { addCommunity, addGate, addUnit } from '../communities/actions';
import type { AccountRole } from '../database/tables';
import { checkIn } from '../gate/actions/check-in';
import { admitWalkUp } from '../gate/actions/walk-up';
import { arrive } from '../passes/actions/arrival';
import { createPass, settlePass } from '../passes/actions/passes';
import { findUnitPass } from '../passes/queries/passes';
import { addAdministrator } from '../people/actions/lifecycle';
import type { Platform, Work } from '../platform/platform';
import { iso } from '../support/iso';
import { found } from '../support/refusal';
import { addMember } from '../units/actions/household';
import { addClaim, addRequest, postMessage } from '../units/actions/records';

export interface SampleEstate {
  people: { role: string; email: string; password: string }[];
  pins: { pin: string; outcome: string }[];
}

export function printSampleEstate(url: string, { people, pins }: SampleEstate): void {
  console.log(`\nEstate Pass demo: ${url}\nAdministrator's console: ${url}/console\n`);
  for (const { role, email, password } of people) {
    console.log(`  ${role.padEnd(20)} ${email.padEnd(24)} ${password}`);
  }
  console.log('\nPINs to try at North Gate:\n');
  for (const { pin, outcome } of pins) console.log(`  ${pin}  ${outcome}`);
}

async function seedPasses(work: Work, ana: Resident, mei: Resident, north: Guard, south: Guard) {
  const start = Math.ceil(work.now / (HOUR / 4)) * (HOUR / 4);
  async function pass(host: Resident, visitor_name: string, details: Partial<PassInput> = {}) {
    const id = await createPass(work, host, {
      visitor_name,
      party_size: 1,
      gate_id: north.gate_id,
      window_start: iso(start),
      window_end: iso(start + 3 * HOUR),
      ...details,
    });
    const { pin, link_token } = found(await findUnitPass(work, host, id));
    return { id, pin: pin ?? '', token: link_token ?? '' };
  }

  const valid = await pass(ana, 'Lucía Díaz', {
    party_size: 3,
    plate: 'KJA 482',
    visitor_phone: '+1 555 0142',
  });
  const waiting = await pass(ana, 'Tomás Vega');
  await arrive(work, waiting.token);
  const denied = await pass(mei, 'Rex Dunn', { party_size: 2 });
  await arrive(work, denied.token);
  await settlePass(work, mei, denied.id, 'deny');
  const early = await pass(mei, 'Paul Roy', {
    window_start: iso(start + DAY),
    window_end: iso(start + DAY + HOUR),
  });
  const elsewhere = await pass(ana, 'Noor Haddad', { gate_id: south.gate_id });
  const inside = await pass(ana, 'Greta Lund', { party_size: 2, plate: 'TRN 907' });
  await checkIn(work, north, { pin: inside.pin, revision: 1 });
  await admitWalkUp(work, north, {
    visitor_name: 'Omar Bello',
    unit_id: ana.unit_id,
    party_size: 1,
    reason: 'Parcel delivery',
  });

  return [
    { pin: valid.pin, outcome: 'valid' },
    { pin: waiting.pin, outcome: 'waiting for the host' },
    { pin: denied.pin, outcome: 'denied' },
    { pin: early.pin, outcome: 'starts tomorrow' },
    { pin: elsewhere.pin, outcome: 'for South Gate' },
    { pin: inside.pin, outcome: 'already inside' },
  ];
}

async function seedUnitRecords(
  work: Work,
  by: Authority,
  resident: Resident,
  administrator: Actor,
) {
  const unit = resident.unit_id;
  await addMember(work, resident, { name: 'Rui Reis', relation: 'Son', plate: 'MBX 215' });
  const id = await addClaim(work, by, { unit, title: 'Water damage in the garage' });
  await postMessage(
    work,
    administrator,
    'claim',
    id,
    'An inspector can come on Friday. Does that suit you?',
  );
  await addRequest(work, by, {
    unit,
    tenant_name: 'Ivo Costa',
    subject: 'Second parking space',
    body: 'May I use the second parking space from next month?',
  });
}

export async function seedSampleEstate(platform: Platform): Promise<SampleEstate> {
  const time_zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const community = await platform.write((work) =>
    addCommunity(work, { name: 'Cedar Hills', time_zone }),
  );
  const by = { communityId: community.id, actorId: null };
  const people: SampleEstate['people'] = [];

  async function person<Kind extends Actor>(
    role: AccountRole,
    name: string,
    place: string,
  ): Promise<Kind> {
    const email = `${name.split(' ')[0]?.toLowerCase()}@example.com`;
    const { code } = await platform.write(async (work) => {
      if (role === 'administrator') return addAdministrator(work, by, { name, email });
      const post =
        role === 'guard'
          ? { gate: (await addGate(work, by, { name: place })).id }
          : { unit: (await addUnit(work, by, { label: place })).id };
      return invite(work, by, { role, name, email, ...post });
    });
    const password = randomBytes(6).toString('hex');
    people.push({ role: `${role} ${place}`.trim(), email, password });
    return (await join(platform, { address: 'demo', roles: [role] }, { code, password }))
      .account as Kind;
  }

  const ana = await person<Resident>('resident', 'Ana Reis', 'B-12');
  const mei = await person<Resident>('resident', 'Mei Tan', 'A-3');
  const north = await person<Guard>('guard', 'Sam Okoro', 'North Gate');
  const south = await person<Guard>('guard', 'Lena Park', 'South Gate');
  const administrator = await person('administrator', 'Dana Cole', '');

  return platform.write(async (work) => {
    await seedUnitRecords(work, by, ana, administrator);
    return { people, pins: await seedPasses(work, ana, mei, north, south) };
  });
}
