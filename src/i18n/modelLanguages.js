import languageTable from 'iso-639-1';
import { foldText } from '../diagram/text/foldText';

const COMMON_LANGUAGES = [
  'en',
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'nl',
  'pl',
  'tr',
  'zh',
  'ja',
  'ar',
];

/** Returns the language's name in that language. `languageTag` is BCP 47, such as 'de' or 'de-CH'. */
export function getLanguageName(languageTag) {
  const [code, ...subtags] = languageTag.split('-');
  const name = languageTable.getNativeName(code) || code;
  const capitalizedName = name.replace(/^[a-zà-ÿā-ӿ]/, letter =>
    letter.toUpperCase(),
  );
  return subtags.length > 0
    ? `${capitalizedName} (${subtags.join('-')})`
    : capitalizedName;
}

/** Returns the codes whose own name, English name or code contains `query`, common languages first. */
export function searchLanguages(query) {
  const foldedQuery = foldText(query.trim());
  return [
    ...new Set([...COMMON_LANGUAGES, ...languageTable.getAllCodes()]),
  ].filter(code =>
    foldText(
      `${code} ${getLanguageName(code)} ${languageTable.getName(code)}`,
    ).includes(foldedQuery),
  );
}
