import {
  decidePass,
  type ErrorCode,
  type InputOf,
  type Lookup,
  type Visit,
} from '@estate-pass/contract';
import type { Guard } from '../accounts/queries';
import { announcePass } from '../passes/actions';
import { holdsPin } from '../passes/pins';
import { gatePassQuery, updatePass, type GatePassRow } from '../passes/queries';
import { gatePassView } from '../passes/views';
import type { Work } from '../platform/platform';
import { RecordedRefusal, Refusal } from '../platform/refusal';
import { recordEvent } from './events';
import { countWrongPin, refuseWhileLocked } from './pin-lock';
import { passVisit } from './visits';

/** The one way from a PIN to a pass. It holds the pass, so racing writers take turns. */
async function passForPin(work: Work, guard: Guard, pin: string): Promise<GatePassRow> {
  refuseWhileLocked(guard, work.now);
  const pass = await gatePassQuery(work.db)
    .where('passes.community_id', '=', guard.community_id)
    .where('passes.pin', '=', pin)
    .modifyEnd(work.lock('passes'))
    .executeTakeFirst();
  if (!pass || !holdsPin(pass, work.now)) throw await countWrongPin(work, guard);
  if (pass.gate_id !== guard.gate_id) throw new Refusal('wrong_gate');
  return pass;
}

async function turnAway(
  work: Work,
  guard: Guard,
  pass: GatePassRow,
  code: ErrorCode,
): Promise<Refusal> {
  const details = { pass: gatePassView(pass, work.now) };
  if (code !== 'host_denied' || pass.denial_logged) return new Refusal(code, details);
  await updatePass(work, pass.id, { denial_logged: 1 });
  await recordEvent(work, guard, 'denied', { pass });
  announcePass(work, 'lists:changed', pass);
  return new RecordedRefusal(code, details);
}

export async function lookUpPin(work: Work, guard: Guard, pin: string): Promise<Lookup> {
  const row = await passForPin(work, guard, pin);
  const pass = gatePassView(row, work.now);
  const decision = decidePass(row, 'check_in', work.now);
  if (decision.ok) return { pass, action: 'check_in' };
  if (decision.refusal === 'too_early') return { pass, action: 'admit_early' };
  if (decision.refusal === 'already_inside') return { pass, action: 'check_out' };
  throw await turnAway(work, guard, row, decision.refusal);
}

/** Decides afresh: nothing that the look-up said is trusted but the revision the guard saw. */
export async function checkIn(
  work: Work,
  guard: Guard,
  { pin, revision, admit_early }: InputOf<'checkIn'>['body'],
): Promise<Visit> {
  const { now } = work;
  const pass = await passForPin(work, guard, pin);
  const admissible = decidePass(pass, 'admit_early', now);
  if (!admissible.ok) throw await turnAway(work, guard, pass, admissible.refusal);
  if (pass.revision !== revision) throw await turnAway(work, guard, pass, 'pass_changed');
  const early = !decidePass(pass, 'check_in', now).ok;
  if (early && !admit_early) throw await turnAway(work, guard, pass, 'too_early');

  const entry = { status: admissible.status, checked_in_at: now };
  await updatePass(work, pass.id, entry);
  await recordEvent(work, guard, 'check_in', { pass, early });
  announcePass(work, 'pass:checked_in', pass);
  return passVisit({ ...pass, ...entry });
}
