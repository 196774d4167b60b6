import { createExampleBundle } from '../../src/diagram/examples/createExampleBundle';
import { createTestBundle } from '../../test/helpers/bundles';
import {
  openApp,
  openScreen,
  tapControl,
  waitForThumbnails,
} from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import { expect, test } from '../helpers/fixtures';

test('export a diagram', async ({ page, t }) => {
  const bundle = createExampleBundle();
  const submitLabel = t('exports.submit', { format: t('exports.formats.pdf') });
  await openApp(page, { bundles: [bundle], query: '?cloud=slow' });
  await openScreen(page, 'Export', {
    projectId: bundle.project.id,
    diagramId: bundle.models[1].diagram.id,
  });
  await captureScreen(page, 'export-diagram');

  await tapControl(page, t('exports.destinations.cloudService'), 'radio');
  await tapControl(page, submitLabel);
  await expect(page.getByText(t('exports.cloud.connectTitle'))).toBeVisible();
  await captureScreen(page, 'export-connect');

  await tapControl(page, t('exports.cloud.connect'));
  await captureScreen(page, 'export-progress');

  await expect(page.getByText(t('exports.offline.title'))).toBeVisible();
  await captureScreen(page, 'export-offline');

  await tapControl(page, t('exports.offline.keep'));
  await captureScreen(page, 'export-result');

  await page.evaluate(() =>
    window.previewServices.fileSystem.setPermissionDenied(true),
  );
  await tapControl(page, t('exports.destinations.sharedFiles'), 'radio');
  await tapControl(page, submitLabel);
  await expect(page.getByText(t('exports.permission.title'))).toBeVisible();
  await captureScreen(page, 'export-permission');
});

test('export a project', async ({ page, t }) => {
  const bundle = createExampleBundle();
  bundle.project.languages.push('de');
  await openApp(page, { bundles: [bundle] });
  await openScreen(page, 'Export', { projectId: bundle.project.id });
  await captureScreen(page, 'export-project', () => waitForThumbnails(page));

  await tapControl(page, t('exports.scopes.oneDiagram'), 'radio');
  await tapControl(page, t('exports.formats.png'), 'radio');
  await captureScreen(page, 'export-chosen-diagram');
});

test('export an empty diagram', async ({ page }) => {
  await openApp(page, { bundles: [createTestBundle({ diagrams: [{}] })] });
  await openScreen(page, 'Export', {
    projectId: 'project',
    diagramId: 'diagram',
  });
  await captureScreen(page, 'export-empty');
});
