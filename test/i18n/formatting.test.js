import { i18n } from '../../src/i18n';

test.each([
  ['en', 0, '0 diagrams'],
  ['en', 1, '1 diagram'],
  ['de', 0, '0 Diagramme'],
  ['de', 1, '1 Diagramm'],
  ['fr', 0, '0 diagramme'],
  ['fr', 2, '2 diagrammes'],
  ['es', 0, '0 diagramas'],
  ['it', 2, '2 diagrammi'],
  ['pt', 0, '0 diagrama'],
])('selects the %s plural form for %i', (language, count, expected) => {
  expect(i18n.t('library.diagramCount', { lng: language, count })).toBe(
    expected,
  );
});

test.each([
  ['en', '20,000 objects'],
  ['de', '20.000 Objekte'],
  ['fr', '20\u202f000 objets'],
])('groups the digits of a count in %s', (language, expected) => {
  expect(i18n.t('library.objectCount', { lng: language, count: 20000 })).toBe(
    expected,
  );
});
