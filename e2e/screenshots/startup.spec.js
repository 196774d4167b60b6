import { getControl, openApp } from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import { expect, test } from '../helpers/fixtures';

test('recovery screen', async ({ page, t }) => {
  await openApp(page);
  await page.evaluate(async () => {
    const connection = await window.preview.getConnection();
    await connection.executeBatch([
      ['INSERT INTO schemaVersions VALUES (999)', []],
    ]);
  });
  await page.reload();
  await expect(
    getControl(page, t('startup.newerTitle'), 'heading'),
  ).toBeVisible();
  await captureScreen(page, 'recovery');
});
