import {
  getIconPath,
  ICON_CATEGORIES,
} from '../../../src/diagram/icons/iconLibrary';
import icons from '../../../src/i18n/locales/en/icons.json';

const iconIds = ICON_CATEGORIES.flatMap(category => category.iconIds);

test('has at least 400 icons', () => {
  expect(iconIds.length).toBeGreaterThanOrEqual(400);
});

test('every icon has path data of its own', () => {
  const paths = new Set(iconIds.map(getIconPath).filter(Boolean));
  expect(paths.size).toBe(iconIds.length);
});

test('the English locale names exactly the icons of the library', () => {
  expect(Object.keys(icons.names).sort()).toEqual([...iconIds].sort());
});

test('the English locale names exactly the categories of the library', () => {
  expect(Object.keys(icons.categories)).toEqual(
    ICON_CATEGORIES.map(category => category.id),
  );
});

test.each(['noSuchIcon', 'constructor', null])(
  'getIconPath returns null for %s',
  iconId => {
    expect(getIconPath(iconId)).toBeNull();
  },
);
