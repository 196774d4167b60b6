import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test as baseTest } from '@playwright/test';
import sirv from 'sirv';
import { PREVIEW_DIRECTORY } from '../../dev/previewDirectory';
import { i18n } from '../../src/i18n';

export { expect };

export const test = baseTest.extend({
  // Serves the static preview on a free loopback port.
  async baseURL({}, provideFixture) {
    const server = createServer(sirv(PREVIEW_DIRECTORY, { dev: true })).listen(
      0,
      '127.0.0.1',
    );
    await once(server, 'listening');
    await provideFixture(`http://127.0.0.1:${server.address().port}`);
    server.close();
  },

  // Fails the test when the app throws.
  async page({ page }, provideFixture) {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await provideFixture(page);
    expect(pageErrors).toEqual([]);
  },

  // Translates into the language of the project's locale.
  async t({ locale }, provideFixture) {
    await provideFixture(i18n.getFixedT(locale));
  },
});
