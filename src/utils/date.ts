import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "Today", "Yesterday", "Tue 5 Jan", or "5 Jan 2026" in another year. */
export function formatRelativeDate(epochMs: number, nowEpochMs: number): string {
  const dayCount = differenceInCalendarDays(nowEpochMs, epochMs);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return isSameYear(epochMs, nowEpochMs) ? format(epochMs, 'EEE d MMM') : formatDate(epochMs);
}

/** "7 Jan 2027" */
export function formatDate(epochMs: number): string {
  return format(epochMs, 'd MMM yyyy');
}

/** "Thu 7 Jan 2027, 07:30" */
export function formatDateTime(epochMs: number): string {
  return format(epochMs, 'EEE d MMM yyyy, HH:mm');
}

/** "Friday 8 January" */
export function formatWeekdayDate(epochMs: number): string {
  return format(epochMs, 'EEEE d MMMM');
}
