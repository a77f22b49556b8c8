import { hash, randomBytes, randomInt } from 'node:crypto';
import { v7 } from 'uuid';

let sequence = randomInt(2 ** 30);

/** A UUIDv7 of the given time. Ids sort in the order they were made, so they serve as cursors. */
export function newId(now: number): string {
  sequence = (sequence + 1) % 2 ** 31;
  return v7({ msecs: now, seq: sequence });
}

/** Sorts before every id made at or after `instant`, and after every earlier one. */
export function firstIdAt(instant: number): string {
  return v7({ msecs: Math.max(0, instant), seq: 0, random: new Uint8Array(16) });
}

export const timeOfId = (id: string): number => parseInt(id.slice(0, 13).replace('-', ''), 16);

/** Hex, since messaging apps cut a trailing "-" or "_" off a link. */
export const randomToken = (bytes: number): string => randomBytes(bytes).toString('hex');

export const digest = (text: string): string => hash('sha256', text, 'base64url');
