import { resolveInterfaceLanguage } from '../../src/i18n';

test('prefers uiLanguage to the device languages', () => {
  expect(resolveInterfaceLanguage('it', ['de-DE'])).toBe('it');
});

test('selects the first device language that has a translation', () => {
  expect(resolveInterfaceLanguage(null, ['ja-JP', 'pt-PT', 'en-US'])).toBe(
    'pt',
  );
});

test('falls back to English when no device language has a translation', () => {
  expect(resolveInterfaceLanguage(null, ['ja-JP'])).toBe('en');
});
