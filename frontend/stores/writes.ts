import {
  errorText,
  i18n,
  MINUTE,
  type InputOf,
  type Receipt,
  type ReplyOf,
  type RouteName,
} from '@estate-pass/contract';
import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';
import { leavesDoubt, request, type Failure, type Outcome } from '@/services/api';
import { serverNow } from '@/services/clock';
import { accountCache } from '@/services/storage';
import { showToast } from '@/services/toast';
import { holdsAccountData } from './account-data';

// A request that the phone gave up on may still be on its way for this long.
const LONGEST_DELAY = 2 * MINUTE;
/** After this, a correction is old news: the party may have left, or the step been undone. */
const CORRECTION_TIME = 10 * MINUTE;
const EXCERPT_LENGTH = 80;

/** One thing that the user means to do, however many taps it takes. */
export interface Draft {
  id: string;
  /** Tells a form's tries apart, since its text may change between them. */
  attempt?: string;
}

export interface Intent extends Draft {
  /** Names the write if it turns out to have been saved after all. */
  summary: string;
}

export interface Write {
  key: string;
  summary: string;
  /** The summary of each attempt, until it is known which one arrived. */
  summaries?: Record<string, string>;
  receipt?: Receipt;
  /** When it reached this stage. */
  since: number;
  stage: 'sending' | 'in_doubt' | 'not_saved' | 'saved_after_all';
  failure?: Failure;
  dismissed?: boolean;
}

export const useWrites = create<Record<string, Write>>(() => ({}));

function setWrite(intentId: string, write: Write | null): void {
  const { [intentId]: _replaced, ...others } = useWrites.getState();
  const writes = write ? { ...others, [intentId]: write } : others;
  useWrites.setState(writes, true);
  // Only the key is kept, never the request: nothing can be sent later on its own.
  const unsettled = Object.entries(writes).filter(
    ([, { stage, dismissed }]) => stage !== 'not_saved' && !dismissed,
  );
  accountCache.save(
    'writes',
    unsettled.map(([id, { failure: _failure, ...rest }]) => [id, rest]),
  );
}

holdsAccountData({
  async restore() {
    for (const [id, write] of (await accountCache.load<[string, Write][]>('writes')) ?? []) {
      useWrites.setState({
        [id]: {
          ...write,
          since: serverNow(),
          stage: write.stage === 'sending' ? 'in_doubt' : write.stage,
        },
      });
    }
  },
  reset: () => useWrites.setState({}, true),
});

function foundSaved(
  id: string,
  { key, summary: latest, summaries }: Write,
  receipt: Receipt,
): void {
  const summary = summaries?.[receipt.attempt ?? ''] ?? latest;
  setWrite(id, { key, summary, receipt, since: serverNow(), stage: 'saved_after_all' });
}

export const isCorrection = ({ stage, dismissed }: Write): boolean =>
  stage === 'saved_after_all' && !dismissed;

export function dismissCorrection(id: string): void {
  const write = useWrites.getState()[id];
  if (write) setWrite(id, { ...write, dismissed: true });
}

export function dismissCorrections(olderThan = Infinity): void {
  for (const [id, write] of Object.entries(useWrites.getState())) {
    if (isCorrection(write) && write.since < olderThan) dismissCorrection(id);
  }
}

/**
 * Sends a write once. A tap while it is under way does nothing and gives null. A tap after a lost
 * reply reuses its key, and so gets the first result.
 */
export async function save<Name extends RouteName>(
  name: Name,
  input: InputOf<Name> & object,
  { id, attempt, summary }: Intent,
): Promise<Outcome<ReplyOf<Name>> | null> {
  const last = useWrites.getState()[id];
  if (last?.stage === 'sending') return null;
  // Once a write is known to be saved, the next tap is a new action.
  const earlier = last?.stage === 'saved_after_all' ? undefined : last;
  // The key is scoped to the account and is no secret; it only has to differ from its others.
  const key = earlier?.key ?? nanoid();
  const summaries = attempt ? { ...earlier?.summaries, [attempt]: summary } : undefined;
  const write = { key, summary, summaries, since: serverNow() };
  setWrite(id, { ...write, stage: 'sending' });

  const outcome = await request(name, input, { key, attempt });
  if (outcome.ok) {
    setWrite(id, null);
    dismissCorrections();
    return outcome;
  }
  const { failure } = outcome;
  if (failure.code === 'unauthenticated') return null;
  if (failure.details?.receipt && earlier) {
    foundSaved(id, earlier, failure.details.receipt);
    return null;
  }
  // A refusal of this try says nothing about an earlier one whose reply was lost.
  const inDoubt = leavesDoubt(failure) || earlier?.stage === 'in_doubt';
  setWrite(id, { ...write, stage: inDoubt ? 'in_doubt' : 'not_saved', failure });
  if (leavesDoubt(failure)) showToast({ tone: 'stop', title: errorText(i18n.t, failure) });
  return outcome;
}

/** Asks the server what became of each write whose reply was lost. True if any was saved. */
export async function settleDoubts(): Promise<boolean> {
  dismissCorrections(serverNow() - CORRECTION_TIME);
  let anySaved = false;
  for (const [id, write] of Object.entries(useWrites.getState())) {
    if (write.stage !== 'in_doubt') continue;
    const receipt = await request('readReceipt', { id: write.key });
    if (!receipt.ok) break;
    if (useWrites.getState()[id] !== write) continue;
    if (receipt.value.saved) {
      anySaved = true;
      foundSaved(id, write, receipt.value);
    } else if (serverNow() > write.since + LONGEST_DELAY) {
      setWrite(id, null);
    }
  }
  return anySaved;
}

/** Quotes the start of a text, for a summary. */
export const excerpt = (text: string): string =>
  `“${text.length > EXCERPT_LENGTH ? `${[...text].slice(0, EXCERPT_LENGTH).join('')}…` : text}”`;

/** Clears an old message. The key stays, in case the earlier try did arrive. */
export function clearFailure(id: string): void {
  const write = useWrites.getState()[id];
  if (write?.failure) setWrite(id, { ...write, failure: undefined });
}
