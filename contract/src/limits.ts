export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  shortText: 120,
  longText: 2000,
  email: 254,
  passwordMin: 10,
  passwordMax: 256,
  partySize: 20,
  pinLength: 6,
  jsonBytes: 64 * 1024,
  jsonDepth: 16,
  closedAtOnce: 300,
  openPassesPerUnit: 1000,
  rosterBytes: 5 * 1024 * 1024,
  rosterRows: 20_000,
  pageSize: 50,
} as const;

export const PIN_LOCK = { tries: 5, window: 10 * MINUTE, duration: 5 * MINUTE } as const;
