import {
  dateIn,
  datesFor,
  daySpan,
  fromWallTime,
  HOUR,
  MINUTE,
  toWallTime,
  UTC,
  zoneOf,
} from '@estate-pass/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addEstate } from '../../test/estate';
import { test } from '../../test/fixtures';
import { zoneNamed } from './zones';

test.for([
  ['America/Vancouver', '05:00'],
  ['America/Edmonton', '06:00'],
  ['America/Winnipeg', '07:00'],
  ['America/Havana', '08:00'],
  ['Africa/Casablanca', '12:00'],
  ['america/coyhaique', '09:00'],
  ['GMT', '12:00'],
])(
  'noon UTC in January 2027 is, in %s, %s on the page and the phone',
  async ([time_zone, time], { server }) => {
    server.setTime('2027-01-15T12:00Z');
    const estate = await addEstate(server, { time_zone });
    const { link } = await estate.newPass();
    expect((await server.anyone.get(new URL(link).pathname)).text).toContain(`Today ${time}–`);
    const { community } = (await estate.resident.get('/v1/me')).body;
    expect(toWallTime(server.now(), zoneOf(community))).toBe(`2027-01-15T${time}`);
  },
);

test('a zone that IANA has dropped still opens', () => {
  expect(zoneNamed('US/Pacific-New').name).toBe('America/Los_Angeles');
});

test('a skipped time does not exist, and a repeated one is its first occurrence', () => {
  expect(fromWallTime('2027-03-14T02:30', zoneNamed('America/New_York'))).toBeNull();
  expect(fromWallTime('2027-11-07T01:30', zoneNamed('America/New_York'))).toBe(
    Date.parse('2027-11-07T05:30Z'),
  );
  expect(fromWallTime('2027-10-31T02:30', zoneNamed('Europe/Paris'))).toBe(
    Date.parse('2027-10-31T00:30Z'),
  );
  expect(fromWallTime('', UTC)).toBeNull();
});

test('a day that skips midnight starts at one in the morning', () => {
  const { start, end } = daySpan('2027-09-05', zoneNamed('America/Santiago'));
  expect([toWallTime(start, zoneNamed('America/Santiago')), end - start]).toEqual([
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
      const zone = zoneNamed(timeZone);
      const wall = toWallTime(instant, zone);
      expect(wall).toBe(
        new Date(instant).toLocaleString('sv', { timeZone }).replace(' ', 'T').slice(0, 16),
      );
      expect(toWallTime(fromWallTime(wall, zone), zone)).toBe(wall);
      const { start, end } = daySpan(dateIn(instant, zone), zone);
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
  const dates = datesFor(language, zoneNamed('America/New_York'), () =>
    Date.parse('2027-11-05T12:00Z'),
  );
  expect(dates.window('2027-11-08T14:00Z', '2027-11-08T16:00Z')).toBe(text);
});
