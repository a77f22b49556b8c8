import { accountCache } from '@/services/storage';

interface AccountData {
  restore?(): Promise<void>;
  reset(): void;
}

const holders: AccountData[] = [];

/** Every store with an account's data signs up here, since gate phones are shared. */
export function holdsAccountData(holder: AccountData): void {
  holders.push(holder);
}

export async function restoreAccountData(): Promise<void> {
  await Promise.all(holders.map((holder) => holder.restore?.()));
}

export function wipeAccountData(): Promise<void> {
  for (const holder of holders) holder.reset();
  return accountCache.wipe();
}
