import { dateIn, DAY, daySpan, type Account, type Zone } from '@estate-pass/contract';
import moment from 'moment-timezone';
import { iso } from '../support/iso';

// No record is older than this.
const FIRST_INSTANT = Date.parse('2020-01-01');
const SENT_AHEAD = 10 * 365 * DAY;

const zones = new Map<string, Zone>();

/** Node's own zone data is as old as its release, so the rules come from a package. */
export function findZone(name: string): Zone | undefined {
  const rules = moment.tz.zone(name);
  if (!rules) return undefined;
  const offsets = rules.untils
    .map((until, index) => ({ until, minutes: 0 - (rules.offsets[index] ?? 0) }))
    .filter(({ until }) => until > FIRST_INSTANT);
  return { name: rules.name, offsets };
}

/** For a stored name. Node still knows what a few that IANA has dropped now stand for. */
export function zoneNamed(name: string): Zone {
  const zone =
    zones.get(name) ??
    findZone(name) ??
    findZone(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  if (!zone) throw new Error(`The time zone ${name} is not known`);
  zones.set(name, zone);
  return zone;
}

export function todayIn(name: string, now: number): ReturnType<typeof daySpan> {
  const zone = zoneNamed(name);
  return daySpan(dateIn(now, zone), zone);
}

export function offsetsForPhone(name: string, now: number): Account['community']['utc_offsets'] {
  const { offsets } = zoneNamed(name);
  const last = offsets.findIndex(({ until }) => until > now + SENT_AHEAD);
  return offsets
    .slice(0, last + 1)
    .map(({ until, minutes }, index) => ({ until: index < last ? iso(until) : null, minutes }));
}
