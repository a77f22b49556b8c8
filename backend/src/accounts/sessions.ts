import { DAY, HOUR, type ErrorDetails } from '@estate-pass/contract';
import { digest, randomToken } from '../platform/ids';
import type { Work } from '../platform/platform';
import { firstRow, prepared } from '../platform/prepared';
import { Refusal } from '../platform/refusal';
import { actorQuery, type Actor } from './queries';

const APP_SESSION = 90 * DAY;
const CONSOLE_SESSION = 12 * HOUR;
const SESSIONS_KEPT = 100;

export type SignedIn = Actor & { token_hash: string; session_expires_at: number };

export async function openSession(
  { db, now }: Work,
  account: Actor,
  token = randomToken(32),
): Promise<string> {
  const lifetime = account.role === 'administrator' ? CONSOLE_SESSION : APP_SESSION;
  // By their number and never by their age, since the clock may be wrong.
  const sessions = db
    .selectFrom('sessions')
    .select('token_hash')
    .where('account_id', '=', account.id);
  await db
    .deleteFrom('sessions')
    .where('account_id', '=', account.id)
    .where('token_hash', 'not in', sessions.orderBy('expires_at', 'desc').limit(SESSIONS_KEPT - 1))
    .execute();
  await db
    .insertInto('sessions')
    .values({ token_hash: digest(token), account_id: account.id, expires_at: now + lifetime })
    .execute();
  return token;
}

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

export const isDueForRenewal = (session: SignedIn, now: number): boolean =>
  session.session_expires_at < now + APP_SESSION - DAY;

/** A phone in use stays signed in: a gate must not be signed out in the middle of a shift. */
export async function renewSession({ db, now }: Work, tokenHash: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ expires_at: now + APP_SESSION })
    .where('token_hash', '=', tokenHash)
    .execute();
}

export async function endSession({ db }: Work, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}
