import type { TenantRequest } from '@estate-pass/contract';
import type { Outcome } from '@/services/api';
import { createListStore } from './list-store';
import { putRecord } from './records';
import { excerpt, save, type Draft } from './writes';

export const claimList = createListStore('listClaims');
export const requestList = createListStore('listRequests');
export const historyList = createListStore('listUnitEvents');

export type ReplyRoute = 'replyToClaim' | 'replyToRequest';
export type RequestAnswer = 'acceptRequest' | 'declineRequest';

export async function sendReply(
  route: ReplyRoute,
  id: string,
  body: { body: string },
  draft: Draft,
): Promise<Outcome<unknown> | null> {
  const outcome = await save(route, { id, body }, { ...draft, summary: excerpt(body.body) });
  if (outcome?.ok) putRecord(outcome.value);
  return outcome;
}

export const answerIntentId = (answer: RequestAnswer, id: string): string => `${answer}:${id}`;

export async function answerRequest(
  answer: RequestAnswer,
  { id, subject }: TenantRequest,
  reply: string,
): Promise<void> {
  const outcome = await save(
    answer,
    { id, body: { reply } },
    { id: answerIntentId(answer, id), summary: subject },
  );
  if (!outcome?.ok) return;
  putRecord(outcome.value);
  requestList.put(outcome.value);
}
