import {
  decidePass,
  LIMITS,
  OPEN_STATUSES,
  statusAt,
  windowProblems,
  type InputOf,
  type PassAction,
  type PassInput,
  type PassStatus,
  type PassTiming,
  type RealtimeEvent,
} from '@estate-pass/contract';
import type { Updateable } from 'kysely';
import type { Resident } from '../../accounts/queries/actors';
import { findActiveGate, lockUnit } from '../../communities/queries';
import type { Tables } from '../../database/tables';
import type { Work } from '../../platform/platform';
import { prepared } from '../../platform/prepared';
import type { Household } from '../../platform/signals';
import { newId, randomToken } from '../../support/ids';
import { found, invalidFields, Refusal } from '../../support/refusal';
import {
  countOpenPasses,
  findUnitPass,
  hasLapsed,
  IS_CURRENT,
  lapsedBetween,
  lockPass,
  type PassRow,
} from '../queries/passes';
import { insertWithFreePin } from './pins';

const LINK_TOKEN_BYTES = 16;

export function announcePass(
  work: Work,
  event: RealtimeEvent,
  pass: Household & { id: string; gate_id: string },
): void {
  work.announce({ event, passId: pass.id, household: pass, gateIds: [pass.gate_id] });
}

export function nextStatus(pass: PassTiming, action: PassAction, now: number): PassStatus {
  const decision = decidePass(pass, action, now);
  if (!decision.ok) throw new Refusal(decision.refusal);
  return decision.status;
}

async function checkPlan(
  work: Work,
  host: Resident,
  plan: { gate_id: string; window_start: number; window_end: number },
  saved?: PassTiming,
): Promise<void> {
  const problems = windowProblems(plan.window_start, plan.window_end, work.now, saved);
  if (!(await findActiveGate(work, host.community_id, plan.gate_id))) {
    problems.push({ field: 'gate_id', cause: 'not_found' });
  }
  if (problems.length > 0) throw invalidFields(problems);
}

async function holdUnitPass(work: Work, resident: Resident, id: string): Promise<PassRow> {
  await lockPass(work, 'id', id);
  return found(await findUnitPass(work, resident, id));
}

export async function createPass(work: Work, host: Resident, input: PassInput): Promise<string> {
  const pass = {
    ...input,
    id: newId(work.now),
    community_id: host.community_id,
    unit_id: host.unit_id,
    tenancy: host.tenancy,
    host_id: host.id,
    window_start: Date.parse(input.window_start),
    window_end: Date.parse(input.window_end),
    link_token: randomToken(LINK_TOKEN_BYTES),
    status: 'expected' as const,
    created_at: work.now,
  };
  await checkPlan(work, host, pass);
  await lockUnit(work, host.unit_id);
  if ((await countOpenPasses(work, host)) >= LIMITS.openPassesPerUnit) {
    throw new Refusal('too_many_passes', { limit: LIMITS.openPassesPerUnit });
  }
  await insertWithFreePin(work, pass);
  announcePass(work, 'lists:changed', pass);
  return pass.id;
}

export async function editPass(
  work: Work,
  host: Resident,
  { id, body }: InputOf<'editPass'>,
): Promise<void> {
  const pass = await holdUnitPass(work, host, id);
  if (pass.host_id !== host.id) throw new Refusal('not_host');
  nextStatus(pass, 'edit', work.now);
  const plan = {
    gate_id: body.gate_id ?? pass.gate_id,
    window_start: body.window_start ? Date.parse(body.window_start) : pass.window_start,
    window_end: body.window_end ? Date.parse(body.window_end) : pass.window_end,
  };
  await checkPlan(work, host, plan, pass);
  await updatePass(work, id, { ...body, ...plan, revision: pass.revision + 1 });
  const gateIds = [pass.gate_id, plan.gate_id];
  work.announce({ event: 'lists:changed', passId: id, household: pass, gateIds });
}

/** Any resident of the unit may do this, and the first answer wins. */
export async function settlePass(
  work: Work,
  resident: Resident,
  id: string,
  action: 'cancel' | 'approve' | 'deny',
): Promise<void> {
  const pass = await holdUnitPass(work, resident, id);
  const status = nextStatus(pass, action, work.now);
  const cancelling = action === 'cancel';
  await updatePass(work, id, { status, [cancelling ? 'cancelled_at' : 'answered_at']: work.now });
  announcePass(work, cancelling ? 'lists:changed' : 'pass:answered', pass);
}

/** An unused pass whose host has left is cancelled, or expired where already approved. */
function withdrawal(pass: Pick<PassTiming, 'status' | 'window_end'>, now: number) {
  return ['approved', 'expired'].includes(statusAt(pass, now))
    ? ({ status: 'expired' } as const)
    : ({ status: 'cancelled', cancelled_at: now } as const);
}

/** Puts a pass back as it was before its check-in. The caller holds its row. */
export async function reopenPass(work: Work, id: string): Promise<void> {
  const pass = await work.db
    .selectFrom('passes')
    .innerJoin('accounts as host', 'host.id', 'passes.host_id')
    .select(['arrived_at', 'answered_at', 'window_end', 'host.status as host_status'])
    .where('passes.id', '=', id)
    .executeTakeFirstOrThrow();
  const status = pass.answered_at ? 'approved' : pass.arrived_at ? 'arrived_pending' : 'expected';
  await updatePass(work, id, {
    status,
    checked_in_at: null,
    ...(pass.host_status !== 'active' && withdrawal({ ...pass, status }, work.now)),
  });
}

export async function withdrawPassesOf(
  work: Work,
  host: Household & { id: string },
): Promise<void> {
  const unused = work.db
    .updateTable('passes')
    .where(IS_CURRENT)
    .where('unit_id', '=', host.unit_id)
    .where('host_id', '=', host.id)
    .where('status', '!=', 'inside');
  // Stored, so that no change of the clock can bring them back.
  await unused.set({ status: 'expired' }).where(hasLapsed(work.now)).execute();
  for (const status of OPEN_STATUSES) {
    const withdrawn = await unused
      .set(withdrawal({ status, window_end: Infinity }, work.now))
      .where('status', '=', status)
      .returning(['id', 'unit_id', 'tenancy', 'gate_id'])
      .execute();
    for (const pass of withdrawn) announcePass(work, 'lists:changed', pass);
  }
}

/** After the clock has stepped back, a waiting visitor must not wait for that time as well. */
export async function pullBackArrivals(work: Work): Promise<void> {
  const waiting = await work.db
    .updateTable('passes')
    .set({ arrived_at: work.now })
    .where('status', '=', 'arrived_pending')
    .where('arrived_at', '>', work.now)
    .returning(['id', 'unit_id', 'tenancy', 'gate_id'])
    .execute();
  for (const pass of waiting) announcePass(work, 'lists:changed', pass);
}

/** Expiry is not stored, since the clock may be wrong. This only tells the phones. */
export async function announceLapses(work: Work, since: number): Promise<void> {
  const lapsed = await lapsedBetween(work, since, work.now)
    .select(['id', 'unit_id', 'tenancy', 'gate_id'])
    .where('gate_id', 'in', work.db.selectFrom('gates').select('id'))
    .execute();
  for (const pass of lapsed) announcePass(work, 'lists:changed', pass);
}

type PassChanges = Updateable<Tables['passes']>;

const passUpdate = prepared(({ db }, { id, ...changes }: PassChanges & { id: string }) =>
  db.updateTable('passes').set(changes).where('id', '=', id),
);

export async function updatePass(work: Work, id: string, changes: PassChanges): Promise<void> {
  await work.send(passUpdate(work, { id, ...changes }));
}
