import { tzOffset } from '@date-fns/tz';

const DAY_MS = 86_400_000;

/** The calendar date, as `YYYY-MM-DD`, that an instant falls on in a time zone. */
export function localDate(instant: Date | string, timeZone: string): string {
  const date = new Date(instant);
  return new Date(date.getTime() + tzOffset(timeZone, date) * 60_000).toISOString().slice(0, 10);
}

export function plusDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}
