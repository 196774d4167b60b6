const nativePluralRules = Intl.PluralRules;

function initializeI18n() {
  jest.resetModules();
  return require('../../src/i18n').i18n;
}

afterEach(() => {
  Intl.PluralRules = nativePluralRules;
  jest.dontMock('../../src/i18n/locales/it');
});

test('does not evaluate a locale that is not in use', async () => {
  const evaluateItalianLocale = jest.fn(() => ({ default: {} }));
  jest.doMock('../../src/i18n/locales/it', evaluateItalianLocale);
  const i18n = initializeI18n();

  await i18n.changeLanguage('de');

  expect(i18n.t('settings.title')).toBe('Einstellungen');
  expect(evaluateItalianLocale).not.toHaveBeenCalled();
});

test('reads a diagram’s language synchronously when the interface has another', () => {
  const i18n = initializeI18n();

  expect(i18n.t('editor.labelBar.yes', { lng: 'it-CH' })).toBe('Sì');
});

test('selects plural forms in an engine without Intl.PluralRules', () => {
  delete Intl.PluralRules;
  const i18n = initializeI18n();

  expect(i18n.t('library.projectCount', { lng: 'fr', count: 0 })).toBe(
    '0 projet',
  );
});
