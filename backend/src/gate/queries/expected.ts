import {
  EARLY_ALLOWANCE,
  expectedOrder,
  OPEN_STATUSES,
  type GatePass,
} from '@estate-pass/contract';
import type { Guard } from '../../accounts/queries/actors';
import { todayIn } from '../../communities/zones';
import { gatePassQuery, hasNotLapsed } from '../../passes/queries/passes';
import { gatePassView } from '../../passes/views';
import type { Work } from '../../platform/platform';

/** Passes that can be used at some time today, and denied ones. */
export function expectedQuery({ db, now }: Work, guard: Guard) {
  const today = todayIn(guard.time_zone, now);
  return gatePassQuery(db)
    .where('passes.gate_id', '=', guard.gate_id)
    .where('passes.status', 'in', [...OPEN_STATUSES, 'denied'])
    .where(hasNotLapsed(today.start))
    .where('passes.window_start', '<', today.end + EARLY_ALLOWANCE);
}

export async function expectedFrom(
  { now }: Work,
  query: ReturnType<typeof expectedQuery>,
): Promise<GatePass[]> {
  const passes = (await query.execute()).map((row) => gatePassView(row, now));
  return passes.filter((pass) => pass.status !== 'expired').sort(expectedOrder);
}
