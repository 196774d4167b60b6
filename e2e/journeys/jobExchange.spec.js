import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { loadApp, tapControl } from '../helpers/app';
import { getElement } from '../helpers/canvas';
import { chooseFile } from '../helpers/chooseFile';
import { downloadExport } from '../helpers/exportFiles';
import { expect, test } from '../helpers/fixtures';
import {
  reportTapCount,
  expectTitle,
  startJob,
  typeInto,
} from '../helpers/jobs';

const SOURCE_PATH = 'test/fixtures/bpmn/executable.bpmn';
const ORIGINAL_LABEL = 'Rückgabe prüfen';
const CHANGED_LABEL = 'Check the case';
const ADDED_LABEL = 'File the result';

/** An element that was added in the app takes its XML id from its uuid, which an import renews. */
function removeGeneratedIds(xml) {
  return xml.replace(/_[0-9a-f]{8}(?=["<_])/g, '');
}

async function importProject(page, path) {
  await chooseFile(page, 'Import', {
    name: basename(path),
    content: readFileSync(path),
  });
  await expectTitle(page, 'Import finished');
  await tapControl(page, 'Open Project');
}

async function openObject(page, label) {
  await tapControl(page, 'Search');
  await typeInto(page, 'Search this project', label);
  await tapControl(page, new RegExp(label));
  await expect(getElement(page, label)).toBeInViewport();
}

test('a BPMN file is imported, changed, opened in bpmn-js and moved to a second install', async ({
  page,
  browser,
}) => {
  await startJob(page);
  await importProject(page, SOURCE_PATH);
  await openObject(page, ORIGINAL_LABEL);
  await tapControl(page, 'Rename');
  await typeInto(page, 'Label', `${CHANGED_LABEL}\n${ADDED_LABEL}`);
  await tapControl(page, 'Export');
  const bpmnPath = await downloadExport(page, 'Whole project', 'BPMN 2.0');
  const projectPath = await downloadExport(page, 'Laneway file');

  const xml = readFileSync(bpmnPath, 'utf8');
  expect(xml).toContain(`name="${CHANGED_LABEL}"`);
  expect(xml).toContain(`name="${ADDED_LABEL}"`);
  const viewerReport = execFileSync(
    process.execPath,
    ['scripts/checkBpmnViewer.js', dirname(bpmnPath)],
    { encoding: 'utf8' },
  );
  expect(viewerReport).toContain('1 files, 0 problems');

  const secondPage = await browser.newPage();
  await loadApp(secondPage);
  await importProject(secondPage, projectPath);
  await openObject(secondPage, ADDED_LABEL);
  await tapControl(secondPage, 'Export');
  const secondPath = await downloadExport(
    secondPage,
    'Whole project',
    'BPMN 2.0',
  );
  await secondPage.close();
  expect(removeGeneratedIds(readFileSync(secondPath, 'utf8'))).toBe(
    removeGeneratedIds(xml),
  );
  await reportTapCount(page);
});
