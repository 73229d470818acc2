import { parse } from 'chrono-node/en';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { UserFacingError } from '@/platform/user-facing-error';

/** In "03/04" either number can be the month. */
const NUMERIC_DATE_PATTERN = /(?:^|\s)\d{1,2}[/.-]\d{1,2}/;
/** An ISO 8601 date has four digits for the year. */
const MAX_YEAR = 9999;
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Returns the ISO date that `text` names, such as "Friday" or "12 March"; null for blank text. */
export function parseDueDate(text: string, now: Date): string | null {
  if (text.trim() === '') {
    return null;
  }
  if (NUMERIC_DATE_PATTERN.test(text)) {
    throw new UserFacingError('Write the month as a word, like 12 March.');
  }
  // A day without a time means noon, so after noon today's date would move to next year.
  const date = parse(text, startOfDay(now), { forwardDate: true })[0]?.date();
  if (!date || !isValid(date) || date.getFullYear() > MAX_YEAR) {
    throw new UserFacingError('Enter a day like tomorrow, Friday or 12 March.');
  }
  return format(date, 'yyyy-MM-dd');
}

/** Returns, for example, "12 Mar 2027", which `parseDueDate` reads back unchanged. */
export function formatDueDate(dueDate: string): string {
  return format(parseISO(dueDate), 'd MMM yyyy');
}

export function formatRelativeDueDate(dueDate: string, now: Date): string {
  return (
    RELATIVE_DAY_NAMES.get(differenceInCalendarDays(parseISO(dueDate), now)) ??
    formatDueDate(dueDate)
  );
}

export function isOverdue(dueDate: string, now: Date): boolean {
  return differenceInCalendarDays(parseISO(dueDate), now) < 0;
}
