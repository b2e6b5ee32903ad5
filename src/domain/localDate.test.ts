import { createSettableClock } from '../../dev/standIns/settableClock';
import {
  addDays,
  countDaysBetween,
  getDayRange,
  listDates,
  toEpochMs,
  toLocalDate,
} from './localDate';

function createTimeZone(timeZone) {
  return createSettableClock({ time: '2026-01-01T00:00:00Z', timeZone });
}

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('rejects a malformed date and names it', () => {
  expect(() => addDays('2027-3-1', 1)).toThrow('date must be YYYY-MM-DD, received "2027-3-1"');
});

test('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-03-02', '2027-02-27')).toBe(-3);
});

test('lists both ends of a range', () => {
  expect(listDates('2027-02-28', '2027-03-01')).toEqual(['2027-02-28', '2027-03-01']);
});

test('lists no dates for a reversed range', () => {
  expect(listDates('2027-03-10', '2027-03-01')).toEqual([]);
});

test('yesterday is 03-29 at 00:30 after the 23-hour day in Berlin', () => {
  const today = toLocalDate(Date.parse('2026-03-30T00:30+02:00'), createTimeZone('Europe/Berlin'));

  expect(addDays(today, -1)).toBe('2026-03-29');
});

test.each([
  ['2027-03-09T22:59:59.999Z', 'Europe/Berlin', '2027-03-09'],
  ['2027-03-09T23:00:00Z', 'Europe/Berlin', '2027-03-10'],
  ['2027-03-09T18:15:00Z', 'Asia/Kathmandu', '2027-03-10'],
  ['2027-03-10T09:59:00Z', 'Pacific/Honolulu', '2027-03-09'],
])('%s in %s is on %s', (instant, timeZone, expected) => {
  expect(toLocalDate(Date.parse(instant), createTimeZone(timeZone))).toBe(expected);
});

test.each([
  ['25 hours', 'Europe/Berlin', '2026-10-25', '2026-10-24T22:00Z', '2026-10-25T23:00Z'],
  ['23 hours', 'Europe/Berlin', '2026-03-29', '2026-03-28T23:00Z', '2026-03-29T22:00Z'],
  ['no 00:00', 'America/Havana', '2024-03-10', '2024-03-10T05:00Z', '2024-03-11T04:00Z'],
  ['00:00 twice', 'America/Havana', '2024-11-03', '2024-11-03T04:00Z', '2024-11-04T05:00Z'],
  ['23:00 twice', 'America/Santiago', '2024-04-06', '2024-04-06T03:00Z', '2024-04-07T04:00Z'],
  ['no 00:00', 'Asia/Beirut', '2024-03-31', '2024-03-30T22:00Z', '2024-03-31T21:00Z'],
  ['23.5 hours', 'Australia/Lord_Howe', '2024-10-06', '2024-10-05T13:30Z', '2024-10-06T13:00Z'],
  ['UTC+14', 'Pacific/Kiritimati', '2027-03-10', '2027-03-09T10:00Z', '2027-03-10T10:00Z'],
])('bounds a day with %s in %s', (_name, timeZone, date, start, end) => {
  expect(getDayRange(date, createTimeZone(timeZone))).toEqual({
    startEpochMs: Date.parse(start),
    endEpochMs: Date.parse(end),
  });
});

test.each([
  ['a skipped time moves forward', '2026-03-29', '02:30', '2026-03-29T03:30+02:00'],
  ['a repeated time is its first occurrence', '2026-10-25', '02:30', '2026-10-25T02:30+02:00'],
  ['20:00 stays 20:00', '2026-03-29', '20:00', '2026-03-29T20:00+02:00'],
])('at a daylight-saving change %s', (_name, date, time, expected) => {
  expect(toEpochMs(date, time, createTimeZone('Europe/Berlin'))).toBe(Date.parse(expected));
});
