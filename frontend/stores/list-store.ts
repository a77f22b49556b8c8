import type { List, ReplyOf, RouteName } from '@estate-pass/contract';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { request, type Failure, type Outcome } from '@/services/api';
import { serverNow } from '@/services/clock';
import { accountCache } from '@/services/storage';
import { holdsAccountData } from './account-data';

type ListRoute = Extract<RouteName, `list${string}`>;

export interface ListState<Item> {
  items: Item[];
  hasMore: boolean;
  /** Null until the list has been loaded once, now or before a restart. */
  loadedAt: number | null;
  failure: Failure | null;
}

export interface ListView<Item> {
  use: UseBoundStore<StoreApi<ListState<Item>>>;
  refresh(): Promise<void>;
  showMore(): Promise<void>;
}

export interface ListStore<Item> extends ListView<Item> {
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

/** One of a resident's lists, cached for reading offline. */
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
    accountCache.saveList(name, { ...use.getState(), failure: null });
  }

  async function fetchPages(): Promise<Outcome<List<Item>>> {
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
      // It was asked for by the last account.
      if (resets !== resetsAtStart) continue;
      if (outcome.ok) {
        // The reply may be older than what the screen knows, and must not undo that.
        const fresh = changesWhileLoading.reduce((rows, apply) => apply(rows), outcome.value.items);
        const items = reuseRows(use.getState().items, fresh);
        keep({
          items,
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
    restore: async () =>
      use.setState((await accountCache.loadList<ListState<Item>>(name)) ?? EMPTY),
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
