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
import { lookForRelease } from '@/services/releases';
import { afterUrgentWork } from '@/services/right-of-way';
import { recheck, useCheckIn } from './check-in';
import { expectedList, useGateLists } from './gate-lists';
import { householdList } from './household';
import { gateList, passList } from './passes';
import { sendPreferences } from './preferences';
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
  // One fetch serves all of a guard's lists.
  guard: [expectedList],
  resident: [passList, householdList, claimList, requestList, historyList],
};

function staleAfter(role: Role, event: RealtimeEvent): Refreshable[] {
  if (role === 'guard') return LISTS.guard;
  if (event === 'lists:changed') return [...LISTS.resident, records];
  const crossedGate = event === 'pass:checked_in' || event === 'pass:checked_out';
  return crossedGate ? [passList, historyList, records] : [passList, records];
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

  function markStale(lists: Refreshable[]): void {
    for (const list of lists) stale.add(list);
    refetchStale();
  }

  async function catchUp(): Promise<void> {
    // A round that is under way may have read the lists already, so the next tick runs another.
    behind = catchingUp;
    if (catchingUp || stopped) return;
    catchingUp = true;
    await afterUrgentWork();
    if (!stopped && (await refreshAccount()) && !stopped) {
      link.revive();
      void sendPreferences();
      await settleDoubts();
      // Not awaited: long lists on a slow link must not hold up the next round's receipts.
      for (const list of [...LISTS[role], records]) void list.refresh();
      caughtUpAt = Date.now();
    } else {
      behind = true;
    }
    catchingUp = false;
  }

  function onEvent(event: RealtimeEvent, { pass_id }: RealtimePayload): void {
    markStale(staleAfter(role, event));
    // Android pauses timers in the background, where a notification matters most.
    if (role === 'resident' && event === 'pass:arrived') refetchStale.flush();
    if (pass_id && pass_id === useCheckIn.getState().result?.pass?.id) void recheck();
  }

  function onLinkChange(): void {
    void catchUp();
    // A new release restarts the server, which every phone notices here.
    if (link.isUp()) lookForRelease();
  }

  async function tick(): Promise<void> {
    const period = link.isUp() ? REFETCH_PERIOD.linkUp : REFETCH_PERIOD.linkDown;
    const anyFailed = LISTS[role].some((list) => list.use.getState().failure);
    if (behind || anyFailed || Math.abs(Date.now() - caughtUpAt) > period) return catchUp();
    if (await settleDoubts()) return catchUp();
    if (!link.isUp()) await recheck();
  }

  const link = openRealtime(token, { onEvent, onLinkChange });
  const timer = setInterval(() => void tick(), TICK);
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void catchUp(),
  );
  const watchers = [
    useSession.subscribe(({ online }) => (behind ||= !online)),
    useGateLists.subscribe(
      ({ edits }, before) => edits.length > before.edits.length && markStale(LISTS.guard),
    ),
  ];
  void catchUp();
  // Fetched now, so that the picker opens at once.
  if (role === 'resident') void gateList.refresh();

  return () => {
    stopped = true;
    link.close();
    clearInterval(timer);
    refetchStale.cancel();
    foreground.remove();
    for (const stop of watchers) stop();
  };
}
