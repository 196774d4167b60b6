import { tapControl } from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import {
  chooseFromMenu,
  findExample,
  getOutlineRow,
  openDiagram,
} from '../helpers/editor';
import { test } from '../helpers/fixtures';

test('outline of a process', async ({ page, t }) => {
  await openDiagram(page, findExample('bpmnCollaboration'));
  await chooseFromMenu(page, t, 'outline.title');
  await captureScreen(page, 'outline');
  await getOutlineRow(page, 'Reserve items').tap();
  await captureScreen(page, 'outline-selected');
  await tapControl(page, t('editor.actions.connect'));
  await captureScreen(page, 'outline-connect');
  await tapControl(page, t('common.cancel'));
  await tapControl(page, t('editor.actions.addNext'));
  await page.keyboard.type('Confirm the date');
  await captureScreen(page, 'outline-typing');
});

for (const diagramType of ['orgChart', 'umlClass']) {
  test(`outline of ${diagramType}`, async ({ page, t }) => {
    await openDiagram(page, findExample(diagramType));
    await chooseFromMenu(page, t, 'outline.title');
    await captureScreen(page, `outline-${diagramType}`);
  });
}
