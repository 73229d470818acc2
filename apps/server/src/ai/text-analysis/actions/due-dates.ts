import { casual, type ParsedResult } from 'chrono-node';
import {
  addMonths,
  addQuarters,
  addWeeks,
  addYears,
  endOfMonth,
  endOfQuarter,
  endOfYear,
  formatISO,
  isFriday,
  nextFriday,
  setDate,
  setDay,
  startOfDay,
} from 'date-fns';

import { ORDINAL } from '../statements/date-phrases';
import { MONTH_WORDS } from '../statements/vocabulary';

const LOCAL_DATE_TIME_LENGTH = 'yyyy-mm-ddThh:mm'.length;
const PERIOD_END_PATTERN = /\bend of (?:the |this )?(next )?(day|week|month|quarter|year)\b/i;
const DAY_OF_MONTH_PATTERN = new RegExp(
  `\\b(?:by|on|before|due) the (${ORDINAL})(?=[.,]|$| at\\b)`,
  'i',
);
/** chrono also accepts abbreviations, and so finds dates in "sun cream" and "the money". */
const CALENDAR_WORD_PATTERN = new RegExp(
  `\\d|day|tomorrow|tonight|week|month|this |${[...MONTH_WORDS].join('|')}`,
  'i',
);
const DURATION_PATTERN = /^for |^(?:the|an?) \w+$|\b(?:second|minute)s?$/i;
const DEADLINE_PREPOSITION_PATTERN = /\b(?:by|before|due|no later than)(?: on| the)? $/i;
/** In "the notes from Monday" or "move it to Friday", the date is not when the task is due. */
const NON_DEADLINE_PREFIX_PATTERN = /\b(?:from|since|about|last|every|to|a|the|our) $/i;
const MONTH_END_PREFIX_PATTERN = /\b(?:end of|in) $/i;

function resolvePeriodEnd(text: string, today: Date): Date | undefined {
  const [, next, period] = PERIOD_END_PATTERN.exec(text) ?? [];
  const offset = next ? 1 : 0;
  switch (period?.toLowerCase()) {
    case 'day':
      return today;
    case 'week':
      if (next) {
        return setDay(addWeeks(today, 1), 5, { weekStartsOn: 1 });
      }
      return isFriday(today) ? today : nextFriday(today);
    case 'month':
      return endOfMonth(addMonths(today, offset));
    case 'quarter':
      return endOfQuarter(addQuarters(today, offset));
    case 'year':
      return endOfYear(addYears(today, offset));
    default:
      return undefined;
  }
}

function resolveDayOfMonth(text: string, today: Date): Date | undefined {
  const ordinal = DAY_OF_MONTH_PATTERN.exec(text)?.[1];
  // chrono reads an ordinal such as "fifteenth" only beside a month.
  const dayOfMonth = ordinal && casual.parseDate(`January ${ordinal}`)?.getDate();
  if (!dayOfMonth) {
    return undefined;
  }
  const date = setDate(addMonths(today, dayOfMonth < today.getDate() ? 1 : 0), dayOfMonth);
  return date.getDate() === dayOfMonth ? date : undefined;
}

function isCalendarDate({ start, text }: ParsedResult): boolean {
  return (
    CALENDAR_WORD_PATTERN.test(text) &&
    !DURATION_PATTERN.test(text) &&
    (['day', 'weekday', 'month'] as const).some((unit) => start.isCertain(unit))
  );
}

function resolveCalendarDate(text: string, today: Date): Date | undefined {
  const mentions = casual
    .parse(text, today, { forwardDate: true })
    .filter(isCalendarDate)
    .map((result) => ({ result, prefix: text.slice(0, result.index) }));
  const mention =
    mentions.find(({ prefix }) => DEADLINE_PREPOSITION_PATTERN.test(prefix)) ??
    mentions.find(({ result, prefix }) => {
      const isPossessive = text.startsWith("'s", result.index + result.text.length);
      return !isPossessive && !NON_DEADLINE_PREFIX_PATTERN.test(prefix.replace(/on the $/i, ''));
    });
  if (!mention) {
    return undefined;
  }
  const { start } = mention.result;
  const isWholeMonth = !start.isCertain('day') && !start.isCertain('weekday');
  return isWholeMonth && MONTH_END_PREFIX_PATTERN.test(mention.prefix)
    ? endOfMonth(start.date())
    : start.date();
}

/**
 * Returns the ISO date of the deadline in `text`, in the calendar of `recordedAt`'s UTC offset.
 * Without `recordedAt`, "Friday" could be any Friday, so there is no result.
 */
export function resolveDueDate(text: string, recordedAt: string | undefined): string | undefined {
  if (recordedAt === undefined) {
    return undefined;
  }
  // Without its offset, the timestamp has the user's wall-clock fields in any server time zone.
  const today = new Date(recordedAt.slice(0, LOCAL_DATE_TIME_LENGTH));
  const calendarDate = resolveCalendarDate(text.replace(PERIOD_END_PATTERN, ''), today);
  const dueDate = calendarDate ?? resolvePeriodEnd(text, today) ?? resolveDayOfMonth(text, today);
  return dueDate && dueDate >= startOfDay(today)
    ? formatISO(dueDate, { representation: 'date' })
    : undefined;
}
