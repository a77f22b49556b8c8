import type { Work } from '../../platform/platform';
import { digest, randomToken } from '../../support/ids';

const DEVICE = /^[0-9a-f]{64}$/;
const DEVICES_KEPT = 20;

export async function isKnownDevice(
  { db }: Work,
  accountId: string,
  device: string,
): Promise<boolean> {
  const known = db.selectFrom('known_devices').select('at').where('account_id', '=', accountId);
  return (await known.where('device_hash', '=', digest(device)).executeTakeFirst()) !== undefined;
}

/** One secret serves every account that signs in on a shared phone, so the phone keeps no emails. */
export async function rememberDevice(
  { db, now }: Work,
  accountId: string,
  given?: string | null,
): Promise<string> {
  const device = given && DEVICE.test(given) ? given : randomToken(32);
  await db
    .insertInto('known_devices')
    .values({ account_id: accountId, device_hash: digest(device), at: now })
    .onConflict((conflict) =>
      conflict.columns(['account_id', 'device_hash']).doUpdateSet({ at: now }),
    )
    .execute();
  const known = db
    .selectFrom('known_devices')
    .select('device_hash')
    .where('account_id', '=', accountId);
  await db
    .deleteFrom('known_devices')
    .where('account_id', '=', accountId)
    .where('device_hash', 'not in', known.orderBy('at', 'desc').limit(DEVICES_KEPT))
    .execute();
  return device;
}
