import { millisecondsInSecond, secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';

import type { ProductSummary } from '@/api/generated/api.schemas';

import { formatTime, parseDate } from './dates';

export const DROP_NOTICE_SECONDS = 15 * secondsInMinute;

export type Drop<Item = ProductSummary> = Item & { dropStartsAt: string };

/** `imminent` begins when the drop's reminders are sent. A product that is no drop is `on_sale`. */
type SalePhase = 'upcoming' | 'imminent' | 'on_sale';

export function isDrop<Item extends ProductSummary>(product: Item): product is Drop<Item> {
  return product.isDrop && product.dropStartsAt !== null;
}

export function computeRemainingSeconds({ dropStartsAt }: Drop) {
  return Math.max(0, Math.ceil((parseDate(dropStartsAt).getTime() - Date.now()) / millisecondsInSecond));
}

export function getSalePhase(product: ProductSummary): SalePhase {
  const remainingSeconds = isDrop(product) ? computeRemainingSeconds(product) : 0;
  if (remainingSeconds === 0) return 'on_sale';
  return remainingSeconds > DROP_NOTICE_SECONDS ? 'upcoming' : 'imminent';
}

/** Returns each unit of a countdown as two digits. */
export function splitCountdown(totalSeconds: number) {
  const formatUnit = (value: number) => String(Math.floor(value)).padStart(2, '0');
  return {
    days: formatUnit(totalSeconds / secondsInDay),
    hours: formatUnit((totalSeconds % secondsInDay) / secondsInHour),
    minutes: formatUnit((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: formatUnit(totalSeconds % secondsInMinute),
  };
}

/** "02:14:36", or "3d 02:14:36" from one day up. */
export function formatCountdown(totalSeconds: number) {
  const { days, hours, minutes, seconds } = splitCountdown(totalSeconds);
  const time = `${hours}:${minutes}:${seconds}`;
  return totalSeconds < secondsInDay ? time : `${Number(days)}d ${time}`;
}

/** "Today, 18:00", "Tomorrow, 18:00" or "Fri 15 Jan, 18:00" */
export function formatDropStart({ dropStartsAt }: Drop) {
  const date = parseDate(dropStartsAt);
  const time = formatTime(dropStartsAt);
  if (isToday(date)) return `Today, ${time}`;
  return `${isTomorrow(date) ? 'Tomorrow' : format(date, 'EEE d MMM')}, ${time}`;
}
