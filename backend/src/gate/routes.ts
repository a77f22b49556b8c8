import type { Handlers } from '../accounts/handlers';
import { unitsOf } from '../communities/queries';
import { wholeList } from '../database/paging';
import { checkIn, lookUpPin, turnAway } from './actions/check-in';
import { checkOut, closeOverdue } from './actions/check-out';
import { addNote } from './actions/events';
import { undoEvent } from './actions/undo';
import { admitWalkUp } from './actions/walk-up';
import { readChanges } from './queries/changes';
import { expectedFrom, expectedQuery } from './queries/expected';
import { countElsewhere, listedInside, visitsFrom } from './queries/inside';
import { gateLog } from './queries/log';

export const gateRoutes = {
  listExpected: async (work, guard) =>
    wholeList(await expectedFrom(work, expectedQuery(work, guard))),
  listInside: async (work, guard) => ({
    ...wholeList(await visitsFrom(listedInside(work, guard), guard.gate_id)),
    elsewhere: await countElsewhere(work, guard),
  }),
  listUnits: async (work, guard) => wholeList(await unitsOf(work, guard.community_id)),
  listLog: (work, guard, { cursor }) => gateLog(work, guard, cursor),
  readChanges: (work, guard, { cursor }) => readChanges(work, guard, cursor),

  lookUpPin: (work, guard, { body }) => lookUpPin(work, guard, body.pin),
  checkIn: (work, guard, { body }) => checkIn(work, guard, body),
  turnAway: (work, guard, { body }) => turnAway(work, guard, body),
  logWalkUp: (work, guard, { body }) => admitWalkUp(work, guard, body),
  checkOut: (work, guard, { body }) => checkOut(work, guard, body),
  closeOverdue,
  undoEvent: (work, guard, { body }) => undoEvent(work, guard, body.event_id),
  addNote: (work, guard, { body }) => addNote(work, guard, body.note),
} satisfies Partial<Handlers>;
