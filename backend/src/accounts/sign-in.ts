import type { Platform, Work } from '../platform/platform';
import type { AccountRole } from '../platform/tables';
import { passwordMatches } from './passwords';
import { findLiveAccount, holdLiveAccount, type Actor } from './queries';
import { refuseWhenSpent, signInsForEmail, signInsFromAddress, throttled } from './throttle';

/** Who is knocking, and which roles this entrance is for. */
export interface Entrance {
  address: string;
  roles: readonly AccountRole[];
}

/** Checks a password, throttled, then runs `then` in a transaction that holds the account. */
export async function withPassword<Result>(
  platform: Platform,
  { address, roles }: Entrance,
  { email, password }: { email: string; password: string },
  then: (work: Work, account: Actor) => Promise<Result>,
): Promise<Result> {
  const counters = [signInsForEmail(email), signInsFromAddress(address)];
  await refuseWhenSpent(platform, counters);
  const known = await platform.read((work) => findLiveAccount(work, email));
  const matches = await passwordMatches(known?.password_hash ?? null, password);

  return platform.write(async (work) => {
    const account = await throttled(work, counters, 'wrong_credentials', async () => {
      if (!known || !matches || !roles.includes(known.role)) return undefined;
      // A reissue may have ended the password while it was being checked.
      const current = await holdLiveAccount(work, known.community_id, known.id);
      return current?.password_hash === known.password_hash ? current : undefined;
    });
    return then(work, account);
  });
}
