import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';

import type { Axis } from './types';

const MAX_TICK_COUNT = 4;
const MAX_WIDE_TICK_COUNT = 3;
const MAX_DAY_COUNTS = { dayTicks: 75, monthTicks: 330, monthAndYearTicks: 1100 };

type DateInterval = { start: Date; end: Date };

function createAxis(
  interval: DateInterval,
  tickDates: Date[],
  labelFormat: string,
  maxTickCount = MAX_TICK_COUNT,
): Axis {
  const visibleDates = tickDates.filter((date) => date >= interval.start);
  const stride = Math.ceil(visibleDates.length / maxTickCount);
  return {
    min: interval.start.getTime(),
    max: interval.end.getTime(),
    ticks: visibleDates
      .filter((_, index) => index % stride === 0)
      .map((date) => ({ value: date.getTime(), label: format(date, labelFormat) })),
  };
}

/** An axis in epoch milliseconds, with ticks at the start of local hours, days, months or years. */
export function createDateAxis(firstEpochMs: number, lastEpochMs: number): Axis {
  const dayCount = differenceInCalendarDays(lastEpochMs, firstEpochMs);
  if (dayCount === 0) {
    const hours = { start: startOfHour(firstEpochMs), end: addHours(lastEpochMs, 1) };
    return createAxis(hours, eachHourOfInterval(hours), 'HH:mm');
  }

  const days = { start: startOfDay(firstEpochMs), end: new Date(lastEpochMs) };
  if (dayCount <= MAX_DAY_COUNTS.dayTicks) {
    return createAxis(days, eachDayOfInterval(days), 'd MMM');
  }
  if (dayCount <= MAX_DAY_COUNTS.monthTicks) {
    return createAxis(days, eachMonthOfInterval(days), 'MMM');
  }
  if (dayCount <= MAX_DAY_COUNTS.monthAndYearTicks) {
    return createAxis(days, eachMonthOfInterval(days), 'MMM ’yy', MAX_WIDE_TICK_COUNT);
  }
  return createAxis(days, eachYearOfInterval(days), 'yyyy');
}
