import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';

import type { Outfit, Plan } from '@/api/generated/api.schemas';
import { formatShortDate, parseDate, toCalendarDate } from '@/utils/dates';

// A date is `YYYY-MM-DD` and a month is `YYYY-MM`. Both sort as text.

type DateRange = Pick<Plan, 'startDate' | 'endDate'>;

export function compareDates(first: string, second: string) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function shiftDate(date: string, dayCount: number) {
  return toCalendarDate(addDays(parseDate(date), dayCount));
}

export function getMonth(date: string) {
  return date.slice(0, 'YYYY-MM'.length);
}

export function shiftMonth(month: string, monthCount: number) {
  return format(addMonths(parseDate(month), monthCount), 'yyyy-MM');
}

export function countDays({ startDate, endDate }: DateRange) {
  return differenceInCalendarDays(parseDate(endDate), parseDate(startDate)) + 1;
}

export function listDates({ startDate, endDate }: DateRange) {
  return eachDayOfInterval({ start: parseDate(startDate), end: parseDate(endDate) }).map(toCalendarDate);
}

export function includesDate({ startDate, endDate }: DateRange, date: string) {
  return startDate <= date && date <= endDate;
}

/** Returns the dates of each Monday-to-Sunday week that overlaps `month`. */
export function listWeeks(month: string) {
  const start = parseDate(month);
  const mondays = eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map(toCalendarDate);
  return mondays.map((monday) => listDates({ startDate: monday, endDate: shiftDate(monday, 6) }));
}

/** Returns the days on which the outfit is planned or was worn, oldest first. */
export function listOutfitDates({ dates, wornDates }: Pick<Outfit, 'dates' | 'wornDates'>) {
  return [...new Set([...dates, ...wornDates])].sort();
}

export function groupOutfitsByDate(outfits: Outfit[]) {
  const outfitsByDate: Partial<Record<string, Outfit[]>> = {};
  for (const outfit of outfits) {
    for (const date of listOutfitDates(outfit)) (outfitsByDate[date] ??= []).push(outfit);
  }
  return outfitsByDate;
}

/** "January 2027" */
export function formatMonth(month: string) {
  return format(parseDate(month), 'MMMM yyyy');
}

/** "Thu 13 May", with the year when it is not the current one. */
export function formatDay(date: string) {
  return `${format(parseDate(date), 'EEE')} ${formatShortDate(date)}`;
}

/** "Thursday 13 May" */
export function formatLongDay(date: string) {
  return format(parseDate(date), 'EEEE d MMMM');
}

/** "15–17 Jan" or "30 Oct – 2 Nov" */
export function formatDateRange({ startDate, endDate }: DateRange) {
  if (startDate === endDate) return formatShortDate(startDate);
  if (getMonth(startDate) === getMonth(endDate)) return `${parseDate(startDate).getDate()}–${formatShortDate(endDate)}`;
  return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}
