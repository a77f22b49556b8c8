import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from './limits';
import { dateIn, daySpan, fromWallTime, toWallTime } from './time-zone';
import { datesFor } from './wording';

test('a skipped time does not exist, and a repeated one is its first occurrence', () => {
  expect(fromWallTime('2027-03-14T02:30', 'America/New_York')).toBeNull();
  expect(fromWallTime('2027-11-07T01:30', 'America/New_York')).toBe(
    Date.parse('2027-11-07T05:30Z'),
  );
  expect(fromWallTime('2027-10-31T02:30', 'Europe/Paris')).toBe(Date.parse('2027-10-31T00:30Z'));
  expect(fromWallTime('', 'UTC')).toBeNull();
});

test('a day that skips midnight starts at one in the morning', () => {
  const { start, end } = daySpan('2027-09-05', 'America/Santiago');
  expect([toWallTime(start, 'America/Santiago'), end - start]).toEqual([
    '2027-09-05T01:00',
    23 * HOUR,
  ]);
});

test('wall times agree with Intl, round-trip, and fall inside their day', () => {
  const zones = [
    'America/Los_Angeles',
    'Asia/Kolkata',
    'Australia/Lord_Howe',
    'America/St_Johns',
    'Pacific/Kiritimati',
    'Africa/Lagos',
  ];
  const property = fc.property(
    fc.constantFrom(...zones),
    fc.nat(2 * 365 * 24 * 60),
    (timeZone, minutes) => {
      const instant = Date.parse('2027-01-01') + minutes * MINUTE;
      const wall = toWallTime(instant, timeZone);
      expect(wall).toBe(
        new Date(instant).toLocaleString('sv', { timeZone }).replace(' ', 'T').slice(0, 16),
      );
      expect(toWallTime(fromWallTime(wall, timeZone), timeZone)).toBe(wall);
      const { start, end } = daySpan(dateIn(instant, timeZone), timeZone);
      expect(start <= instant && instant < end).toBe(true);
    },
  );
  fc.assert(property, { seed: 2, numRuns: 1000 });
});

test.for([
  ['en', 'Mon 8 Nov 09:00–11:00'],
  ['es', 'lun 8 nov 09:00–11:00'],
  ['fr', 'lun. 8 nov. 09:00–11:00'],
  ['pt', 'seg, 8 de nov 09:00–11:00'],
])('a window past a clock change reads in %s as %s', ([language, text]) => {
  const dates = datesFor(language, 'America/New_York', () => Date.parse('2027-11-05T12:00Z'));
  expect(dates.window('2027-11-08T14:00Z', '2027-11-08T16:00Z')).toBe(text);
});
