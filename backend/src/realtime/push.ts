import type { FastifyBaseLogger } from 'fastify';
import type { Work } from '../platform/platform';
import type { Household } from '../platform/signals';

export interface PushPayload {
  event: 'pass:arrived';
  pass_id: string;
}

/** The place for a push vendor. */
export interface PushService {
  send(token: string, payload: PushPayload): Promise<void>;
}

export const loggingPush = (log: FastifyBaseLogger): PushService => ({
  send: async (_token, payload) => log.info(payload, 'push'),
});

export async function pushArrival(
  { db }: Work,
  push: PushService,
  { unit_id, tenancy }: Household,
  passId: string,
): Promise<void> {
  const residents = await db
    .selectFrom('accounts')
    .select('push_token')
    .where('unit_id', '=', unit_id)
    .where('tenancy', '=', tenancy)
    .execute();
  for (const { push_token } of residents) {
    if (push_token) await push.send(push_token, { event: 'pass:arrived', pass_id: passId });
  }
}
