import { createExampleBundle } from '../../src/diagram/examples/createExampleBundle';
import { getControl, openApp, openScreen, tapControl } from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import { expect, test } from '../helpers/fixtures';

async function openExampleScreen(page, name) {
  const bundle = createExampleBundle();
  await openApp(page, {
    bundles: [
      { ...bundle, project: { ...bundle.project, languages: ['en', 'de'] } },
    ],
  });
  await openScreen(page, name, { projectId: bundle.project.id });
}

test('search', async ({ page, t }) => {
  await openExampleScreen(page, 'Search');
  await captureScreen(page, 'search-idle');

  await page.getByLabel(t('search.field')).fill('invoice');
  await captureScreen(page, 'search-results');

  await page.getByLabel(t('search.field')).fill('zeppelin');
  await expect(page.getByText(t('search.noMatchTitle'))).toBeVisible();
  await captureScreen(page, 'search-no-result');
});

test('model languages', async ({ page, t }) => {
  await openExampleScreen(page, 'Languages');
  await captureScreen(page, 'languages');

  await tapControl(page, t('languages.add'));
  await captureScreen(page, 'languages-add');
  await tapControl(page, 'Français');

  await tapControl(page, t('languages.translateInto', { name: 'Deutsch' }));
  await expect(getControl(page, t('languages.missing'))).toBeVisible();
  await captureScreen(page, 'translate');
});
