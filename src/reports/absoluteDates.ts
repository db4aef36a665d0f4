import { format } from 'date-fns/format';
import { formatTime } from '@/domain/format/dates';

/** "9 Jan 2027" */
export function formatAbsoluteDate(date: Date | string): string {
  return format(date, 'd MMM yyyy');
}

/** "9 Jan 2027, 14:02" */
export function formatAbsoluteDateTime(timestamp: string): string {
  return `${formatAbsoluteDate(timestamp)}, ${formatTime(timestamp)}`;
}
