const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F\u202B\u202E\u2067]/;
const ISOLATED = /\u2068[^\u2069]*\u2069/g;
const LETTER = /\p{L}/u;
const THOUSANDS = /\B(?=(\d{3})+$)/g;
const CALENDAR_DAY = /^\d{4}-\d\d-\d\d$/;

/** Making a formatter is slow, so each is made once, and not while the app starts. */
function formatter(locale: string | undefined, options: Intl.DateTimeFormatOptions): (date: Date) => string {
  let made: Intl.DateTimeFormat | undefined;
  return (date) => (made ??= new Intl.DateTimeFormat(locale, options)).format(date);
}

// The app speaks English, so its dates do too.
const dayAndMonth = formatter('en-GB', { day: 'numeric', month: 'short' });
const fullDate = formatter('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });
const monthAndYear = formatter('en-GB', { month: 'short', year: 'numeric' });
const clockTime = formatter(undefined, { hour: 'numeric', minute: '2-digit' });

/** A timestamp, or a `YYYY-MM-DD` day, which stays that day in every time zone. */
export function toDate(value: string): Date {
  return new Date(CALENDAR_DAY.test(value) ? `${value}T12:00:00` : value);
}

/** The device's calendar day, as `YYYY-MM-DD`. */
export function toDay(date: Date = new Date()): string {
  const twoDigits = (part: number): string => String(part).padStart(2, '0');
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "14 Mar 2027" */
export function formatDate(value: string): string {
  return fullDate(toDate(value));
}

/** "Mar 2027" */
export function formatMonth(value: string): string {
  return monthAndYear(toDate(value));
}

/** "14:05" or "2:05 PM", as the device prefers. */
export function formatTime(value: string): string {
  return clockTime(toDate(value));
}

/** "Just now", "5m ago", "3h ago", "2d ago", and after a week the date. */
export function formatAgo(value: string, now: Date = new Date()): string {
  const date = toDate(value);
  const elapsed = now.getTime() - date.getTime();
  if (elapsed < MINUTE) return 'Just now';
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)}m ago`;
  if (elapsed < DAY) return `${Math.floor(elapsed / HOUR)}h ago`;
  if (elapsed < 7 * DAY) return `${Math.floor(elapsed / DAY)}d ago`;
  return (date.getFullYear() === now.getFullYear() ? dayAndMonth : fullDate)(date);
}

/** "999", "1.2K", "34K", "1.5M". It never rounds up. */
export function formatCount(count: number): string {
  if (count < 1_000) return String(count);
  const [unit, suffix] = count < 1_000_000 ? [1_000, 'K'] : [1_000_000, 'M'];
  return `${count < 10 * unit ? Math.floor((count * 10) / unit) / 10 : Math.floor(count / unit)}${suffix}`;
}

/** "1,204" */
export function formatWhole(count: number): string {
  return String(count).replace(THOUSANDS, ',');
}

/** "1 like", "1,204 likes" */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatWhole(count)} ${count === 1 ? one : many}`;
}

/** Keeps right-to-left text from reordering its neighbours in a sentence. */
export function isolate(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? text.replace(/[^\n]+/g, '\u2068$&\u2069') : text;
}

/** The way a text reads, by its first letter. What `isolate` has wrapped counts only if there is nothing else. */
export function directionOf(text: string): 'ltr' | 'rtl' {
  if (!RIGHT_TO_LEFT.test(text)) return 'ltr';
  const [letter = ''] = LETTER.exec(text.replace(ISOLATED, '')) ?? LETTER.exec(text) ?? [];
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/** "Lisbon · Remote", leaving out what is missing. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.flatMap((fact) => (fact ? [isolate(fact)] : [])).join(' · ');
}

/** "Applied 2d ago". Beside a status, a bare time would read as the time of that status. */
export function describeAge(verb: string, moment: string): string {
  return `${verb} ${formatAgo(moment).replace('Just now', 'just now')}`;
}
