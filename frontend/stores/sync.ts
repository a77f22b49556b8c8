import {
  MINUTE,
  SECOND,
  type RealtimeEvent,
  type RealtimePayload,
  type Role,
} from '@estate-pass/contract';
import debounce from 'lodash.debounce';
import { AppState } from 'react-native';
import { openRealtime } from '@/services/realtime';
import { recheck, useCheckIn } from './check-in';
import { expectedList, insideList, logList, unitList } from './gate';
import { householdList } from './household';
import { gateList, passList } from './passes';
import { refreshRecords } from './records';
import { refreshAccount, useSession } from './session';
import { claimList, historyList, requestList } from './unit';
import { settleDoubts } from './writes';

const TICK = 3 * SECOND;
// Even with the socket up, a list can go stale in silence: the day turns, or a pass expires.
const REFETCH_PERIOD = { linkUp: MINUTE, linkDown: 9 * SECOND };
const BURST = { wait: 250, maxWait: 2 * SECOND };

type Refreshable = { refresh(): Promise<void> };
const records: Refreshable = { refresh: refreshRecords };

const LISTS = {
  guard: [expectedList, insideList, logList],
  resident: [passList, householdList, claimList, requestList, historyList],
};

function staleAfter(role: Role, event: RealtimeEvent): Refreshable[] {
  const crossedGate = event === 'pass:checked_in' || event === 'pass:checked_out';
  if (role === 'resident') {
    if (event === 'lists:changed') return [...LISTS.resident, records];
    return crossedGate ? [passList, historyList, records] : [passList, records];
  }
  if (event === 'lists:changed') return LISTS.guard;
  return crossedGate ? [insideList, logList] : [expectedList];
}

/** Keeps one signed-in account's lists true, until the returned function is called. */
export function startSync(token: string, role: Role): () => void {
  const stale = new Set<Refreshable>();
  let stopped = false;
  let catchingUp = false;
  let behind = true;
  let caughtUpAt = 0;

  const refetchStale = debounce(
    () => {
      for (const list of stale) void list.refresh();
      stale.clear();
    },
    BURST.wait,
    { maxWait: BURST.maxWait },
  );

  async function catchUp(): Promise<void> {
    // A round that is under way may have read the lists already, so the next tick runs another.
    behind = catchingUp;
    if (catchingUp || stopped) return;
    catchingUp = true;
    if ((await refreshAccount()) && !stopped) {
      link.revive();
      await settleDoubts();
      await Promise.all([recheck(), ...[...LISTS[role], records].map((list) => list.refresh())]);
      caughtUpAt = Date.now();
    } else {
      behind = true;
    }
    catchingUp = false;
  }

  function onEvent(event: RealtimeEvent, { pass_id }: RealtimePayload): void {
    // Dropping the row spares refetching the longest list after every car.
    if (role === 'guard' && event === 'pass:checked_in' && pass_id) expectedList.remove(pass_id);
    for (const list of staleAfter(role, event)) stale.add(list);
    refetchStale();
    // Android pauses timers in the background, where a notification matters most.
    if (role === 'resident' && event === 'pass:arrived') refetchStale.flush();
    if (pass_id && pass_id === useCheckIn.getState().result?.pass?.id) void recheck();
  }

  async function tick(): Promise<void> {
    const period = link.isUp() ? REFETCH_PERIOD.linkUp : REFETCH_PERIOD.linkDown;
    const anyFailed = LISTS[role].some((list) => list.use.getState().failure);
    if (behind || anyFailed || Math.abs(Date.now() - caughtUpAt) > period) return catchUp();
    if (await settleDoubts()) return catchUp();
    if (!link.isUp() || useCheckIn.getState().result?.kind === 'awaiting_host') await recheck();
  }

  const link = openRealtime(token, { onEvent, onLinkChange: () => void catchUp() });
  const timer = setInterval(() => void tick(), TICK);
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void catchUp(),
  );
  const stopWatching = useSession.subscribe(({ online }) => (behind ||= !online));
  void catchUp();
  // Fetched now, so that the pickers open at once.
  void (role === 'guard' ? unitList : gateList).refresh();

  return () => {
    stopped = true;
    link.close();
    clearInterval(timer);
    refetchStale.cancel();
    foreground.remove();
    stopWatching();
  };
}
