import type { GateStep, PassStatus } from '@estate-pass/contract';
import type { Work } from '../platform/platform';
import { found } from '../platform/refusal';
import { announcePass, nextStatus } from './actions';
import { fullPassQuery, lockPass, updatePass } from './queries';
import { timelinesOf } from './timeline';

const LINK_TOKEN = /^[0-9a-f]{32}$/;

/** A chat app may take the sentence's full stop or bracket for part of the link. */
const tidy = (token: string): string => token.replace(/[\p{P}\p{S}\s]+$/u, '');

async function findLinkedPass({ db }: Work, token: string) {
  if (!LINK_TOKEN.test(token)) return undefined;
  return fullPassQuery(db)
    .innerJoin('communities', 'communities.id', 'passes.community_id')
    .select([
      'communities.name as community_name',
      'communities.time_zone',
      'communities.default_locale',
    ])
    .where('passes.link_token', '=', token)
    .executeTakeFirst();
}
export type LinkedPass = NonNullable<Awaited<ReturnType<typeof findLinkedPass>>> & {
  events: GateStep[];
};

export async function readLinkedPass(work: Work, token: string): Promise<LinkedPass | undefined> {
  const pass = await findLinkedPass(work, tidy(token));
  return pass && { ...pass, events: (await timelinesOf(work, [pass]))(pass.id) };
}

/** Pressing again changes nothing: the host's ten minutes run from the first press. */
export async function arrive(work: Work, given: string): Promise<PassStatus> {
  const token = tidy(given);
  if (LINK_TOKEN.test(token)) await lockPass(work, 'link_token', token);
  const pass = found(await findLinkedPass(work, token));
  const status = nextStatus(pass, 'arrive', work.now);
  if (status !== pass.status) {
    await updatePass(work, pass.id, { status, arrived_at: work.now });
    announcePass(work, 'pass:arrived', pass);
  }
  return status;
}
