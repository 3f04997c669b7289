import { getStartOfMonth, listMonthWeeks } from './monthGrid';

it('starts the first week on the Monday before a month that starts on a Sunday', () => {
  const [firstWeek] = listMonthWeeks(new Date(2027, 7, 15));

  expect(firstWeek.map(day => day.getDate())).toEqual([26, 27, 28, 29, 30, 31, 1]);
});

it.each([
  ['a leap February', new Date(2028, 1, 1), 29],
  ['a month that spans six weeks', new Date(2027, 7, 1), 31],
])('lists every day of %s once', (_name, month, dayCount) => {
  const days = listMonthWeeks(month)
    .flat()
    .filter(day => day.getMonth() === month.getMonth());

  expect(days.map(day => day.getDate())).toEqual(Array.from({ length: dayCount }, (_, index) => index + 1));
});

it('moves from 31 January to February, not March', () => {
  expect(getStartOfMonth(new Date(2027, 0, 31), 1)).toEqual(new Date(2027, 1, 1));
});
