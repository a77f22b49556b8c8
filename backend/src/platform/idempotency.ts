import { DAY, type ApiError, type Route } from '@estate-pass/contract';
import { digest } from './ids';
import type { Work } from './platform';
import { RecordedRefusal, Refusal } from './refusal';

export const KEY_LIFETIME = DAY;

interface KeyedRequest {
  accountId: string;
  key: string;
  /** Whatever makes this request this one: the route and its input. */
  identity: unknown;
  route: Pick<Route, 'replays' | 'subject'>;
}

function findKey({ db }: Work, accountId: string, key: string) {
  return db
    .selectFrom('idempotency_keys')
    .select(['request_hash', 'refused', 'reply', 'at'])
    .where('account_id', '=', accountId)
    .where('key', '=', key)
    .executeTakeFirst();
}

export async function wasSaved(work: Work, accountId: string, key: string): Promise<boolean> {
  return (await findKey(work, accountId, key))?.refused === 0;
}

/** The caller holds the account's row, so two requests with one key cannot overlap. */
export async function runOnce(
  work: Work,
  { accountId, key, identity, route: { replays, subject } }: KeyedRequest,
  act: () => Promise<object>,
): Promise<object> {
  const requestHash = digest(JSON.stringify(identity));
  const earlier = await findKey(work, accountId, key);
  if (earlier && earlier.at > work.now - KEY_LIFETIME) {
    if (earlier.request_hash !== requestHash) throw new Refusal('key_reused');
    if (!earlier.refused) return JSON.parse(earlier.reply) as object;
    const { code, details } = JSON.parse(earlier.reply) as ApiError;
    throw new Refusal(code, details);
  }

  async function remember(reply: object, refused: 0 | 1): Promise<void> {
    const record = {
      request_hash: requestHash,
      subject_id: (reply as Record<string, string | null>)[subject ?? 'id'] ?? null,
      refused,
      reply: JSON.stringify(reply),
      at: work.now,
    };
    await work.db
      .insertInto('idempotency_keys')
      .values({ account_id: accountId, key, ...record })
      .$if(earlier !== undefined, (insert) =>
        insert.onConflict((conflict) =>
          conflict.columns(['account_id', 'key']).doUpdateSet(record),
        ),
      )
      .execute();
  }

  try {
    const reply = await act();
    if (replays === 'result') await remember(reply, 0);
    return reply;
  } catch (error) {
    // Other refusals are decided afresh. A wrong PIN is kept so that its replay is not counted.
    if (error instanceof RecordedRefusal && ['pin_unknown', 'pin_locked'].includes(error.code)) {
      await remember(error, 1);
    }
    throw error;
  }
}
