export function formatLongDate(date, locale) {
  return date.toLocaleDateString(locale, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
}

const VALUE_FORMATTERS = {
  boolean: (value, { t }) =>
    value ? t('exports.document.yes') : t('exports.document.no'),
  // Without a time, the date would be read as UTC and could print as the day before.
  date: (value, { locale }) =>
    formatLongDate(new Date(`${value}T12:00:00`), locale),
  number: (value, { locale }) =>
    value.toLocaleString(locale, {
      useGrouping: false,
      maximumFractionDigits: 20,
    }),
};

/** Returns the value of a custom attribute as a document prints it. `options` is { t, locale }. */
export function formatAttributeValue(value, dataType, options) {
  return VALUE_FORMATTERS[dataType]?.(value, options) ?? String(value);
}
