import { setImmediate as nextLoop } from 'node:timers/promises';

const LONGEST_SLICE = 1.5;
const LET_THROUGH_TOGETHER = 2;

/** Walks a long list in slices of a millisecond or two, so that check-ins run in between. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  step: (item: Item) => void,
): Promise<void> {
  let sliceEnd = performance.now() + LONGEST_SLICE;
  for (const item of items) {
    step(item);
    if (performance.now() < sliceEnd) continue;
    await nextLoop();
    sliceEnd = performance.now() + LONGEST_SLICE;
  }
}

const standing: (() => void)[] = [];

function letThrough(): void {
  for (const resume of standing.splice(0, LET_THROUGH_TOGETHER)) resume();
  if (standing.length > 0) setImmediate(letThrough);
}

/** Reads queue here, so that a crowd of them is never ahead of a check-in. */
export const standInLine = (): Promise<void> =>
  new Promise((resolve) => standing.push(resolve) === 1 && setImmediate(letThrough));

const lastOf = new Map<string, Promise<unknown>>();

/** Runs the jobs of one key one after another. */
export function inTurn<Result>(key: string, job: () => Promise<Result>): Promise<Result> {
  const result = lastOf.get(key)?.then(job) ?? job();
  const forget = (): void => void (lastOf.get(key) === done && lastOf.delete(key));
  const done = result.then(forget, forget);
  lastOf.set(key, done);
  return result;
}
