import type { Work } from '../../platform/platform';

export function guardsOf({ db }: Work, communityId: string) {
  return db
    .selectFrom('accounts')
    .select(['gate_id', 'display_name'])
    .where('community_id', '=', communityId)
    .where('role', '=', 'guard')
    .where('status', 'in', ['invited', 'active'])
    .execute();
}
