import type {
  ClaimStatus,
  EventKind,
  Language,
  LanguageChoice,
  PassStatus,
  RequestStatus,
  Role,
  ThemeChoice,
} from '@estate-pass/contract';
import type { Generated } from 'kysely';

/** Milliseconds since 1970, UTC. */
type Instant = number;
/** SQLite binds no booleans. */
type Flag = 0 | 1;

export type AccountRole = Role | 'administrator';
export type AccountStatus = 'invited' | 'active' | 'closed' | 'deleted';
export type VisitStatus = 'inside' | 'departed' | 'undone' | 'denied' | 'turned_away';

/** A unit's `tenancy` numbers its households. A resident sees only the records of their own. */
interface UnitRecord {
  id: string;
  unit_id: string;
  tenancy: number;
}

export interface Tables {
  communities: { id: string; name: string; time_zone: string; default_locale: Language };
  gates: {
    id: string;
    community_id: string;
    name: string;
    name_key: string;
    search_text: string;
    active: Generated<Flag>;
  };
  units: {
    id: string;
    community_id: string;
    label: string;
    label_key: string;
    search_text: string;
    tenancy: Generated<number>;
  };
  accounts: {
    id: string;
    community_id: string;
    role: AccountRole;
    display_name: string;
    email: string;
    search_text: string;
    unit_id: string | null;
    tenancy: number | null;
    gate_id: string | null;
    status: AccountStatus;
    password_hash: string | null;
    theme: Generated<ThemeChoice>;
    locale: Generated<LanguageChoice>;
    push_token: string | null;
    pin_locked_until: Instant | null;
  };
  invitations: {
    code_hash: string;
    account_id: string;
    expires_at: Instant;
    used_at: Instant | null;
  };
  sessions: { token_hash: string; account_id: string; expires_at: Instant };
  /** A phone or browser on which the account has signed in. */
  known_devices: { account_id: string; device_hash: string; at: Instant };
  /** A deleted account whose passes are erased back to this one, or whose traces are not yet wiped. */
  erasures: { account_id: string; last_pass_id: string };
  write_probes: { filler: string };
  throttles: { key_hash: string; failures: number; resets_at: Instant };
  pin_attempts: { guard_id: string; at: Instant };
  idempotency_keys: {
    account_id: string;
    key: string;
    request_hash: string;
    attempt: string | null;
    subject_id: string | null;
    refused: Flag;
    reply: string;
    at: Instant;
  };
  passes: UnitRecord & {
    community_id: string;
    host_id: string;
    gate_id: string;
    visitor_name: string | null;
    visitor_phone: string | null;
    party_size: number;
    plate: string | null;
    vehicle_desc: string | null;
    window_start: Instant;
    window_end: Instant;
    /** Null once another pass has taken the digits over. */
    pin: string | null;
    link_token: string | null;
    status: PassStatus;
    revision: Generated<number>;
    denial_logged: Generated<Flag>;
    created_at: Instant;
    arrived_at: Instant | null;
    answered_at: Instant | null;
    cancelled_at: Instant | null;
    checked_in_at: Instant | null;
    checked_out_at: Instant | null;
    /** Then `checked_out_at` is only when the visit was closed. */
    exit_unseen: Generated<Flag>;
  };
  /** A party's coming to a gate, on a pass or as a walk-up, as the guard saw it then. */
  visits: UnitRecord & {
    community_id: string;
    gate_id: string;
    pass_id: string | null;
    host_id: string | null;
    status: VisitStatus;
    visitor_name: string | null;
    party_size: number;
    plate: string | null;
    /** Why a walk-up came, or why a pass was turned away. */
    reason: string | null;
    search_text: string;
    /** For a party that was refused, when it came. */
    entered_at: Instant;
    due_at: Instant;
    exited_at: Instant | null;
  };
  gate_events: {
    id: string;
    community_id: string;
    gate_id: string;
    /** Set when the party came in by another gate, whose log shows this event too. */
    entry_gate_id: string | null;
    unit_id: string | null;
    /** Null on what no resident is shown. */
    tenancy: number | null;
    kind: EventKind;
    visit_id: string | null;
    undoes_id: string | null;
    guard_id: string;
    note: string | null;
    early: Generated<Flag>;
    unanswered: Generated<Flag>;
    unseen: Generated<Flag>;
    happened_at: Instant;
    at: Instant;
  };
  /** Which row of a guard's lists has changed, for a gate or all of a community's. Null is all rows. */
  gate_changes: {
    stamp: Generated<number>;
    audience_id: string;
    row_id: string | null;
    at: Instant;
  };
  household_members: UnitRecord & {
    name: string;
    relation: string;
    plate: string | null;
    created_by: string;
  };
  unit_claims: UnitRecord & { title: string; status: ClaimStatus; updated_at: Instant };
  tenant_requests: UnitRecord & {
    tenant_name: string;
    subject: string;
    body: string;
    status: RequestStatus;
    resident_reply: string | null;
    updated_at: Instant;
  };
  thread_messages: {
    id: string;
    parent_type: 'claim' | 'request';
    parent_id: string;
    author_id: string;
    body: string;
    at: Instant;
  };
  audit_entries: {
    id: string;
    community_id: string;
    actor_id: string | null;
    action: string;
    subject_id: string | null;
    at: Instant;
  };
  waiting_signals: { signal: string };
}
