import dayjs from 'dayjs';

import { demand } from './refusal';

/** A calendar day on the device, as YYYY-MM-DD. Days compare and sort as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Forecasts look at today and the 27 days before. */
export const WINDOW_DAYS = 28;

const FORMAT = 'YYYY-MM-DD';
const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Runs once a record during a restore, where dayjs's formatting is too slow on Hermes. */
export function dayOf(moment: Date): Day {
  return `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;
}

/** Runs once a customer in a list, so it does without dayjs too. */
export function addDays(day: Day, days: number): Day {
  const noon = new Date(`${day}T12:00`);
  noon.setDate(noon.getDate() + days);
  return dayOf(noon);
}

export function daysBetween(earlier: Day, later: Day): number {
  return Math.round((Date.parse(later) - Date.parse(earlier)) / 86_400_000);
}

/** Sunday is 0. */
export function weekdayOf(day: Day): number {
  return dayjs(day).day();
}

export function monthOf(day: Day): DayRange {
  const date = dayjs(day);
  return { from: date.startOf('month').format(FORMAT), to: date.endOf('month').format(FORMAT) };
}

export function windowEnding(today: Day): DayRange {
  return { from: addDays(today, 1 - WINDOW_DAYS), to: today };
}

export function isDay(text: string): boolean {
  return /^(19|20)\d\d-\d\d-\d\d$/.test(text) && dayjs(text).format(FORMAT) === text;
}

export function checkDay(day: Day): Day {
  demand(isDay(day), 'invalidDay');
  return day;
}

/** The day for a new record: today, or an earlier one for sales kept on paper. */
export function checkPastDay(day: Day | undefined, today: Day): Day {
  if (day === undefined) return today;
  demand(checkDay(day) <= today, 'futureDay');
  return day;
}
