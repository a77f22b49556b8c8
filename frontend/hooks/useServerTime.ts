import { SECOND } from '@estate-pass/contract';
import { useSyncExternalStore } from 'react';
import { serverNow } from '@/services/clock';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let now = serverNow();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach((notify) => notify()), SECOND / 2);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/** React wants two reads in one render to agree, so the reading moves in small steps. */
function steadyNow(): number {
  if (Math.abs(serverNow() - now) > SECOND / 4) now = serverNow();
  return now;
}

/** Follows the server's clock, and draws again only when the derived value changes. */
export function useServerTime<Value extends string | number | boolean>(
  derive: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => derive(steadyNow()));
}

export function minutesAndSeconds(ms: number): string {
  const seconds = Math.max(1, Math.round(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
