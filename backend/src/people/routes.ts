import type { Handlers } from '../accounts/handlers';
import { deleteResident } from './actions/deletion';

export const peopleRoutes = {
  async deleteAccount(work, resident) {
    await deleteResident(work, resident);
    return { ok: true };
  },
} satisfies Partial<Handlers>;
