import { tzOffset } from '@date-fns/tz';
import { DAY, MINUTE } from './limits';

/** A reading of the community's wall clock, as "2027-11-08T09:00". */
export type WallTime = string;

// Clocks change only on a quarter hour, and asking Intl is the slow part of drawing a row.
const OFFSET_STEP = 15 * MINUTE;
const REMEMBERED_OFFSETS = 2000;
const offsets = new Map<string, number>();

function offsetAt(instant: number, zone: string): number {
  const key = `${Math.floor(instant / OFFSET_STEP)} ${zone}`;
  if (offsets.size > REMEMBERED_OFFSETS) offsets.clear();
  const offset = offsets.get(key) ?? tzOffset(zone, new Date(instant)) * MINUTE;
  offsets.set(key, offset);
  return offset;
}

export function toWallTime(instant: number, zone: string): WallTime {
  return new Date(instant + offsetAt(instant, zone)).toISOString().slice(0, 16);
}

/** The instants that a wall time would be under the offsets of the day before and the day after. */
function candidates(wall: WallTime, zone: string): number[] {
  const asUtc = Date.parse(`${wall}Z`);
  if (Number.isNaN(asUtc)) return [];
  return [asUtc - DAY, asUtc + DAY].map((near) => asUtc - offsetAt(near, zone));
}

/** Null for a time that a clock change skips. A repeated time means its first occurrence. */
export function fromWallTime(wall: WallTime, zone: string): number | null {
  return candidates(wall, zone).find((instant) => toWallTime(instant, zone) === wall) ?? null;
}

export const dateIn = (instant: number, zone: string): string =>
  toWallTime(instant, zone).slice(0, 10);

/** The span of a local date, "2027-11-08", with `end` excluded. Some zones skip midnight. */
export function daySpan(date: string, zone: string): { start: number; end: number } {
  const startOf = (day: string): number =>
    fromWallTime(`${day}T00:00`, zone) ?? Math.max(...candidates(`${day}T00:00`, zone));
  const nextDate = new Date(Date.parse(date) + DAY).toISOString().slice(0, 10);
  return { start: startOf(date), end: startOf(nextDate) };
}

export function daysBetween(from: number, to: number, zone: string): number {
  const dayNumber = (instant: number): number =>
    Math.floor((instant + offsetAt(instant, zone)) / DAY);
  return dayNumber(to) - dayNumber(from);
}
