import type { Pass } from '@estate-pass/contract';
import type { Resident } from '../accounts/queries';
import { gatesOf } from '../communities/queries';
import type { Handlers } from '../http/handlers';
import { mapList, wholeList } from '../platform/paging';
import type { Work } from '../platform/platform';
import { found } from '../platform/refusal';
import { createPass, editPass, settlePass } from './actions';
import { findUnitPass, pageOfPasses } from './queries';
import { passView } from './views';

async function readPass(work: Work, resident: Resident, { id }: { id: string }): Promise<Pass> {
  return passView(work, resident, found(await findUnitPass(work, resident, id)));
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

  listPasses: async (work, resident, { cursor }) =>
    mapList(await pageOfPasses(work, resident, cursor), (row) => passView(work, resident, row)),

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
