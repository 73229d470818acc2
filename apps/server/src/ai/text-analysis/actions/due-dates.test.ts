import { expect, test } from 'vitest';

import { RECORDED_AT } from '../test/transcripts';
import { resolveDueDate } from './due-dates';

test.each([
  ['Send it today', '2027-01-06'],
  ['Send it tomorrow', '2027-01-07'],
  ['Send it by Friday', '2027-01-08'],
  ['Send it by Monday', '2027-01-11'],
  ['Send it in two weeks', '2027-01-20'],
  ['Send it by March third', '2027-03-03'],
  ['Send it by the 2nd', '2027-02-02'],
  ['Send it by the end of the week', '2027-01-08'],
  ['Send it by the end of next week', '2027-01-15'],
  ['Send it by the end of the month', '2027-01-31'],
  ['Send it by the end of March', '2027-03-31'],
  ['Send it by end of day tomorrow', '2027-01-07'],
  ["Send Monday's notes by Friday", '2027-01-08'],
])('resolves "%s" to %s', (text, expectedDate) => {
  expect(resolveDueDate(text, RECORDED_AT)).toBe(expectedDate);
});

test.each([
  'Send the notes from Monday',
  'Move the standup to Friday',
  'Put the money into ads',
  'Rent a van for three days',
  'Buy sun cream',
  'Order a second monitor',
])('finds no due date in "%s"', (text) => {
  expect(resolveDueDate(text, RECORDED_AT)).toBeUndefined();
});

test.each(['2027-01-06T23:30:00-08:00', '2027-01-06T00:30:00+13:00'])(
  "resolves in the user's calendar at %s",
  (recordedAt) => {
    expect(resolveDueDate('Call tomorrow', recordedAt)).toBe('2027-01-07');
  },
);

test('gives no date when the recording time is unknown', () => {
  expect(resolveDueDate('Call tomorrow', undefined)).toBeUndefined();
});
