import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "Today", "Yesterday", "4 Jan" or "18 Dec 2026" */
export function formatDay(timestamp: string, now: Date = new Date()): string {
  const date = new Date(timestamp);
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(date, isSameYear(now, date) ? 'd MMM' : 'd MMM yyyy');
  }
}

/** "09:12" */
export function formatTime(timestamp: string): string {
  return format(new Date(timestamp), 'HH:mm');
}

/** "Yesterday, 14:02" */
export function formatDayAndTime(timestamp: string, now: Date = new Date()): string {
  return `${formatDay(timestamp, now)}, ${formatTime(timestamp)}`;
}

/** For use after a verb such as "Updated": "today, 09:12", "yesterday" or "4 Jan". */
export function formatRelativeDate(timestamp: string, now: Date = new Date()): string {
  switch (differenceInCalendarDays(now, new Date(timestamp))) {
    case 0:
      return `today, ${formatTime(timestamp)}`;
    case 1:
      return 'yesterday';
    default:
      return formatDay(timestamp, now);
  }
}

/** 62000 → "1:02" */
export function formatDuration(durationMs: number): string {
  const totalSec = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

/** 4230 → "4.2 s" */
export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}
