// Hermes has no Intl.PluralRules, and i18next reads it during initialization.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { mapValues } from '../diagram/collections';

const LOCALE_LOADERS = {
  en: () => require('./locales/en').default,
  de: () => require('./locales/de').default,
  fr: () => require('./locales/fr').default,
  es: () => require('./locales/es').default,
  it: () => require('./locales/it').default,
  pt: () => require('./locales/pt').default,
};
const FALLBACK_LANGUAGE = 'en';

export const INTERFACE_LANGUAGES = Object.keys(LOCALE_LOADERS);

/**
 * Defers `loadLocale` to the first lookup. An i18next backend would load only the interface
 * language, but `t(key, { lng })` also reads a diagram's language, synchronously.
 */
function createLazyResource(loadLocale) {
  return {
    get translation() {
      return loadLocale();
    },
  };
}

export const i18n = createInstance();

i18n.init({
  resources: mapValues(LOCALE_LOADERS, createLazyResource),
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // React and the XML builder escape text themselves.
  interpolation: { escapeValue: false },
});

/** Returns `uiLanguage` when set, otherwise the first of `deviceLanguageTags` that has a translation. */
export function resolveInterfaceLanguage(uiLanguage, deviceLanguageTags) {
  const candidates = [
    uiLanguage,
    ...deviceLanguageTags.map(tag => tag.split('-')[0]),
  ];
  return (
    candidates.find(code => INTERFACE_LANGUAGES.includes(code)) ??
    FALLBACK_LANGUAGE
  );
}
