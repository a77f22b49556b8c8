export const REALTIME_EVENTS = [
  'pass:arrived',
  'pass:answered',
  'pass:checked_in',
  'pass:checked_out',
  'lists:changed',
] as const;

export type RealtimeEvent = (typeof REALTIME_EVENTS)[number];

/** Ids only: a phone learns the rest through routes that check its role. */
export interface RealtimePayload {
  pass_id?: string;
}
