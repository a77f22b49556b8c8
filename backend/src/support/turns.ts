import pLimit from 'p-limit';

const LONGEST_SLICE = 2;
/** A write that takes longer is waiting for something else, and a run of writes must not starve reads. */
const LONGEST_HOLD = 15;

const standing: (() => void)[] = [];
let writes = 0;
let heldSince = 0;

function letThrough(): void {
  if (writes > 0 && performance.now() < heldSince + LONGEST_HOLD)
    return void setTimeout(letThrough, 1);
  for (const resume of standing.splice(0, writes > 0 ? standing.length : 1)) resume();
  heldSince = performance.now();
  if (standing.length > 0) setImmediate(letThrough);
}

/** Whatever can wait does so here, so that a crowd of reads or a long job is never ahead of a check-in. */
export function standInLine(): Promise<void> {
  return new Promise((resolve) => {
    if (standing.push(resolve) > 1) return;
    heldSince = performance.now();
    setImmediate(letThrough);
  });
}

export function aheadOfTheLine<Result>(write: Promise<Result>): Promise<Result> {
  writes += 1;
  return write.finally(() => (writes -= 1));
}

const fewAtOnce = pLimit(4);

export const inLine = <Result>(read: () => Promise<Result>): Promise<Result> =>
  fewAtOnce(() => standInLine().then(read));

/** Walks a long list in slices of a millisecond or two. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  step: (item: Item) => void,
): Promise<void> {
  let sliceEnd = performance.now() + LONGEST_SLICE;
  for (const item of items) {
    step(item);
    if (performance.now() < sliceEnd) continue;
    await standInLine();
    sliceEnd = performance.now() + LONGEST_SLICE;
  }
}

const lastOf = new Map<string, Promise<unknown>>();

/** Runs the jobs of one key one after another. */
export function inTurn<Result>(key: string, job: () => Promise<Result>): Promise<Result> {
  const result = lastOf.get(key)?.then(job) ?? job();
  const forget = (): void => void (lastOf.get(key) === done && lastOf.delete(key));
  const done = result.then(forget, forget);
  lastOf.set(key, done);
  return result;
}
