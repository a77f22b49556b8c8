import { SECOND } from '@estate-pass/contract';
import { sweep } from '../platform/sweep';
import type { Platform } from '../platform/platform';
import type { Realtime } from '../realtime/sockets';

export interface Chores {
  /** Catches up with other processes: ended sessions, moved guards, the command line's news. */
  watch(): Promise<void>;
  sweep(): Promise<void>;
}

const PERIODS: Record<keyof Chores, number> = { watch: 2 * SECOND, sweep: 30 * SECOND };

export function scheduleChores(
  platform: Platform,
  realtime: Realtime,
  report: (error: unknown) => void,
): { chores: Chores; stopChores(): Promise<void> } {
  const chores: Chores = { watch: realtime.catchUp, sweep: () => sweep(platform) };
  const running = new Map<keyof Chores, Promise<unknown>>();
  const timers = (['watch', 'sweep'] as const).map((name) =>
    setInterval(() => {
      if (running.has(name)) return;
      running.set(
        name,
        chores[name]()
          .catch(report)
          .finally(() => running.delete(name)),
      );
    }, PERIODS[name]),
  );
  return {
    chores,
    async stopChores() {
      timers.forEach(clearInterval);
      await Promise.all(running.values());
    },
  };
}
