import { expect } from '@playwright/test';
import { listSeedChanges } from '../../test/helpers/listSeedChanges';

/** Leaving the page would abort the copy of the database to IndexedDB. */
function waitForWrites(page) {
  const isWriting = async () =>
    (await window.preview?.getConnection())?.isWriting();
  return expect.poll(() => page.evaluate(isWriting)).toBeFalsy();
}

export async function loadApp(page, query = '') {
  await waitForWrites(page);
  await page.goto(`/${query}`);
  await page.waitForFunction(() => window.preview?.navigation.isReady());
}

/** Starts a fresh install that holds `seed` ({ folders, bundles, settings }). `query` sets the fakes' modes. */
export async function openApp(page, { query, ...seed } = {}) {
  await loadApp(page, query);
  const changes = listSeedChanges(seed);
  if (changes.length > 0) {
    await page.evaluate(
      json => window.preview.writeChanges(JSON.parse(json)),
      JSON.stringify(changes),
    );
    await loadApp(page, query);
  }
}

export function openScreen(page, name, params) {
  return page.evaluate(
    route => window.preview.navigation.navigate(route.name, route.params),
    { name, params },
  );
}

/** Waits until the screen in front has drawn all of its diagram thumbnails. */
export function waitForThumbnails(page) {
  const placeholders = page
    .getByTestId('thumbnail-placeholder')
    .and(page.locator(':not([aria-hidden="true"] *)'));
  return expect(placeholders).toHaveCount(0, { timeout: 60000 });
}

export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export function tapControl(page, name, role) {
  return getControl(page, name, role).tap();
}
