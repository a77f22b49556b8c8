import { LIMITS, LONG_OVERDUE, type CheckOutInput, type Departure } from '@estate-pass/contract';
import type { Guard } from '../../accounts/queries/actors';
import { updatePass } from '../../passes/actions/passes';
import type { Work } from '../../platform/platform';
import { invalidField, Refusal } from '../../support/refusal';
import { holdVisit, IS_INSIDE, visitView, type VisitRow } from '../queries/visits';
import { recordEvent } from './events';
import { passAtAnyGate } from './pin-entry';
import { announceVisit, timeOf, updateVisit } from './visits';

/** A walk-up by its own id, or a pass's latest entry by the pass's. */
function findStay({ db }: Work, guard: Guard, id: string) {
  return db
    .selectFrom('visits')
    .select(['id', 'pass_id', 'gate_id'])
    .where((visit) => visit.or([visit('pass_id', '=', id), visit('id', '=', id)]))
    .where('community_id', '=', guard.community_id)
    .orderBy(IS_INSIDE, 'desc')
    .executeTakeFirst();
}

/** Without its PIN, another gate's pass does not exist for this guard. */
async function stayOnInside(work: Work, guard: Guard, id: string) {
  const stay = await findStay(work, guard, id);
  if (stay && (!stay.pass_id || stay.gate_id === guard.gate_id)) return stay;
  const unusedPass = await work.db
    .selectFrom('passes')
    .select('id')
    .where('id', '=', id)
    .where('gate_id', '=', guard.gate_id)
    .executeTakeFirst();
  throw new Refusal(unusedPass ? 'not_inside' : 'not_found');
}

async function stayOf(work: Work, guard: Guard, { visit_id, pin }: CheckOutInput) {
  if (visit_id) return stayOnInside(work, guard, visit_id);
  if (!pin) throw invalidField('visit_id', 'visit_or_pin');
  return findStay(work, guard, (await passAtAnyGate(work, guard, pin)).id);
}

async function recordExit(
  work: Work,
  guard: Guard,
  visit: VisitRow,
  { happened_at, unseen }: CheckOutInput,
): Promise<Departure> {
  const at = timeOf(work, happened_at, visit.entered_at);
  const marks = { happened_at: at, unseen: unseen ? 1 : 0 } as const;
  const left = await updateVisit(work, visit, {
    status: 'departed',
    exited_at: unseen ? null : at,
  });
  if (visit.pass_id) {
    const exit = { status: 'departed', checked_out_at: at, exit_unseen: marks.unseen } as const;
    await updatePass(work, visit.pass_id, exit);
  }
  const eventId = await recordEvent(work, guard, 'check_out', left, marks);
  announceVisit(work, left, 'pass:checked_out');
  const isForeignPass = visit.pass_id !== null && visit.gate_id !== guard.gate_id;
  return isForeignPass ? { status: 'departed', event_id: eventId } : visitView(left, eventId);
}

export async function checkOut(work: Work, guard: Guard, input: CheckOutInput): Promise<Departure> {
  if (input.unseen && input.happened_at) throw invalidField('happened_at', 'unseen_has_no_time');
  // Before the PIN is looked at, so that a bad time costs no try.
  timeOf(work, input.happened_at);
  const stay = await stayOf(work, guard, input);
  const visit = stay && (await holdVisit(work, stay));
  if (visit?.status !== 'inside') throw new Refusal('not_inside');
  return recordExit(work, guard, visit, input);
}

export async function closeOverdue(work: Work, guard: Guard): Promise<{ parties: number }> {
  const stays = await work.db
    .selectFrom('visits')
    .select(['id', 'pass_id'])
    .where('community_id', '=', guard.community_id)
    .where('gate_id', '=', guard.gate_id)
    .where(IS_INSIDE)
    .where('due_at', '<', work.now - LONG_OVERDUE)
    .orderBy('id')
    .limit(LIMITS.closedAtOnce)
    .execute();
  let parties = 0;
  for (const stay of stays) {
    const visit = await holdVisit(work, stay);
    if (visit.status !== 'inside') continue;
    await recordExit(work, guard, visit, { unseen: true });
    parties += 1;
  }
  return { parties };
}
