import type { GateStep } from '@estate-pass/contract';
import type { Work } from '../../platform/platform';
import { fullPassQuery } from './passes';
import { timelinesOf } from './timeline';

export const LINK_TOKEN = /^[0-9a-f]{32}$/;

/** A chat app may take the sentence's full stop or bracket for part of the link. */
export const tidy = (token: string): string => token.replace(/[\p{P}\p{S}\s]+$/u, '');

export async function findLinkedPass({ db }: Work, token: string) {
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
