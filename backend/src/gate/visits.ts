import { decidePass, type Visit, type WalkUpInput } from '@estate-pass/contract';
import type { Selectable } from 'kysely';
import { IS_OCCUPIED, NOBODY } from '../accounts/households';
import type { Guard } from '../accounts/queries';
import { findActiveGate, unitQuery } from '../communities/queries';
import { announcePass } from '../passes/actions';
import { gatePassQuery, updatePass, type GatePassRow } from '../passes/queries';
import { newId } from '../platform/ids';
import { iso, isoOrNull } from '../platform/iso';
import type { Work } from '../platform/platform';
import { found, invalidField, Refusal } from '../platform/refusal';
import type { Tables } from '../platform/tables';
import { recordEvent } from './events';

type WalkUpRow = Selectable<Tables['walk_ups']> & { unit_label: string };

function visitView(party: GatePassRow | WalkUpRow, entered: number, exited: number | null) {
  return {
    id: party.id,
    status: exited === null ? ('inside' as const) : ('departed' as const),
    visitor_name: party.visitor_name,
    unit_label: party.unit_label,
    party_size: party.party_size,
    plate: party.plate,
    entered_at: iso(entered),
    exited_at: isoOrNull(exited),
  };
}

export const passVisit = (pass: GatePassRow): Visit => ({
  ...visitView(pass, pass.checked_in_at ?? 0, pass.checked_out_at),
  kind: 'pass',
  due_at: iso(pass.window_end),
});

const walkUpVisit = (walkUp: WalkUpRow): Visit => ({
  ...visitView(walkUp, walkUp.entered_at, walkUp.exited_at),
  kind: 'walk_up',
  due_at: null,
});

export const passesAt = ({ db }: Work, gateId: string) =>
  gatePassQuery(db).where('passes.gate_id', '=', gateId);

const walkUpsAt = ({ db }: Work, gateId: string) =>
  db
    .selectFrom('walk_ups')
    .innerJoin('units', 'units.id', 'walk_ups.unit_id')
    .selectAll('walk_ups')
    .select('units.label as unit_label')
    .where('walk_ups.gate_id', '=', gateId);

export async function visitsInside(work: Work, gateId: string): Promise<Visit[]> {
  const passes = await passesAt(work, gateId).where('passes.status', '=', 'inside').execute();
  const walkUps = await walkUpsAt(work, gateId).where('walk_ups.exited_at', 'is', null).execute();
  const key = (visit: Visit): string => visit.entered_at + visit.id;
  return [...passes.map(passVisit), ...walkUps.map(walkUpVisit)].sort((a, b) =>
    key(a) < key(b) ? 1 : -1,
  );
}

async function checkOutPass(work: Work, guard: Guard, pass: GatePassRow): Promise<Visit> {
  const decision = decidePass(pass, 'check_out', work.now);
  if (!decision.ok) throw new Refusal(decision.refusal);
  const exit = { status: decision.status, checked_out_at: work.now };
  await updatePass(work, pass.id, exit);
  await recordEvent(work, guard, 'check_out', { pass });
  announcePass(work, 'pass:checked_out', pass);
  return passVisit({ ...pass, ...exit });
}

async function checkOutWalkUp(work: Work, guard: Guard, walkUp: WalkUpRow): Promise<Visit> {
  if (walkUp.exited_at !== null) throw new Refusal('not_inside');
  const exit = { exited_at: work.now };
  await work.db.updateTable('walk_ups').set(exit).where('id', '=', walkUp.id).execute();
  await recordEvent(work, guard, 'check_out', { walkUp });
  work.announce({ event: 'lists:changed', household: walkUp, gateIds: [guard.gate_id] });
  return walkUpVisit({ ...walkUp, ...exit });
}

export async function checkOut(work: Work, guard: Guard, visitId: string): Promise<Visit> {
  const pass = await passesAt(work, guard.gate_id)
    .where('passes.id', '=', visitId)
    .modifyEnd(work.lock('passes'))
    .executeTakeFirst();
  if (pass) return checkOutPass(work, guard, pass);
  const walkUp = await walkUpsAt(work, guard.gate_id)
    .where('walk_ups.id', '=', visitId)
    .modifyEnd(work.lock('walk_ups'))
    .executeTakeFirst();
  return checkOutWalkUp(work, guard, found(walkUp));
}

export async function admitWalkUp(work: Work, guard: Guard, input: WalkUpInput): Promise<Visit> {
  if (!(await findActiveGate(work, guard.community_id, guard.gate_id))) {
    throw new Refusal('gate_inactive');
  }
  const unit = await unitQuery(work, guard.community_id)
    .select(IS_OCCUPIED.as('is_occupied'))
    .where('id', '=', input.unit_id)
    .executeTakeFirst();
  if (!unit) throw invalidField('unit_id', 'not_found');
  const walkUp = {
    ...input,
    id: newId(work.now),
    plate: input.plate ?? null,
    tenancy: unit.is_occupied ? unit.tenancy : NOBODY,
    gate_id: guard.gate_id,
    guard_id: guard.id,
    entered_at: work.now,
    exited_at: null,
  };
  await work.db.insertInto('walk_ups').values(walkUp).execute();
  await recordEvent(work, guard, 'walk_up', { walkUp });
  work.announce({ event: 'lists:changed', household: walkUp, gateIds: [guard.gate_id] });
  return walkUpVisit({ ...walkUp, unit_label: unit.label });
}
