import { CURRENT_STATUSES } from './pass-states';
import { dateIn, daySpan, type Zone } from './time-zone';

/** The order of a resident's current passes. `later` holds the expected ones that start after today. */
export const CURRENT_GROUPS = [...CURRENT_STATUSES, 'later'] as const;

export const endOfDay = (now: number, zone: Zone): number => daySpan(dateIn(now, zone), zone).end;
