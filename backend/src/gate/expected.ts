import {
  dateIn,
  daySpan,
  EARLY_ALLOWANCE,
  LATE_ALLOWANCE,
  OPEN_STATUSES,
  type GatePass,
} from '@estate-pass/contract';
import { sql } from 'kysely';
import type { Guard } from '../accounts/queries';
import { passesAt } from '../passes/queries';
import { gatePassView } from '../passes/views';
import type { Work } from '../platform/platform';

/** Passes that can be used at some time today, and denied ones. Waiting visitors come first. */
export async function expectedToday(work: Work, guard: Guard): Promise<GatePass[]> {
  const today = daySpan(dateIn(work.now, guard.time_zone), guard.time_zone);
  const rows = await passesAt(work, guard.gate_id)
    .where('passes.status', 'in', [...OPEN_STATUSES, 'denied'])
    .where('passes.window_end', '>', today.start - LATE_ALLOWANCE)
    .where('passes.window_start', '<', today.end + EARLY_ALLOWANCE)
    .orderBy(sql`case passes.status when 'arrived_pending' then 0 else 1 end`)
    .orderBy('passes.window_start')
    .orderBy('passes.id')
    .execute();
  return rows.map((row) => gatePassView(row, work.now)).filter((pass) => pass.status !== 'expired');
}
