import { DAY, type ApiError, type Receipt, type Route } from '@estate-pass/contract';
import { inBatches } from '../support/batches';
import { digest } from '../support/ids';
import { RecordedRefusal, Refusal } from '../support/refusal';
import type { Work } from './platform';
import { firstRow, prepared, preparedInsert } from './prepared';

export const KEY_LIFETIME = DAY;

interface KeyedRequest {
  accountId: string;
  key: string;
  /** The caller's name for this try, when its tries may differ. */
  attempt?: string;
  /** Whatever makes this request this one: the route and its input. */
  identity: unknown;
  route: Pick<Route, 'replays' | 'subject'>;
}

const keyQuery = prepared(({ db }, { accountId, key }: { accountId: string; key: string }) =>
  db
    .selectFrom('idempotency_keys')
    .select(['request_hash', 'refused', 'reply', 'attempt', 'at'])
    .where('account_id', '=', accountId)
    .where('key', '=', key),
);
const insertKey = preparedInsert('idempotency_keys');

const findKey = (work: Work, accountId: string, key: string) =>
  firstRow(work, keyQuery(work, { accountId, key }));

function receiptOf(stored: Awaited<ReturnType<typeof findKey>>): Receipt {
  if (stored?.refused !== 0) return { saved: false, id: null, event_id: null, attempt: null };
  const { id = null, event_id = null } = JSON.parse(stored.reply) as Partial<Receipt>;
  return { saved: true, id, event_id, attempt: stored.attempt };
}

export async function readReceipt(work: Work, accountId: string, key: string): Promise<Receipt> {
  return receiptOf(await findKey(work, accountId, key));
}

/** The caller holds those records, so no reply about one can be on its way in. */
export async function forgetReplies({ db }: Work, subjectIds: string[]): Promise<void> {
  for (const batch of inBatches(subjectIds, 500))
    await db.deleteFrom('idempotency_keys').where('subject_id', 'in', batch).execute();
}

/** The caller holds the account's row, so two requests with one key cannot overlap. An `act` that gives nothing did nothing. */
export async function runOnce<Reply extends object | undefined>(
  work: Work,
  { accountId, key, attempt, identity, route: { replays, subject = 'nobody' } }: KeyedRequest,
  act: () => Promise<Reply>,
): Promise<Reply> {
  const requestHash = digest(JSON.stringify(identity));
  const earlier = await findKey(work, accountId, key);
  if (earlier && earlier.at > work.now - KEY_LIFETIME) {
    if (earlier.request_hash !== requestHash)
      throw new Refusal('key_reused', { receipt: receiptOf(earlier) });
    if (!earlier.refused) return JSON.parse(earlier.reply) as Reply;
    const { code, details } = JSON.parse(earlier.reply) as ApiError;
    throw new Refusal(code, details);
  }

  async function remember(reply: object, refused: 0 | 1): Promise<void> {
    const record = {
      request_hash: requestHash,
      attempt: attempt ?? null,
      subject_id:
        subject === 'nobody' ? null : ((reply as Record<string, string | null>)[subject] ?? null),
      refused,
      reply: JSON.stringify(reply),
      at: work.now,
    };
    if (earlier)
      await work.db
        .deleteFrom('idempotency_keys')
        .where('account_id', '=', accountId)
        .where('key', '=', key)
        .execute();
    await work.send(insertKey(work, { account_id: accountId, key, ...record }));
  }

  try {
    const reply = await act();
    if (reply && replays === 'result') await remember(reply, 0);
    return reply;
  } catch (error) {
    // Other refusals are decided afresh. A wrong PIN is kept so that its replay is not counted.
    if (error instanceof RecordedRefusal && ['pin_unknown', 'pin_locked'].includes(error.code)) {
      await remember(error, 1);
    }
    throw error;
  }
}
