const isSameDay = (a, b) => a.toDateString() === b.toDateString();

/**
 * Returns a function that formats a timestamp as "Today, 09:12", "Yesterday", "4 Jan" or "4 Jan 2025".
 * Hermes is slow to create an Intl.DateTimeFormat, so a list shares one formatter.
 */
export function createDateFormatter(t, locale) {
  const createFormat = options => new Intl.DateTimeFormat(locale, options);
  const dayOptions = { day: 'numeric', month: 'short' };
  const timeFormat = createFormat({ hour: 'numeric', minute: '2-digit' });
  const dayFormat = createFormat(dayOptions);
  const yearFormat = createFormat({ ...dayOptions, year: 'numeric' });

  return function formatDate(timestamp, now = new Date()) {
    const date = new Date(timestamp);
    const yesterday = new Date(now);
    yesterday.setDate(now.getDate() - 1);
    if (isSameDay(date, now)) {
      return t('library.today', { time: timeFormat.format(date) });
    }
    if (isSameDay(date, yesterday)) {
      return t('library.yesterday');
    }
    const isThisYear = date.getFullYear() === now.getFullYear();
    return (isThisYear ? dayFormat : yearFormat).format(date);
  };
}
