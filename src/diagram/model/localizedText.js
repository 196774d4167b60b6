// A LocalizedText maps a language code to a non-empty string.

/** Returns the languages to try: the active one, the default, then the project's others. */
export function getLanguageOrder(project, activeLanguage) {
  const { defaultLanguage, languages } = project;
  const first = languages.includes(activeLanguage)
    ? activeLanguage
    : defaultLanguage;
  return [...new Set([first, defaultLanguage, ...languages])];
}

/** Returns { text, isFallback }. Fallback text is shown in italics. */
export function resolveText(localizedText, languageOrder) {
  const activeText = localizedText[languageOrder[0]];
  if (activeText) {
    return { text: activeText, isFallback: false };
  }
  const language = languageOrder.find(code => localizedText[code]);
  const text = localizedText[language] ?? Object.values(localizedText)[0] ?? '';
  return { text, isFallback: text !== '' };
}

export function getText(localizedText, languageOrder) {
  return resolveText(localizedText, languageOrder).text;
}

/** Returns a copy with `text` trimmed and stored under `language`; blank text removes the entry. */
export function setText(localizedText, language, text) {
  const result = { ...localizedText, [language]: text.trim() };
  if (!result[language]) {
    delete result[language];
  }
  return result;
}

/** True when an object or edge has a label in any language. */
export function hasLabel({ label }) {
  return Object.keys(label).length > 0;
}
