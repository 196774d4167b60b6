// A date is 'YYYY-MM-DD'. It names a day, not an instant, so no time zone shifts it.
import { z } from 'zod';

const MS_PER_MINUTE = 60000;
const DOTTED_DATE_PATTERN = /^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4})$/;
const dateSchema = z.iso.date();

export function getToday() {
  const now = new Date();
  const localTime = now.getTime() - now.getTimezoneOffset() * MS_PER_MINUTE;
  return new Date(localTime).toISOString().slice(0, 10);
}

export function formatDate(date, locale) {
  return new Date(`${date}T00:00:00Z`).toLocaleDateString(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

/** Reads "2027-03-01" and "1.3.2027", or returns null. With slashes, the order of day and month is unknown. */
export function parseDate(text) {
  const date = text
    .trim()
    .replace(
      DOTTED_DATE_PATTERN,
      (match, day, month, year) =>
        `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    );
  return dateSchema.safeParse(date).data ?? null;
}
