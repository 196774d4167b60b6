import { createTestBundle } from '../../test/helpers/bundles';
import { openApp, openScreen } from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import { expect, test } from '../helpers/fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page, { bundles: [createTestBundle({ diagrams: [{}] })] });
});

test('diagram that is loading', async ({ page, t }) => {
  await page.evaluate(async () => {
    const connection = await window.preview.getConnection();
    connection.query = () => new Promise(() => {});
  });
  await openScreen(page, 'Editor', { diagramId: 'diagram' });
  await expect(page.getByLabel(t('common.loading'))).toBeVisible();
  await captureScreen(page, 'loading');
});

test('diagram that fails to load', async ({ page, t }) => {
  await page.evaluate(async () => {
    const connection = await window.preview.getConnection();
    connection.query = () => Promise.reject(new Error('disk I/O error'));
  });
  await openScreen(page, 'Editor', { diagramId: 'diagram' });
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await captureScreen(page, 'loading-failed');
});
