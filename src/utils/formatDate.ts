import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {translate} from '@/i18n';

/** "8 Jan 2027" */
export function formatFullDate(date: Date): string {
  return format(date, 'd MMM yyyy');
}

/** "Today, 9:41", "Yesterday", "4 Jan" or "28 Dec 2026". */
export function formatRelativeDate(date: Date, todayMs: number): string {
  switch (differenceInCalendarDays(todayMs, date)) {
    case 0:
      return translate('history.date.today', {time: format(date, 'H:mm')});
    case 1:
      return translate('history.date.yesterday');
    default:
      return isSameYear(date, todayMs)
        ? format(date, 'd MMM')
        : formatFullDate(date);
  }
}
