import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';

const HOLD_AFTER_TOUCH = 2000;

export interface SteadyRow<Item> {
  id: string;
  item: Item;
  /** It has left the list, and only keeps its place until the finger has gone. */
  gone: boolean;
}

/** After `hold` is called, rows keep their places for a moment whatever happens to the list. */
export function useSteadyRows<Item extends { id: string }>(
  items: Item[],
): { rows: SteadyRow<Item>[]; hold(): void } {
  const [held, setHeld] = useState<Item[] | null>(null);
  const latest = useRef(items);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useLayoutEffect(() => void (latest.current = items));
  useEffect(() => () => clearTimeout(timer.current), []);

  const hold = useCallback(() => {
    setHeld((already) => already ?? latest.current);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(null), HOLD_AFTER_TOUCH);
  }, []);

  const rows = useMemo(() => {
    const current = new Map(items.map((item) => [item.id, item]));
    return (held ?? items).map((item) => ({
      id: item.id,
      item: current.get(item.id) ?? item,
      gone: !current.has(item.id),
    }));
  }, [held, items]);

  return { rows, hold };
}
