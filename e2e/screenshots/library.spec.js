import { SAMPLE_IMPORT_FILE } from '../../test/helpers/sampleImportFile';
import {
  getControl,
  openApp,
  openScreen,
  tapControl,
  waitForThumbnails,
} from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import { chooseFile } from '../helpers/chooseFile';
import { expect, test } from '../helpers/fixtures';
import { createLibrarySeed, LONG_NAME } from '../helpers/librarySeed';

function captureWithThumbnails(page, name) {
  return captureScreen(page, name, () => waitForThumbnails(page));
}

test('first launch', async ({ page, t }) => {
  await openApp(page);
  await captureScreen(page, 'library-empty');

  await tapControl(page, t('library.newProject'));
  await captureScreen(page, 'library-new-project');

  await tapControl(page, t('common.create'));
  await captureScreen(page, 'type-picker');

  await getControl(page, t('project.diagramType'), 'radiogroup')
    .getByRole('radio')
    .nth(-2)
    .tap();
  await page.getByLabel(t('project.diagramName')).fill('');
  await tapControl(page, t('common.create'));
  await captureScreen(page, 'type-picker-template-error');

  await tapControl(page, t('common.close'));
  await captureScreen(page, 'project-empty');
});

test('library', async ({ page, t }) => {
  await openApp(page, createLibrarySeed());
  await tapControl(page, t('library.subfoldersOf', { name: 'Clients' }));
  await captureWithThumbnails(page, 'library');

  await tapControl(page, 'City hospital');
  await captureWithThumbnails(page, 'library-folder');

  await tapControl(page, LONG_NAME);
  await captureScreen(page, 'library-folder-empty');

  await page.getByLabel(t('library.find')).fill('re');
  await captureWithThumbnails(page, 'library-filter');

  await page.getByLabel(t('library.find')).fill('payroll');
  await captureScreen(page, 'library-no-result');
});

test('library menus', async ({ page, t }) => {
  await openApp(page, createLibrarySeed());
  await tapControl(page, t('library.actionsFor', { name: 'Order to cash' }));
  await captureScreen(page, 'library-menu');

  await tapControl(page, t('library.move'));
  await captureScreen(page, 'library-move');

  await tapControl(page, t('common.close'));
  await tapControl(page, t('library.actionsFor', { name: 'Clients' }));
  await tapControl(page, t('common.delete'));
  await captureScreen(page, 'library-delete');
});

test('example project', async ({ page, t }) => {
  await openApp(page);
  await tapControl(page, t('library.openExample'));
  await expect(getControl(page, t('project.newDiagram'))).toBeVisible();
  await captureWithThumbnails(page, 'project');
});

test('project with long names', async ({ page, t }) => {
  const seed = createLibrarySeed();
  const { project } = seed.bundles.find(
    bundle => bundle.project.name === LONG_NAME,
  );
  await openApp(page, seed);
  await openScreen(page, 'Project', { projectId: project.id });
  await captureWithThumbnails(page, 'project-long-names');

  await tapControl(page, t('library.actionsFor', { name: LONG_NAME }));
  await captureScreen(page, 'project-diagram-menu');

  await tapControl(page, t('project.copyToProject'));
  await captureScreen(page, 'project-copy-diagram');
});

test('import', async ({ page, t }) => {
  await openApp(page);
  await chooseFile(page, t('library.import'), {
    name: 'Notes.txt',
    content: 'Call the client',
  });
  await expect(page.getByText(t('imports.unreadableTitle'))).toBeVisible();
  await captureScreen(page, 'import-error');

  await tapControl(page, t('common.ok'));
  await chooseFile(page, t('library.import'), SAMPLE_IMPORT_FILE);
  await expect(getControl(page, t('imports.openProject'))).toBeVisible();
  await captureWithThumbnails(page, 'import-summary');
});

test('import in progress', async ({ page, t }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.previewServices.fileSystem.readFile = () => new Promise(() => {});
  });
  await chooseFile(page, t('library.import'), SAMPLE_IMPORT_FILE);
  await expect(page.getByText(t('imports.importing'))).toBeVisible();
  await captureScreen(page, 'import-busy');
});
