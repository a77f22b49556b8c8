import type { Pass } from '@estate-pass/contract';
import type { Resident } from '../accounts/queries';
import { gatesOf } from '../communities/queries';
import type { Handlers } from '../http/handlers';
import { mapList, wholeList } from '../platform/paging';
import type { Work } from '../platform/platform';
import { found } from '../platform/refusal';
import { createPass, editPass, settlePass } from './actions';
import { findUnitPass, pageOfPasses } from './queries';
import { timelinesOf } from './timeline';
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
  listGates: async (work, resident) =>
    wholeList((await gatesOf(work, resident.community_id)).filter((gate) => gate.active)),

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
