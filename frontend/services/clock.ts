let offset = 0;

/** The server's time. The phone's own clock only measures what has passed since the last reply. */
export const serverNow = (): number => Date.now() + offset;

export const clockOffset = (): number => offset;

export function setClockOffset(ms: number): void {
  offset = ms;
}
