import { formatDateTime, formatRelativeDay, formatShortDate, formatTimeAgo } from './dateFormat';
import { formatInitials, formatSurname } from './nameFormat';
import { formatOrdinal, formatSignedNumber } from './numberFormat';

const NOW = new Date(2027, 0, 12, 23, 30);

it('formats a date and time with the day before the month', () => {
  expect(formatDateTime(new Date(2027, 0, 12, 9, 5))).toBe('Tue 12 Jan, 09:05');
});

it.each([
  [new Date(2027, 0, 12, 0, 0), 'Today'],
  [new Date(2027, 0, 13, 0, 5), 'Tomorrow'],
  [new Date(2027, 0, 11, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 10), 'Sun 10 Jan'],
  [new Date(2026, 11, 30), '30 Dec 2026'],
])('names the calendar day of %s as %s', (date, expected) => {
  expect(formatRelativeDay(date, NOW)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 3), '3 Jan'],
  [new Date(2026, 0, 3), '3 Jan 2026'],
])('shortens %s to %s, with the year only when it is not the current one', (date, expected) => {
  expect(formatShortDate(date, NOW)).toBe(expected);
});

it.each([
  [-5, 'just now'],
  [0.9, 'just now'],
  [4, '4 min ago'],
  [60, '1 h ago'],
  [24 * 60, '1 day ago'],
  [72 * 60, '3 days ago'],
])('formats an age of %d minutes as %s', (minuteCount, expected) => {
  expect(formatTimeAgo(NOW.getTime() - minuteCount * 60_000, NOW)).toBe(expected);
});

it('formats ordinals, including the teens', () => {
  expect([1, 2, 3, 4, 11, 113, 1021].map(formatOrdinal)).toEqual([
    '1st',
    '2nd',
    '3rd',
    '4th',
    '11th',
    '113th',
    '1,021st',
  ]);
});

it('signs a change', () => {
  expect([17, -9, 0].map(formatSignedNumber)).toEqual(['+17', '−9', '0']);
});

it.each([
  ['Dami Okafor', 'DO'],
  ['Éder de la Cruz', 'ÉC'],
  ['Ronaldinho', 'R'],
  ['⚽ Leo (guest)', 'LG'],
  ['⚽', '⚽'],
  ['孙兴慜', '孙'],
])('gives %s the initials %s', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});

it.each([
  ['Dami Okafor', 'Okafor'],
  ['Guest 12', 'Guest 12'],
  ['Tom R.', 'Tom R.'],
])('shortens %s to %s', (name, expected) => {
  expect(formatSurname(name)).toBe(expected);
});
