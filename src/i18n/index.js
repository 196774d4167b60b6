// Hermes has no Intl.PluralRules, and i18next reads it during initialization.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { mapValues } from '../diagram/collections';
import en from './locales/en';

const TRANSLATIONS = { en };
const FALLBACK_LANGUAGE = 'en';

export const INTERFACE_LANGUAGES = Object.keys(TRANSLATIONS);

export const i18n = createInstance();

i18n.init({
  resources: mapValues(TRANSLATIONS, translation => ({ translation })),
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
