import { calendarIn, HOUR, MINUTE } from '../../platform/clock.ts';

/** Every zone's offset is a whole number of these. */
const STEP = 15 * MINUTE;

/** The first instant after `day` in that zone. A search finds it even where a clock change skips midnight. */
export function endOfDay(day: string, timeZone: string): Date {
  const calendar = calendarIn(timeZone);
  const start = Date.parse(day);
  let [within, after] = [start / STEP, (start + 48 * HOUR) / STEP];
  while (after - within > 1) {
    const middle = Math.floor((within + after) / 2);
    if (calendar.format(middle * STEP) > day) after = middle;
    else within = middle;
  }
  return new Date(after * STEP);
}
