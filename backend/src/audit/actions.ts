import type { Work } from '../platform/platform';
import { newId } from '../support/ids';

/** Who acts, and where. The operator at the command line has no account. */
export interface Authority {
  communityId: string;
  actorId: string | null;
}

export type AuditAction =
  | 'community_added'
  | 'gate_added'
  | 'gate_renamed'
  | 'gate_activated'
  | 'gate_deactivated'
  | 'unit_added'
  | 'unit_renamed'
  | 'invited'
  | 'reissued'
  | 'person_corrected'
  | 'closed'
  | 'deleted'
  | 'household_moved_out'
  | 'record_handed_over'
  | 'guard_moved'
  | 'pin_locked'
  | 'roster_imported'
  | 'log_exported'
  | 'claim_added'
  | 'claim_status_set'
  | 'request_added'
  | 'thread_answered';

/** Entries hold ids and never names, so a deletion has nothing to rewrite here. */
export async function audit(
  { db, now }: Work,
  by: Authority,
  action: AuditAction,
  subjectId: string | null,
): Promise<void> {
  await db
    .insertInto('audit_entries')
    .values({
      id: newId(now),
      community_id: by.communityId,
      actor_id: by.actorId,
      action,
      subject_id: subjectId,
      at: now,
    })
    .execute();
}
