import { SECOND } from '@estate-pass/contract';
import { Refusal } from './refusal';

/** A phone gives up after five seconds, and must have its answer by then. */
export const REQUEST_WAIT = 4 * SECOND;
/** For an administrator's or an operator's change, which may be a large one. */
export const LONG_WAIT = 60 * SECOND;

/** How long a caller waits. It goes by the monotonic clock, which no correction moves. */
export class Patience {
  private readonly until: number;

  constructor(
    wait: number,
    private readonly hasGone: () => boolean = () => false,
  ) {
    this.until = performance.now() + wait;
  }

  get left(): number {
    return this.until - performance.now();
  }

  /** Stops work that nobody is waiting for, so that it cannot commit after its caller was told no. */
  check(): void {
    if (this.left <= 0 || this.hasGone()) throw new Refusal('unavailable');
  }

  bound<Result>(work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Refusal('unavailable')), this.left);
      work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }
}
