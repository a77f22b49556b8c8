import type { ErrorDetails } from '@estate-pass/contract';
import type { Work } from '../../platform/platform';
import { firstRow, prepared } from '../../platform/prepared';
import { digest } from '../../support/ids';
import { Refusal } from '../../support/refusal';
import { actorQuery, type Actor } from './actors';

export type SignedIn = Actor & { token_hash: string; session_expires_at: number };

export function liveSessions({ db, now }: Work) {
  return actorQuery(db)
    .innerJoin('sessions', 'sessions.account_id', 'accounts.id')
    .select(['sessions.token_hash', 'sessions.expires_at as session_expires_at'])
    .where('sessions.expires_at', '>', now)
    .where('accounts.password_hash', 'is not', null);
}

const sessionQuery = prepared((work, { hash, now }: { hash: string; now: number }) =>
  liveSessions({ ...work, now })
    .where('sessions.token_hash', '=', hash)
    .modifyEnd(work.lock('accounts')),
);

/** Sessions outlive a deletion, though they open nothing, so that a lost reply can be made good. */
export async function whyEnded({ db, now }: Work, token = ''): Promise<ErrorDetails | undefined> {
  const ended = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .select(['accounts.status', 'sessions.expires_at'])
    .where('sessions.token_hash', '=', digest(token))
    .executeTakeFirst();
  if (ended?.status === 'deleted') return { deleted: true };
  return ended?.status === 'active' && ended.expires_at <= now ? { expired: true } : undefined;
}

/**
 * In a write this also holds the account's row, so one account's writes take turns. That keeps
 * parallel requests from outrunning the PIN count, an idempotency key or a closure.
 */
export async function authenticate(
  work: Work,
  token: string | undefined,
  place: 'app' | 'console',
): Promise<SignedIn> {
  const actor = await firstRow(
    work,
    sessionQuery(work, { hash: digest(token ?? ''), now: work.now }),
  );
  if (!actor || (actor.role === 'administrator') !== (place === 'console')) {
    throw new Refusal('unauthenticated', await whyEnded(work, token));
  }
  return actor;
}
