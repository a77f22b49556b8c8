import type { Handlers } from '../accounts/handlers';
import type { Resident } from '../accounts/queries/actors';
import { unitHistory } from '../gate/queries/log';
import type { Work } from '../platform/platform';
import { addMember, editMember, removeMember } from './actions/household';
import { answerRequest, postMessage } from './actions/records';
import { listHousehold, readMember } from './queries/household';
import { listRecords, readRecord, type ThreadKind } from './queries/records';

const replyTo =
  <Kind extends ThreadKind>(kind: Kind) =>
  async (work: Work, resident: Resident, { id, body }: { id: string; body: { body: string } }) => {
    await postMessage(work, resident, kind, id, body.body);
    return readRecord(work, kind, resident, id);
  };

const answer =
  (status: 'accepted' | 'declined'): Handlers['acceptRequest'] =>
  async (work, resident, { id, body }) => {
    await answerRequest(work, resident, id, status, body.reply ?? null);
    return readRecord(work, 'request', resident, id);
  };

export const unitRoutes = {
  listHousehold: (work, resident, { cursor }) => listHousehold(work, resident, cursor),
  readMember: (work, resident, { id }) => readMember(work, resident, id),
  addMember: (work, resident, { body }) => addMember(work, resident, body),
  editMember,
  async removeMember(work, resident, { id }) {
    await removeMember(work, resident, id);
    return { ok: true };
  },

  listClaims: (work, resident, { cursor }) => listRecords(work, 'claim', resident, cursor),
  readClaim: (work, resident, { id }) => readRecord(work, 'claim', resident, id),
  replyToClaim: replyTo('claim'),

  listRequests: (work, resident, { cursor }) => listRecords(work, 'request', resident, cursor),
  readRequest: (work, resident, { id }) => readRecord(work, 'request', resident, id),
  replyToRequest: replyTo('request'),
  acceptRequest: answer('accepted'),
  declineRequest: answer('declined'),

  listUnitEvents: (work, resident, { cursor }) => unitHistory(work, resident, cursor),
} satisfies Partial<Handlers>;
