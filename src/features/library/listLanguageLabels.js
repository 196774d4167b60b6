const MAX_LABEL_COUNT = 3;

/** Returns labels such as ['EN', 'DE', '+4']. */
export function listLanguageLabels(languages) {
  const labels = languages.map(language => language.toUpperCase());
  if (labels.length <= MAX_LABEL_COUNT) {
    return labels;
  }
  const shownLabels = labels.slice(0, MAX_LABEL_COUNT - 1);
  return [...shownLabels, `+${labels.length - shownLabels.length}`];
}
