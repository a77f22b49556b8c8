import { unitsOf } from '../communities/queries';
import type { Handlers } from '../http/handlers';
import { wholeList } from '../platform/paging';
import { checkIn, lookUpPin, turnAway } from './check-in';
import { checkOut, closeOverdue } from './check-out';
import { expectedToday } from './expected';
import { insideFor } from './inside';
import { addNote, gateLog } from './log';
import { undoEvent } from './undo';
import { admitWalkUp } from './walk-up';

export const gateRoutes = {
  listExpected: async (work, guard) => wholeList(await expectedToday(work, guard)),
  listInside: insideFor,
  listUnits: async (work, guard) => wholeList(await unitsOf(work, guard.community_id)),
  listLog: (work, guard, { cursor }) => gateLog(work, guard, cursor),

  lookUpPin: (work, guard, { body }) => lookUpPin(work, guard, body.pin),
  checkIn: (work, guard, { body }) => checkIn(work, guard, body),
  turnAway: (work, guard, { body }) => turnAway(work, guard, body),
  logWalkUp: (work, guard, { body }) => admitWalkUp(work, guard, body),
  checkOut: (work, guard, { body }) => checkOut(work, guard, body),
  closeOverdue,
  undoEvent: (work, guard, { body }) => undoEvent(work, guard, body.event_id),
  addNote: (work, guard, { body }) => addNote(work, guard, body.note),
} satisfies Partial<Handlers>;
