import {
  decidePass,
  type ErrorCode,
  type GateEvent,
  type InputOf,
  type Lookup,
  type ShownPass,
  type Visit,
} from '@estate-pass/contract';
import type { Guard } from '../../accounts/queries/actors';
import { updatePass } from '../../passes/actions/passes';
import type { GatePassRow } from '../../passes/queries/passes';
import { gatePassView } from '../../passes/views';
import type { Work } from '../../platform/platform';
import { RecordedRefusal, Refusal } from '../../support/refusal';
import { readEvent } from '../queries/events';
import { passAtThisGate } from './pin-entry';
import { openVisit, timeOf, type Arrival } from './visits';

/** The details are copied, so that a later edit of the pass cannot rewrite the log. */
function arrivalOn(pass: GatePassRow, status: Arrival['status'], at: number): Arrival {
  const { unit_id, tenancy, unit_label, host_id, host_name, visitor_name, party_size, plate } =
    pass;
  return {
    pass_id: pass.id,
    status,
    reason: null,
    entered_at: at,
    due_at: pass.window_end,
    ...{ unit_id, tenancy, unit_label, host_id, host_name, visitor_name, party_size, plate },
  };
}

async function shownPass({ db, now }: Work, pass: GatePassRow): Promise<ShownPass> {
  if (pass.status !== 'inside') return { ...gatePassView(pass, now), admitted_by: null };
  const guard = await db
    .selectFrom('visits')
    .innerJoin('gate_events as event', 'event.visit_id', 'visits.id')
    .innerJoin('accounts', 'accounts.id', 'event.guard_id')
    .select('accounts.display_name')
    .where('visits.pass_id', '=', pass.id)
    .where('visits.status', '=', 'inside')
    .where('event.kind', '=', 'check_in')
    .executeTakeFirst();
  return { ...gatePassView(pass, now), admitted_by: guard?.display_name ?? null };
}

/** A host's denial is logged when its PIN is first entered. */
async function refusalOf(
  work: Work,
  guard: Guard,
  pass: GatePassRow,
  code: ErrorCode,
): Promise<Refusal> {
  const details = { pass: await shownPass(work, pass) };
  if (code !== 'host_denied' || pass.denial_logged) return new Refusal(code, details);
  await updatePass(work, pass.id, { denial_logged: 1 });
  await openVisit(work, guard, 'denied', arrivalOn(pass, 'denied', work.now));
  return new RecordedRefusal(code, details);
}

export async function lookUpPin(work: Work, guard: Guard, pin: string): Promise<Lookup> {
  const row = await passAtThisGate(work, guard, pin);
  const offer = async (action: Lookup['action']): Promise<Lookup> => ({
    pass: await shownPass(work, row),
    action,
  });
  const decision = decidePass(row, 'check_in', work.now);
  if (decision.ok) return offer('check_in');
  if (decision.refusal === 'too_early') return offer('admit_early');
  if (decision.refusal === 'already_inside') return offer('check_out');
  throw await refusalOf(work, guard, row, decision.refusal);
}

/** Decides afresh and as of now: of the look-up, only the revision that the guard saw is trusted. */
export async function checkIn(
  work: Work,
  guard: Guard,
  { pin, revision, admit_early, happened_at }: InputOf<'checkIn'>['body'],
): Promise<Visit> {
  const { now } = work;
  const enteredAt = timeOf(work, happened_at);
  const pass = await passAtThisGate(work, guard, pin);
  const admissible = decidePass(pass, 'admit_early', now);
  if (!admissible.ok) throw await refusalOf(work, guard, pass, admissible.refusal);
  if (pass.revision !== revision) throw await refusalOf(work, guard, pass, 'pass_changed');
  const early = !decidePass(pass, 'check_in', now).ok;
  if (early && !admit_early) throw await refusalOf(work, guard, pass, 'too_early');

  await updatePass(work, pass.id, { status: admissible.status, checked_in_at: enteredAt });
  return openVisit(work, guard, 'check_in', arrivalOn(pass, 'inside', enteredAt), {
    early: early ? 1 : 0,
    unanswered: pass.status === 'arrived_pending' ? 1 : 0,
  });
}

export async function turnAway(
  work: Work,
  guard: Guard,
  { pin, reason }: InputOf<'turnAway'>['body'],
): Promise<GateEvent> {
  const pass = await passAtThisGate(work, guard, pin);
  const arrival = { ...arrivalOn(pass, 'turned_away', work.now), reason };
  return readEvent(work, guard, (await openVisit(work, guard, 'denied', arrival)).event_id);
}
