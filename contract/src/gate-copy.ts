import type { GateEvent } from './schemas/events';
import type { GateChanges, HeadCount, Visit } from './schemas/gate';
import type { GatePass } from './schemas/passes';
import { naturalOrder } from './search';

/** A phone's copy of its gate's lists, in the order that the list routes give them. */
export interface GateCopy {
  cursor: string | null;
  expected: GatePass[];
  inside: Visit[];
  elsewhere: HeadCount;
  units: GateChanges['units'];
  log: GateEvent[];
  /** Where the log's next page starts, if there is one. */
  olderLog: string | null;
  /** Today's, from before the log's first page. Walk-up warns of them. */
  turnedAway: GateEvent[];
}

export const EMPTY_GATE_COPY: GateCopy = {
  cursor: null,
  expected: [],
  inside: [],
  elsewhere: { parties: 0, people: 0 },
  units: [],
  log: [],
  olderLog: null,
  turnedAway: [],
};

type Order<Row> = (a: Row, b: Row) => number;

const compare = <Key>(a: Key, b: Key): number => (a < b ? -1 : Number(a > b));
const isWaiting = (pass: GatePass): boolean => pass.status === 'arrived_pending';

export const expectedOrder: Order<GatePass> = (a, b) =>
  compare(isWaiting(b), isWaiting(a)) ||
  compare(a.window_start, b.window_start) ||
  compare(a.id, b.id);

export const insideOrder =
  (gateId?: string): Order<Visit> =>
  (a, b) =>
    compare(b.gate_id === gateId, a.gate_id === gateId) ||
    compare(b.entered_at, a.entered_at) ||
    compare(b.event_id, a.event_id);

const unitOrder: Order<GateCopy['units'][number]> = (a, b) =>
  compare(naturalOrder(a.label), naturalOrder(b.label)) || compare(a.id, b.id);

export const logOrder: Order<{ id: string }> = (a, b) => compare(b.id, a.id);

/** Puts `fresh` in and takes stale rows out. What is unchanged keeps its identity, and so is not redrawn. */
export function mergeRows<Row extends { id: string }>(
  rows: Row[],
  fresh: Row[],
  order: Order<NoInfer<Row>>,
  isStale: (id: string) => boolean = () => false,
): Row[] {
  const arriving = new Map(fresh.map((row) => [row.id, row]));
  const kept = rows.filter((row) => {
    const next = arriving.get(row.id);
    if (!next) return !isStale(row.id);
    return JSON.stringify(next) === JSON.stringify(row) && arriving.delete(row.id);
  });
  if (arriving.size === 0) return kept.length === rows.length ? rows : kept;
  return [...kept, ...arriving.values()].sort(order);
}

export function applyChanges(copy: GateCopy, changes: GateChanges, gateId?: string): GateCopy {
  const { range, restarted } = changes;
  const changed = new Set(changes.changed);
  const isStale = (id: string): boolean =>
    changed.has(id) || (range !== null && id > range.after && id <= (range.last ?? id));
  const olderLog = restarted ? changes.log_cursor : copy.olderLog;
  // An event from beyond the pages loaded would leave a gap.
  const events = changes.log.filter(({ id }) => id >= (olderLog ?? id));
  return {
    cursor: changes.cursor,
    expected: mergeRows(copy.expected, changes.expected, expectedOrder, isStale),
    inside: mergeRows(copy.inside, changes.inside, insideOrder(gateId), isStale),
    elsewhere: changes.elsewhere,
    units: mergeRows(copy.units, changes.units, unitOrder, isStale),
    log: mergeRows(copy.log, events, logOrder, () => restarted),
    olderLog,
    turnedAway: changes.turned_away ?? copy.turnedAway,
  };
}
