import { unitsOf } from '../communities/queries';
import type { Handlers } from '../http/handlers';
import { mapList, newestFirst, wholeList } from '../platform/paging';
import { checkIn, lookUpPin } from './check-in';
import { eventQuery, eventView, recordEvent } from './events';
import { expectedToday } from './expected';
import { admitWalkUp, checkOut, visitsInside } from './visits';

export const gateRoutes = {
  listExpected: async (work, guard) => wholeList(await expectedToday(work, guard)),
  listInside: async (work, guard) => wholeList(await visitsInside(work, guard.gate_id)),
  listUnits: async (work, guard) => wholeList(await unitsOf(work, guard.community_id)),

  async listLog({ db }, guard, { cursor }) {
    const events = eventQuery(db).where('event.gate_id', '=', guard.gate_id);
    return mapList(await newestFirst(events, 'event.id', cursor), eventView);
  },

  lookUpPin: (work, guard, { body }) => lookUpPin(work, guard, body.pin),
  checkIn: (work, guard, { body }) => checkIn(work, guard, body),
  checkOut: (work, guard, { body }) => checkOut(work, guard, body.visit_id),
  logWalkUp: (work, guard, { body }) => admitWalkUp(work, guard, body),

  async addNote(work, guard, { body }) {
    const id = await recordEvent(work, guard, 'note', body);
    work.announce({ event: 'lists:changed', gateIds: [guard.gate_id] });
    return eventView(
      await eventQuery(work.db).where('event.id', '=', id).executeTakeFirstOrThrow(),
    );
  },
} satisfies Partial<Handlers>;
