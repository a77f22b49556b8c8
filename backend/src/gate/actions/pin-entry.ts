import type { Guard } from '../../accounts/queries/actors';
import { gatePassQuery, holdsPin, type GatePassRow } from '../../passes/queries/passes';
import type { Work } from '../../platform/platform';
import { firstRow, prepared } from '../../platform/prepared';
import { Refusal } from '../../support/refusal';
import { countWrongPin, refuseWhileLocked } from './pin-lock';

const pinQuery = prepared((work, { communityId, pin }: { communityId: string; pin: string }) =>
  gatePassQuery(work.db)
    .where('passes.community_id', '=', communityId)
    .where('passes.pin', '=', pin)
    .modifyEnd(work.lock('passes')),
);

/** The one way from a PIN to a pass. It holds the pass, so racing writers take turns. */
export async function passAtAnyGate(work: Work, guard: Guard, pin: string): Promise<GatePassRow> {
  refuseWhileLocked(guard, work.now);
  const pass = await firstRow(work, pinQuery(work, { communityId: guard.community_id, pin }));
  if (!pass || !holdsPin(pass, work.now)) throw await countWrongPin(work, guard);
  return pass;
}

export async function passAtThisGate(work: Work, guard: Guard, pin: string): Promise<GatePassRow> {
  const pass = await passAtAnyGate(work, guard, pin);
  if (pass.gate_id !== guard.gate_id) throw new Refusal('wrong_gate');
  return pass;
}
