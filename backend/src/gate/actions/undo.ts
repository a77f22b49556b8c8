import type { GateEvent } from '@estate-pass/contract';
import type { Guard } from '../../accounts/queries/actors';
import { reopenPass, updatePass } from '../../passes/actions/passes';
import type { Work } from '../../platform/platform';
import { found, Refusal } from '../../support/refusal';
import { eventQuery, readEvent, undoDeadline, type EventRow } from '../queries/events';
import { holdVisit } from '../queries/visits';
import { recordEvent } from './events';
import { announceVisit, updateVisit } from './visits';

async function loggedEvent({ db }: Work, { gate_id }: Guard, id: string): Promise<EventRow> {
  const event = await eventQuery(db).where('event.id', '=', id).executeTakeFirst();
  return found([event?.gate_id, event?.entry_gate_id].includes(gate_id) ? event : undefined);
}

/** The event stays in the log, and a note that points to it says who undid it. */
export async function undoEvent(work: Work, guard: Guard, id: string): Promise<GateEvent> {
  const { visit_id, pass_id } = await loggedEvent(work, guard, id);
  if (!visit_id) throw new Refusal('not_undoable');
  const visit = await holdVisit(work, { id: visit_id, pass_id });
  // Read again, now that nobody else can move this party.
  const event = await loggedEvent(work, guard, id);
  const deadline = undoDeadline(event, guard.gate_id);
  if (deadline === null) throw new Refusal('not_undoable');
  if (work.now >= deadline) throw new Refusal('too_late_to_undo');

  const wasExit = event.kind === 'check_out';
  const before = await updateVisit(work, visit, {
    status: wasExit ? 'inside' : 'undone',
    exited_at: null,
  });
  if (pass_id && wasExit) {
    await updatePass(work, pass_id, { status: 'inside', checked_out_at: null, exit_unseen: 0 });
  } else if (pass_id) {
    await reopenPass(work, pass_id);
  }
  announceVisit(work, before);
  return readEvent(work, guard, await recordEvent(work, guard, 'note', before, { undoes_id: id }));
}
