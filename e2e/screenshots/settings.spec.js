import { openApp, tapControl } from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import { test } from '../helpers/fixtures';
import { createLibrarySeed } from '../helpers/librarySeed';

test.beforeEach(async ({ page, t }) => {
  await openApp(page, {
    ...createLibrarySeed(),
    settings: { modelLanguages: ['en', 'de'], presentationMode: true },
  });
  await tapControl(page, t('settings.title'));
});

test('settings', async ({ page, t }) => {
  await captureScreen(page, 'settings');

  await tapControl(page, t('settings.interface'));
  await captureScreen(page, 'settings-interface');
  await tapControl(page, t('common.close'));

  await tapControl(page, t('settings.newProjects'));
  await captureScreen(page, 'settings-new-projects');
});

test('backup and cloud file service', async ({ page, t }) => {
  await tapControl(page, t('exports.cloud.connect'));
  await tapControl(page.getByRole('dialog'), t('exports.cloud.connect'));
  await tapControl(page, t('exports.backup.title'));
  await captureScreen(page, 'settings-backup');

  await tapControl(page, t('exports.cloud.disconnect'));
  await captureScreen(page, 'settings-disconnect');
});

test('recently deleted', async ({ page, t }) => {
  await tapControl(page, t('settings.deleted.title'));
  await captureScreen(page, 'recently-deleted');

  await tapControl(page, t('settings.deleted.purgeAll'));
  await captureScreen(page, 'recently-deleted-purge');

  await tapControl(page, t('settings.deleted.purge'));
  await captureScreen(page, 'recently-deleted-empty');
});

test('about', async ({ page, t }) => {
  await tapControl(page, t('settings.about.title'));
  await captureScreen(page, 'about');

  await tapControl(page, 'Montserrat');
  await captureScreen(page, 'about-license');
});
