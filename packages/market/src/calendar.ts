export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Saudi Arabia keeps UTC+3 all year. */
const RIYADH_OFFSET = 3 * HOUR;

export function later(moment: Date, milliseconds: number): Date {
  return new Date(moment.getTime() + milliseconds);
}

/** The Gregorian date in Riyadh at that moment, as YYYY-MM-DD. */
export function riyadhDay(moment: Date): string {
  return later(moment, RIYADH_OFFSET).toISOString().slice(0, 10);
}

/** A date whose local fields read as Riyadh's clock does, for formatting on a phone in any zone. */
export function riyadhWallClock(moment: Date): Date {
  return new Date(later(moment, RIYADH_OFFSET).toISOString().slice(0, -1));
}
