import { DAY, PIN_LOCK } from '@estate-pass/contract';
import { expireLapsedPasses } from '../passes/actions';
import { KEY_LIFETIME } from './idempotency';
import type { Platform } from './platform';

/** Every read checks these times for itself, so a late sweep never changes an answer. */
export async function sweep(platform: Platform): Promise<void> {
  await platform.write(expireLapsedPasses);
  await platform.write(async ({ db, now }) => {
    await db
      .deleteFrom('idempotency_keys')
      .where('at', '<=', now - KEY_LIFETIME)
      .execute();
    await db
      .deleteFrom('pin_attempts')
      .where('at', '<=', now - PIN_LOCK.window)
      .execute();
    // A phone starts afresh each day, so it never asks for older ones.
    await db
      .deleteFrom('gate_changes')
      .where('at', '<=', now - 2 * DAY)
      .execute();
    await db.deleteFrom('sessions').where('expires_at', '<=', now).execute();
    await db.deleteFrom('throttles').where('resets_at', '<=', now).execute();
  });
}
