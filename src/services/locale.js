import { getLocales } from 'expo-localization';

export const locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getDecimalSeparator: () => getLocales()[0].decimalSeparator ?? '.',
};
