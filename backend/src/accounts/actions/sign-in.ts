import { NIL } from 'uuid';
import type { AccountRole } from '../../database/tables';
import type { Platform, Work } from '../../platform/platform';
import type { Patience } from '../../support/patience';
import { findLiveAccount, holdLiveAccount, type Actor } from '../queries/actors';
import { isKnownDevice, rememberDevice } from './devices';
import { passwordMatches } from './passwords';
import { openSession } from './sessions';
import {
  refuseWhenSpent,
  signInsForEmail,
  signInsFromAddress,
  signInsOnDevice,
  throttled,
} from './throttle';

/** Who is knocking, and which roles this entrance is for. */
export interface Entrance {
  address: string;
  roles: readonly AccountRole[];
  device?: string | null;
  patience?: Patience;
}

export interface NewSession {
  token: string;
  device: string;
  account: Actor;
}

export const startSession = async (
  work: Work,
  account: Actor,
  { device }: Entrance,
): Promise<NewSession> => ({
  token: await openSession(work, account),
  device: await rememberDevice(work, account.id, device),
  account,
});

/** Checks a password, throttled, then runs `then` in a transaction that holds the account. */
export async function withPassword<Result>(
  platform: Platform,
  { address, roles, device, patience }: Entrance,
  { email, password }: { email: string; password: string },
  then: (work: Work, account: Actor) => Promise<Result>,
): Promise<Result> {
  const known = await platform.read((work) => findLiveAccount(work, email), patience);
  // Where the account has signed in before, only that phone's own failures count.
  const isTrusted =
    device &&
    (await platform.read((work) => isKnownDevice(work, known?.id ?? NIL, device), patience));
  const counters = isTrusted
    ? [signInsOnDevice(`${device} ${email}`)]
    : [signInsForEmail(email), signInsFromAddress(address)];
  await refuseWhenSpent(platform, counters);
  const matches = await passwordMatches(known?.password_hash ?? null, password);

  return platform.write(async (work) => {
    const account = await throttled(work, counters, 'wrong_credentials', async () => {
      if (!known || !matches || !roles.includes(known.role)) return undefined;
      // A reissue may have ended the password while it was being checked.
      const current = await holdLiveAccount(work, known.community_id, known.id);
      return current?.password_hash === known.password_hash ? current : undefined;
    });
    return then(work, account);
  }, patience);
}

export const signIn = (
  platform: Platform,
  entrance: Entrance,
  credentials: { email: string; password: string },
): Promise<NewSession> =>
  withPassword(platform, entrance, credentials, (work, account) =>
    startSession(work, account, entrance),
  );
