import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import fc from 'fast-check';

import { formatDueDate, isOverdue, parseDueDate } from './due-date';

const WEDNESDAY = new Date(2027, 0, 6, 23, 30);

test.each([
  [' Tomorrow ', '2027-01-07'],
  ['6 January', '2027-01-06'],
  ['monday', '2027-01-11'],
  ['12 March', '2027-03-12'],
  ['March 12th, 2028', '2028-03-12'],
  ['2027-02-01', '2027-02-01'],
  ['  ', null],
])('reads "%s" as %s', (text, expectedDate) => {
  expect(parseDueDate(text, WEDNESDAY)).toBe(expectedDate);
});

test('refuses a date whose day and month are ambiguous', () => {
  expect(() => parseDueDate('03/04/2027', WEDNESDAY)).toThrow('month as a word');
});

test.each(['soonish', 'in 9999 years', 'in 999999 years'])('refuses "%s"', (text) => {
  expect(() => parseDueDate(text, WEDNESDAY)).toThrow('Enter a day');
});

test('reads back any date that it formats', () => {
  fc.assert(
    fc.property(fc.integer({ min: -2000, max: 2000 }), (dayOffset) => {
      const dueDate = format(addDays(WEDNESDAY, dayOffset), 'yyyy-MM-dd');
      expect(parseDueDate(formatDueDate(dueDate), WEDNESDAY)).toBe(dueDate);
    }),
    { seed: 1 },
  );
});

test('counts an item as overdue only after its day has ended', () => {
  expect([isOverdue('2027-01-06', WEDNESDAY), isOverdue('2027-01-05', WEDNESDAY)]).toEqual([
    false,
    true,
  ]);
});
