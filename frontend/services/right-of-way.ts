import { SECOND } from '@estate-pass/contract';

// Longer than the gap between two digits, and than one slice of a list on 2G.
const TYPING_PAUSE = 2 * SECOND;

let holders = 0;
let typing: ReturnType<typeof setTimeout> | undefined;
let waiting: (() => void)[] = [];

function letThrough(): void {
  if (holders > 0 || typing) return;
  for (const resume of waiting) resume();
  waiting = [];
}

/** Background work awaits this, so that a PIN has the link and the processor to itself. */
export function afterUrgentWork(): Promise<void> {
  const turn = new Promise<void>((resolve) => waiting.push(resolve));
  letThrough();
  return turn;
}

/** Clears the way for a look-up that is a few digits off. */
export function expectUrgentWork(): void {
  clearTimeout(typing);
  typing = setTimeout(() => {
    typing = undefined;
    letThrough();
  }, TYPING_PAUSE);
}

export async function urgently<Result>(work: Promise<Result>): Promise<Result> {
  clearTimeout(typing);
  typing = undefined;
  holders += 1;
  try {
    return await work;
  } finally {
    holders -= 1;
    // After the answer has been drawn.
    setTimeout(letThrough, SECOND / 10);
  }
}
