import type { EventKind, GateEvent } from '@estate-pass/contract';
import type { Insertable } from 'kysely';
import type { Guard } from '../../accounts/queries/actors';
import { audit, type Authority } from '../../audit/actions';
import type { Tables } from '../../database/tables';
import type { Platform, Work } from '../../platform/platform';
import { preparedInsert } from '../../platform/prepared';
import { newId, timeOfId } from '../../support/ids';
import { readEvent } from '../queries/events';

export type Marks = Partial<
  Pick<
    Insertable<Tables['gate_events']>,
    'note' | 'early' | 'unanswered' | 'unseen' | 'happened_at' | 'undoes_id'
  >
>;

const insertEvent = preparedInsert('gate_events');

/** The log only grows: nothing that an event says is ever changed or removed. */
export async function recordEvent(
  work: Work,
  guard: Guard,
  kind: EventKind,
  visit: { id: string; gate_id: string; unit_id: string; tenancy: number } | null,
  marks: Marks = {},
): Promise<string> {
  const { now, logTime, announce } = work;
  const id = newId(logTime);
  await work.send(
    insertEvent(work, {
      id,
      community_id: guard.community_id,
      gate_id: guard.gate_id,
      entry_gate_id: visit && visit.gate_id !== guard.gate_id ? visit.gate_id : null,
      guard_id: guard.id,
      kind,
      visit_id: visit?.id,
      unit_id: visit?.unit_id,
      tenancy: kind === 'note' ? null : visit?.tenancy,
      at: now,
      happened_at: now,
      ...marks,
    }),
  );
  // Otherwise the visit's own news brings the event along.
  if (visit?.gate_id !== guard.gate_id) {
    const rowIds = marks.undoes_id ? [id, marks.undoes_id] : [id];
    announce({ event: 'lists:changed', gateIds: [guard.gate_id], rowIds });
  }
  return id;
}

export const recordExport = (work: Work, by: Authority): Promise<void> =>
  audit(work, by, 'log_exported', null);

export async function resumeLog(platform: Platform): Promise<void> {
  const newest = await platform.read(({ db }) =>
    db.selectFrom('gate_events').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst(),
  );
  if (newest) platform.logClock.resumeFrom(timeOfId(newest.id));
}

export async function addNote(work: Work, guard: Guard, note: string): Promise<GateEvent> {
  return readEvent(work, guard, await recordEvent(work, guard, 'note', null, { note }));
}
