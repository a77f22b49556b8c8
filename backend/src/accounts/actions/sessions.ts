import { DAY, HOUR } from '@estate-pass/contract';
import type { Work } from '../../platform/platform';
import { digest, randomToken } from '../../support/ids';
import type { Actor } from '../queries/actors';
import type { SignedIn } from '../queries/sessions';

const APP_SESSION = 90 * DAY;
const CONSOLE_SESSION = 12 * HOUR;
const SESSIONS_KEPT = 100;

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

export async function signOut({ db }: Work, { id, token_hash }: SignedIn): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', token_hash).execute();
  await db.updateTable('accounts').set({ push_token: null }).where('id', '=', id).execute();
}
