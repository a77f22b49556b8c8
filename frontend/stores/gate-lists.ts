import {
  applyChanges,
  EMPTY_GATE_COPY,
  logOrder,
  mergeRows,
  SECOND,
  type GateCopy,
} from '@estate-pass/contract';
import debounce from 'lodash.debounce';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { request, type Failure } from '@/services/api';
import { serverNow } from '@/services/clock';
import { afterUrgentWork } from '@/services/right-of-way';
import { accountCache } from '@/services/storage';
import { holdsAccountData } from './account-data';
import type { ListState, ListView } from './list-store';
import { useSession } from './session';

type Edit = (copy: GateCopy) => Partial<GateCopy>;

interface State {
  /** What the server last said. */
  copy: GateCopy;
  /** What it has confirmed to this phone since, shown until a later fetch covers it. */
  edits: Edit[];
  /** The rows that the last fetch was about. */
  changed: string[];
  loadedAt: number | null;
  failure: Failure | null;
}

const CACHE = 'gate';
const EMPTY: State = {
  copy: EMPTY_GATE_COPY,
  edits: [],
  changed: [],
  loadedAt: null,
  failure: null,
};

export const useGateLists = create<State>(() => EMPTY);
const { getState, setState } = useGateLists;

const shownCopy = ({ copy, edits }: State): GateCopy =>
  edits.reduce((shown, edit) => ({ ...shown, ...edit(shown) }), copy);

export const showAtOnce = (edit: Edit): void => setState({ edits: [...getState().edits, edit] });

function saveCopy(): void {
  const { copy, loadedAt } = getState();
  if (copy.cursor) accountCache.saveList(CACHE, { copy, loadedAt });
}

// Writing out long lists takes a cheap phone a noticeable moment. A copy that is behind is still
// sound, since it is saved with its cursor.
const saveSoon = debounce(() => void afterUrgentWork().then(saveCopy), 3 * SECOND, {
  maxWait: 15 * SECOND,
});
AppState.addEventListener('change', (state) => state !== 'active' && saveCopy());

let resets = 0;
holdsAccountData({
  restore: async () => setState((await accountCache.loadList<State>(CACHE)) ?? EMPTY),
  reset() {
    resets += 1;
    saveSoon.cancel();
    setState(EMPTY);
  },
});

/** True while there are more slices to come. */
async function fetchChanges(): Promise<boolean> {
  await afterUrgentWork();
  const [{ copy, edits: covered }, resetsAtStart] = [getState(), resets];
  if (!useSession.getState().account) return false;
  const outcome = await request('readChanges', { cursor: copy.cursor });
  // It was asked for by the last account, or for the guard's last gate.
  if (resets !== resetsAtStart) return false;
  if (!outcome.ok) {
    if (outcome.failure.code !== 'unauthenticated') setState({ failure: outcome.failure });
    return false;
  }
  const hasMore = Boolean(outcome.value.range?.last);
  setState(({ copy: latest, edits, loadedAt }) => ({
    copy: applyChanges(latest, outcome.value, useSession.getState().account?.gate?.id),
    edits: edits.slice(covered.length),
    changed: outcome.value.changed,
    loadedAt: hasMore ? loadedAt : serverNow(),
    failure: null,
  }));
  saveSoon();
  return hasMore;
}

async function fetchOlderLog(): Promise<void> {
  const cursor = getState().copy.olderLog;
  const outcome = cursor && (await request('listLog', { cursor }));
  const { copy } = getState();
  if (!outcome || copy.olderLog !== cursor) return;
  if (!outcome.ok) return setState({ failure: outcome.failure });
  const log = mergeRows(copy.log, outcome.value.items, logOrder);
  setState({ copy: { ...copy, log, olderLog: outcome.value.next_cursor } });
}

let fetching: Promise<void> | null = null;
const wanted = { changes: false, olderLog: false };

/** One request at a time, so that an older answer never lands on a newer one. */
async function fetchWanted(): Promise<void> {
  while (wanted.changes || wanted.olderLog) {
    const { changes, olderLog } = wanted;
    wanted.changes = false;
    if (changes && (await fetchChanges())) wanted.changes = true;
    if (!olderLog) continue;
    await fetchOlderLog();
    wanted.olderLog = false;
  }
  fetching = null;
}

const want = (what: keyof typeof wanted) => (): Promise<void> => {
  wanted[what] = true;
  return (fetching ??= fetchWanted());
};

export const refreshGateLists = want('changes');

function viewOf<Name extends 'expected' | 'inside' | 'log' | 'units'>(
  name: Name,
): ListView<GateCopy[Name][number]> {
  const pick = (state: State): ListState<GateCopy[Name][number]> => ({
    items: shownCopy(state)[name],
    hasMore: name === 'log' && state.copy.olderLog !== null,
    loadedAt: state.loadedAt,
    failure: state.failure,
  });
  const use = create(() => pick(EMPTY));
  useGateLists.subscribe((state) => use.setState(pick(state)));
  return { use, refresh: refreshGateLists, showMore: want('olderLog') };
}

export const expectedList = viewOf('expected');
export const insideList = viewOf('inside');
export const logList = viewOf('log');
export const unitList = viewOf('units');
