import {
  getLanguageOrder,
  resolveText,
  setText,
} from '../../../src/diagram/model/localizedText';

const PROJECT = { languages: ['fr', 'de', 'en'], defaultLanguage: 'de' };

test.each([
  [
    'the active language',
    { de: 'Rechnung', en: 'Invoice' },
    { text: 'Invoice', isFallback: false },
  ],
  [
    'the default language',
    { fr: 'Facture', de: 'Rechnung' },
    { text: 'Rechnung', isFallback: true },
  ],
  [
    'another project language',
    { fr: 'Facture' },
    { text: 'Facture', isFallback: true },
  ],
  ['no language', {}, { text: '', isFallback: false }],
])('resolves a text from %s', (_, localizedText, expected) => {
  expect(resolveText(localizedText, getLanguageOrder(PROJECT, 'en'))).toEqual(
    expected,
  );
});

test('starts with the default language when the active one was removed', () => {
  expect(getLanguageOrder(PROJECT, 'it')).toEqual(['de', 'fr', 'en']);
});

test('removes a language whose text is blank', () => {
  expect(setText({ en: 'Invoice', de: 'Rechnung' }, 'de', '  ')).toEqual({
    en: 'Invoice',
  });
});
