/** A moment as `Date.toISOString` writes it. Instants compare correctly as text. */
export type Instant = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Saudi Arabia keeps UTC+3 all year. */
const RIYADH_OFFSET = 3 * HOUR;

export function later(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

export function secondsBetween(from: Instant, to: Instant): number {
  return Math.ceil((Date.parse(to) - Date.parse(from)) / SECOND);
}

/** The Gregorian date in Riyadh, as YYYY-MM-DD. */
export function riyadhDay(instant: Instant): string {
  return later(instant, RIYADH_OFFSET).slice(0, 10);
}

/** A date whose local fields read as Riyadh's clock does, for formatting on a phone in any zone. */
export function riyadhWallClock(instant: Instant): Date {
  return new Date(later(instant, RIYADH_OFFSET).slice(0, -1));
}
