import { DAY, MINUTE } from './limits';
import type { Account } from './schemas/accounts';

/** A reading of the community's wall clock, as "2027-11-08T09:00". */
export type WallTime = string;

/** A zone's offsets, in order. They come from the server, so no device's own zone data decides. */
export interface Zone {
  name: string;
  offsets: readonly { until: number; minutes: number }[];
}

export const UTC: Zone = { name: 'UTC', offsets: [] };

export const zoneOf = ({ time_zone, utc_offsets = [] }: Account['community']): Zone => ({
  name: time_zone,
  offsets: utc_offsets.map(({ until, minutes }) => ({
    until: until === null ? Infinity : Date.parse(until),
    minutes,
  })),
});

const offsetAt = (instant: number, { offsets }: Zone): number =>
  (offsets.find(({ until }) => instant < until)?.minutes ?? 0) * MINUTE;

export function toWallTime(instant: number, zone: Zone): WallTime {
  return new Date(instant + offsetAt(instant, zone)).toISOString().slice(0, 16);
}

/** The instants that a wall time would be under the offsets of the day before and the day after. */
function candidates(wall: WallTime, zone: Zone): number[] {
  const asUtc = Date.parse(`${wall}Z`);
  if (Number.isNaN(asUtc)) return [];
  return [asUtc - DAY, asUtc + DAY].map((near) => asUtc - offsetAt(near, zone));
}

/** Null for a time that a clock change skips. A repeated time means its first occurrence. */
export function fromWallTime(wall: WallTime, zone: Zone): number | null {
  return candidates(wall, zone).find((instant) => toWallTime(instant, zone) === wall) ?? null;
}

export const dateIn = (instant: number, zone: Zone): string =>
  toWallTime(instant, zone).slice(0, 10);

/** The span of a local date, "2027-11-08", with `end` excluded. Some zones skip midnight. */
export function daySpan(date: string, zone: Zone): { start: number; end: number } {
  const startOf = (day: string): number =>
    fromWallTime(`${day}T00:00`, zone) ?? Math.max(...candidates(`${day}T00:00`, zone));
  const nextDate = new Date(Date.parse(date) + DAY).toISOString().slice(0, 10);
  return { start: startOf(date), end: startOf(nextDate) };
}

export function daysBetween(from: number, to: number, zone: Zone): number {
  const dayNumber = (instant: number): number =>
    Math.floor((instant + offsetAt(instant, zone)) / DAY);
  return dayNumber(to) - dayNumber(from);
}
