import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

/** Parses a timestamp, or a `YYYY-MM-DD` date as local midnight. `new Date` would read the latter as UTC. */
export function parseDate(isoText: string) {
  return parseISO(isoText);
}

/** Returns the local date as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date) {
  return format(date, 'yyyy-MM-dd');
}

export function getToday() {
  return toCalendarDate(new Date());
}

/** "7 Jan 2027" */
export function formatDate(isoText: string) {
  return format(parseDate(isoText), 'd MMM yyyy');
}

/** "7 Jan", with the year when it is not the current one. */
export function formatShortDate(isoText: string) {
  const date = parseDate(isoText);
  return isThisYear(date) ? format(date, 'd MMM') : formatDate(isoText);
}

/** "18:02" */
export function formatTime(timestamp: string) {
  return format(parseDate(timestamp), 'HH:mm');
}

/** "7 Jan, 18:02" or "Today, 08:15" */
export function formatDateTime(timestamp: string) {
  const date = parseDate(timestamp);
  return `${isToday(date) ? 'Today' : formatShortDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** "Just now", "5 min", "2 h", "3 d", and the date after a week. */
export function formatRelativeTime(timestamp: string) {
  const minutes = differenceInMinutes(new Date(), parseDate(timestamp));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'Just now';
  if (hours < 1) return `${minutes} min`;
  if (days < 1) return `${hours} h`;
  return days < 7 ? `${days} d` : formatShortDate(timestamp);
}
