import type { Pass } from '@estate-pass/contract';
import type { Handlers } from '../accounts/handlers';
import type { Resident } from '../accounts/queries/actors';
import { activeGatesOf } from '../communities/queries';
import { mapList, wholeList } from '../database/paging';
import type { Work } from '../platform/platform';
import { found } from '../support/refusal';
import { createPass, editPass, settlePass } from './actions/passes';
import { findUnitPass, pageOfPasses } from './queries/passes';
import { timelinesOf } from './queries/timeline';
import { passView } from './views';

async function readPass(work: Work, resident: Resident, { id }: { id: string }): Promise<Pass> {
  const pass = found(await findUnitPass(work, resident, id));
  return passView(work, resident, pass, (await timelinesOf(work, [pass]))(id));
}

const settle =
  (action: 'cancel' | 'approve' | 'deny'): Handlers['cancelPass'] =>
  async (work, resident, { id }) => {
    await settlePass(work, resident, id, action);
    return readPass(work, resident, { id });
  };

export const passRoutes = {
  listGates: async (work, resident) => wholeList(await activeGatesOf(work, resident.community_id)),

  async listPasses(work, resident, { cursor }) {
    const page = await pageOfPasses(work, resident, cursor);
    const timelineOf = await timelinesOf(work, page.items);
    return mapList(page, (row) => passView(work, resident, row, timelineOf(row.id)));
  },

  readPass,

  createPass: async (work, host, { body }) =>
    readPass(work, host, { id: await createPass(work, host, body) }),

  async editPass(work, host, input) {
    await editPass(work, host, input);
    return readPass(work, host, input);
  },

  cancelPass: settle('cancel'),
  approvePass: settle('approve'),
  denyPass: settle('deny'),
} satisfies Partial<Handlers>;
