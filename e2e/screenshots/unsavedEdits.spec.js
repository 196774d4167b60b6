import { createStepChain, createTestBundle } from '../../test/helpers/bundles';
import { openApp, openScreen, tapControl } from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import { expect, test } from '../helpers/fixtures';

test('unsaved edits outside the editor', async ({ page, t }) => {
  const diagrams = [createStepChain(['Inspect', 'Refund'])];
  await openApp(page, { bundles: [createTestBundle({ diagrams })] });
  await page.evaluate(async () =>
    (await window.preview.getConnection()).query('PRAGMA query_only = ON'),
  );
  await openScreen(page, 'Editor', {
    diagramId: 'diagram',
    focusObjectId: 'Refund',
  });
  await tapControl(page, t('editor.actions.addNext'));
  await tapControl(page, t('common.back'));
  await expect(page.getByRole('alert')).toHaveText(t('common.notSaved'));
  await captureScreen(page, 'library-not-saved');

  await openScreen(page, 'Project', { projectId: 'project' });
  await captureScreen(page, 'project-not-saved');
});
