import type { HeadCount, List, ReplyOf, RouteName } from '@estate-pass/contract';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { request, type Failure, type Outcome } from '@/services/api';
import { serverNow } from '@/services/clock';
import { accountCache } from '@/services/storage';
import { holdsAccountData } from './account-data';

type ListRoute = Extract<RouteName, `list${string}`>;

/** Raised when rows gain fields, so that a new release never draws the last one's cache. */
const CACHE_FORMAT = 2;

export interface ListState<Item> {
  /** On Inside: those whom other gates' passes let in. */
  elsewhere?: HeadCount;
  items: Item[];
  hasMore: boolean;
  /** Null until the list has been loaded once, now or before a restart. */
  loadedAt: number | null;
  failure: Failure | null;
}

export interface ListStore<Item> {
  use: UseBoundStore<StoreApi<ListState<Item>>>;
  refresh(): Promise<void>;
  showMore(): Promise<void>;
  /** Applies what the server has just confirmed, without waiting for a refetch. */
  put(item: Item): void;
  remove(id: string): void;
}

type Change<Item> = (rows: Item[]) => Item[];

const holds = (rows: { id: string }[], id: string): boolean => rows.some((row) => row.id === id);

/** Unchanged rows keep their identity, so that a refetch redraws only what changed. */
function reuseRows<Item extends { id: string }>(before: Item[], after: Item[]): Item[] {
  const known = new Map(before.map((row) => [row.id, row]));
  const rows = after.map((row) => {
    const old = known.get(row.id);
    return old && JSON.stringify(old) === JSON.stringify(row) ? old : row;
  });
  return rows.length === before.length && rows.every((row, index) => row === before[index])
    ? before
    : rows;
}

/** A list from the server, cached for reading offline. */
export function createListStore<Name extends ListRoute>(
  name: Name,
): ListStore<ReplyOf<Name>['items'][number]> {
  type Item = ReplyOf<Name>['items'][number];
  const EMPTY: ListState<Item> = { items: [], hasMore: false, loadedAt: null, failure: null };
  const use = create<ListState<Item>>(() => EMPTY);
  let pages = 1;
  let resets = 0;
  let loading: Promise<void> | null = null;
  let wantsAnother = false;
  let changesWhileLoading: Change<Item>[] = [];

  function keep(state: Partial<ListState<Item>>): void {
    use.setState(state);
    accountCache.save(name, { ...use.getState(), failure: null, format: CACHE_FORMAT });
  }

  async function fetchPages(): Promise<Outcome<List<Item> & { elsewhere?: HeadCount }>> {
    const list: List<Item> = { items: [], next_cursor: null };
    for (let page = 0; page < pages && (page === 0 || list.next_cursor); page += 1) {
      const outcome = await request<ListRoute>(name, { cursor: list.next_cursor });
      if (!outcome.ok) return outcome;
      Object.assign(list, outcome.value, { items: list.items.concat(outcome.value.items) });
    }
    return { ok: true, value: list };
  }

  async function load(): Promise<void> {
    do {
      wantsAnother = false;
      changesWhileLoading = [];
      const resetsAtStart = resets;
      const outcome = await fetchPages();
      // It was asked for by the last account, or for the guard's last gate.
      if (resets !== resetsAtStart) continue;
      if (outcome.ok) {
        // The reply may be older than what the screen knows, and must not undo that.
        const fresh = changesWhileLoading.reduce((rows, apply) => apply(rows), outcome.value.items);
        const items = reuseRows(use.getState().items, fresh);
        keep({
          items,
          elsewhere: outcome.value.elsewhere,
          hasMore: outcome.value.next_cursor !== null,
          loadedAt: serverNow(),
          failure: null,
        });
      } else if (outcome.failure.code !== 'unauthenticated') {
        use.setState({ failure: outcome.failure });
      }
    } while (wantsAnother);
    loading = null;
  }

  function refresh(): Promise<void> {
    wantsAnother = true;
    return (loading ??= load());
  }

  function change(apply: Change<Item>): void {
    if (loading) changesWhileLoading.push(apply);
    const { items } = use.getState();
    const changed = apply(items);
    if (changed !== items) keep({ items: changed });
  }

  holdsAccountData({
    async restore() {
      const saved = await accountCache.load<ListState<Item> & { format?: number }>(name);
      use.setState(saved?.format === CACHE_FORMAT ? saved : EMPTY);
    },
    reset() {
      pages = 1;
      resets += 1;
      use.setState(EMPTY, true);
    },
  });

  return {
    use,
    refresh,
    showMore() {
      if (!loading && !use.getState().failure) pages += 1;
      return refresh();
    },
    put: (item) =>
      change((rows) =>
        holds(rows, item.id)
          ? rows.map((row) => (row.id === item.id ? item : row))
          : [item, ...rows],
      ),
    remove: (id) =>
      change((rows) => (holds(rows, id) ? rows.filter((row) => row.id !== id) : rows)),
  };
}
