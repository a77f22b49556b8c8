import type { AnyObjectSchema, InferType } from 'yup';
import * as accounts from './schemas/accounts';
import { gateEvent } from './schemas/events';
import { done, labelled, listOf, named, pageQuery } from './schemas/fields';
import * as gate from './schemas/gate';
import * as passes from './schemas/passes';
import * as units from './schemas/units';

export const AUDIENCES = ['public', 'resident', 'guard', 'member'] as const;

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  /** `member` is any signed-in resident or guard. */
  role: (typeof AUDIENCES)[number];
  summary: string;
  query?: AnyObjectSchema;
  body?: AnyObjectSchema;
  reply: AnyObjectSchema;
  /** What an Idempotency-Key replays. A look-up is always decided afresh, unless its PIN was wrong. */
  replays?: 'result' | 'wrong_pin';
  /** Of a stored reply: the field that names the record whose details it holds. A deletion goes by it. */
  subject?: 'id' | 'pass_id' | 'nobody';
}

// prettier-ignore
export const routes = {
  previewInvitation: { method: 'POST', path: '/v1/invitation-previews', role: 'public', body: accounts.codeInput, reply: accounts.invitationPreview,
    summary: 'Show what a code is for, without using it up' },
  join: { method: 'POST', path: '/v1/join', role: 'public', body: accounts.joinInput, reply: accounts.session,
    summary: 'Use an invitation and set a password' },
  signIn: { method: 'POST', path: '/v1/sessions', role: 'public', body: accounts.signInInput, reply: accounts.session,
    summary: 'Sign in' },
  signOut: { method: 'DELETE', path: '/v1/sessions/current', role: 'member', reply: done,
    summary: 'End this session' },
  readAccount: { method: 'GET', path: '/v1/me', role: 'member', reply: accounts.account,
    summary: 'The signed-in account' },
  savePreferences: { method: 'PATCH', path: '/v1/me', role: 'member', body: accounts.preferencesInput, reply: accounts.account,
    summary: 'Set theme, language or push token' },
  deleteAccount: { method: 'DELETE', path: '/v1/me', role: 'resident', reply: done,
    summary: 'Delete the account and its personal data' },
  readReceipt: { method: 'GET', path: '/v1/receipts/:id', role: 'member', reply: accounts.receipt,
    summary: 'Whether the write with this Idempotency-Key was saved' },

  listGates: { method: 'GET', path: '/v1/gates', role: 'resident', reply: listOf(named),
    summary: 'The active gates' },
  listPasses: { method: 'GET', path: '/v1/passes', role: 'resident', query: pageQuery, reply: listOf(passes.pass),
    summary: "The unit's passes: current ones by status, later days' and then past ones, newest first" },
  createPass: { method: 'POST', path: '/v1/passes', role: 'resident', body: passes.passInput, reply: passes.pass, replays: 'result', subject: 'id',
    summary: 'Invite a visitor' },
  readPass: { method: 'GET', path: '/v1/passes/:id', role: 'resident', reply: passes.pass,
    summary: 'One pass' },
  editPass: { method: 'PATCH', path: '/v1/passes/:id', role: 'resident', body: passes.passChanges, reply: passes.pass, replays: 'result', subject: 'id',
    summary: 'Edit an expected pass, as its host' },
  cancelPass: { method: 'POST', path: '/v1/passes/:id/cancel', role: 'resident', reply: passes.pass, replays: 'result', subject: 'id',
    summary: 'Cancel a pass' },
  approvePass: { method: 'POST', path: '/v1/passes/:id/approve', role: 'resident', reply: passes.pass, replays: 'result', subject: 'id',
    summary: 'Approve an arrival' },
  denyPass: { method: 'POST', path: '/v1/passes/:id/deny', role: 'resident', reply: passes.pass, replays: 'result', subject: 'id',
    summary: 'Deny an arrival' },

  listHousehold: { method: 'GET', path: '/v1/household', role: 'resident', query: pageQuery, reply: listOf(units.member),
    summary: 'Household members, newest first' },
  addMember: { method: 'POST', path: '/v1/household', role: 'resident', body: units.memberInput, reply: units.member, replays: 'result', subject: 'id',
    summary: 'Add a household member' },
  readMember: { method: 'GET', path: '/v1/household/:id', role: 'resident', reply: units.member,
    summary: 'One household member' },
  editMember: { method: 'PATCH', path: '/v1/household/:id', role: 'resident', body: units.memberChanges, reply: units.member, replays: 'result', subject: 'id',
    summary: 'Edit a household member' },
  removeMember: { method: 'DELETE', path: '/v1/household/:id', role: 'resident', reply: done, replays: 'result', subject: 'nobody',
    summary: 'Delete a household member' },

  listClaims: { method: 'GET', path: '/v1/unit/claims', role: 'resident', query: pageQuery, reply: listOf(units.claim),
    summary: 'Claims on the unit, last changed first' },
  readClaim: { method: 'GET', path: '/v1/unit/claims/:id', role: 'resident', reply: units.claimDetail,
    summary: 'A claim and its thread' },
  replyToClaim: { method: 'POST', path: '/v1/unit/claims/:id/messages', role: 'resident', body: units.messageInput, reply: units.claimDetail, replays: 'result', subject: 'id',
    summary: "Write in a claim's thread" },
  listRequests: { method: 'GET', path: '/v1/unit/requests', role: 'resident', query: pageQuery, reply: listOf(units.tenantRequest),
    summary: 'Tenant requests, last changed first' },
  readRequest: { method: 'GET', path: '/v1/unit/requests/:id', role: 'resident', reply: units.requestDetail,
    summary: 'A tenant request and its thread' },
  replyToRequest: { method: 'POST', path: '/v1/unit/requests/:id/messages', role: 'resident', body: units.messageInput, reply: units.requestDetail, replays: 'result', subject: 'id',
    summary: "Write in a request's thread" },
  acceptRequest: { method: 'POST', path: '/v1/unit/requests/:id/accept', role: 'resident', body: units.answerInput, reply: units.requestDetail, replays: 'result', subject: 'id',
    summary: 'Accept a tenant request' },
  declineRequest: { method: 'POST', path: '/v1/unit/requests/:id/decline', role: 'resident', body: units.answerInput, reply: units.requestDetail, replays: 'result', subject: 'id',
    summary: 'Decline a tenant request' },
  listUnitEvents: { method: 'GET', path: '/v1/unit/events', role: 'resident', query: pageQuery, reply: listOf(gateEvent),
    summary: "The unit's gate history, newest first" },

  listExpected: { method: 'GET', path: '/v1/gate/expected', role: 'guard', reply: listOf(passes.gatePass),
    summary: "Today's passes at the guard's gate" },
  listInside: { method: 'GET', path: '/v1/gate/inside', role: 'guard', reply: gate.insideList,
    summary: "This gate's parties, other gates' walk-ups, and a count of the rest" },
  listLog: { method: 'GET', path: '/v1/gate/log', role: 'guard', query: pageQuery, reply: listOf(gateEvent),
    summary: "The gate's log, newest first" },
  listUnits: { method: 'GET', path: '/v1/gate/units', role: 'guard', reply: listOf(labelled),
    summary: 'Units that a walk-up can visit' },
  readChanges: { method: 'GET', path: '/v1/gate/changes', role: 'guard', query: pageQuery, reply: gate.gateChanges,
    summary: "What has changed in all of the guard's lists since the cursor" },
  lookUpPin: { method: 'POST', path: '/v1/gate/lookups', role: 'guard', body: gate.lookupInput, reply: gate.lookup, replays: 'wrong_pin',
    summary: 'Decide what a PIN allows' },
  checkIn: { method: 'POST', path: '/v1/gate/check-ins', role: 'guard', body: gate.checkInInput, reply: gate.visit, replays: 'result', subject: 'id',
    summary: 'Decide again and record the entry' },
  checkOut: { method: 'POST', path: '/v1/gate/check-outs', role: 'guard', body: gate.checkOutInput, reply: gate.departure, replays: 'result', subject: 'id',
    summary: 'Record a departure, by visit_id or, at any gate, by PIN' },
  closeOverdue: { method: 'POST', path: '/v1/gate/overdue-check-outs', role: 'guard', reply: gate.closedVisits, replays: 'result', subject: 'nobody',
    summary: "Close as unseen this gate's parties that are more than a day overdue" },
  undoEvent: { method: 'POST', path: '/v1/gate/corrections', role: 'guard', body: gate.correctionInput, reply: gateEvent, replays: 'result', subject: 'pass_id',
    summary: "Undo a party's latest check-in, check-out or walk-up" },
  turnAway: { method: 'POST', path: '/v1/gate/refusals', role: 'guard', body: gate.refusalInput, reply: gateEvent, replays: 'result', subject: 'pass_id',
    summary: 'Record that a visitor was turned away, and leave the pass as it is' },
  logWalkUp: { method: 'POST', path: '/v1/gate/walk-ups', role: 'guard', body: gate.walkUpInput, reply: gate.visit, replays: 'result', subject: 'id',
    summary: 'Admit a visitor who has no pass' },
  addNote: { method: 'POST', path: '/v1/gate/notes', role: 'guard', body: gate.noteInput, reply: gateEvent, replays: 'result', subject: 'nobody',
    summary: 'Add a note to the log' },
} as const satisfies Record<string, Route & ({ replays?: 'wrong_pin' } | Required<Pick<Route, 'subject'>>)>;

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type ReplyOf<Name extends RouteName> = InferType<Routes[Name]['reply']>;

/** What a caller gives, and a handler gets: the `:id` of the path, the body and the page cursor. */
export type InputOf<Name extends RouteName> = (Routes[Name]['path'] extends `${string}:id${string}`
  ? { id: string }
  : unknown) &
  (Routes[Name] extends { body: infer Body extends AnyObjectSchema }
    ? { body: InferType<Body> }
    : unknown) &
  (Routes[Name] extends { query: AnyObjectSchema } ? { cursor?: string | null } : unknown);

/** The server's clock in milliseconds, on every API reply. Countdowns correct the phone by it. */
export const SERVER_TIME_HEADER = 'server-time';
