import { SECOND } from '@estate-pass/contract';
import { finishErasures } from '../people/actions/erasure';
import type { Platform } from '../platform/platform';
import type { Realtime } from '../realtime/sockets';
import { sweeper } from './sweep';

const PERIODS = {
  watch: 2 * SECOND,
  watchClock: 2 * SECOND,
  erase: 5 * SECOND,
  sweep: 30 * SECOND,
};

/** `watch` catches up with other processes: ended sessions, moved guards, the command line's news. */
export type Chores = Record<keyof typeof PERIODS, () => Promise<void>>;

export function scheduleChores(
  platform: Platform,
  realtime: Realtime,
  report: (error: unknown) => void,
): { chores: Chores; stopChores(): void } {
  const chores: Chores = {
    watch: realtime.catchUp,
    erase: () => finishErasures(platform),
    ...sweeper(platform),
  };
  const running = new Set<keyof Chores>();
  const timers = (Object.keys(PERIODS) as (keyof Chores)[]).map((name) =>
    setInterval(() => {
      if (running.has(name)) return;
      running.add(name);
      void chores[name]()
        .catch(report)
        .finally(() => running.delete(name));
    }, PERIODS[name]),
  );
  return { chores, stopChores: () => timers.forEach(clearInterval) };
}
