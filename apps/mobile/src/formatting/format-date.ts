import { format } from 'date-fns/format';

/** Returns, for example, "7 Aug 2026 at 22:05" in the phone's time zone. */
export function formatDateTime(date: Date): string {
  return format(date, "d MMM yyyy 'at' HH:mm");
}
