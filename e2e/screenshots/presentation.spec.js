import { getControl, tapControl } from '../helpers/app';
import { tapElement } from '../helpers/canvas';
import { captureScreen } from '../helpers/captureScreen';
import { chooseFromMenu, findExample, openDiagram } from '../helpers/editor';
import { test } from '../helpers/fixtures';

test('offer, overview and live edit', async ({ page, t }) => {
  await openDiagram(page, findExample('bpmnCollaboration'), {
    query: '?display=external',
  });
  await captureScreen(page, 'presentation-offer');
  await tapControl(page, t('presentation.start'));
  await captureScreen(page, 'presentation');
  await tapElement(page, 'Reserve items');
  await getControl(page, t('editor.actions.addNext')).waitFor();
  await captureScreen(page, 'presentation-selected');
  await tapControl(page, t('editor.actions.addNext'));
  await page.keyboard.type('Confirm the date');
  await captureScreen(page, 'presentation-typing');
});

test('walk-through', async ({ page, t }) => {
  const tapNext = () => tapControl(page, t('presentation.walk.next'));
  await openDiagram(page, findExample('bpmnCollaboration'));
  await chooseFromMenu(page, t, 'presentation.start');
  await tapControl(page, t('presentation.walk.start'));
  await tapNext();
  await captureScreen(page, 'walk-step');
  await tapNext();
  await captureScreen(page, 'walk-decision');
  await tapControl(page, 'No');
  await tapNext();
  await tapNext();
  await captureScreen(page, 'walk-end');
});

test('choice of a start', async ({ page, t }) => {
  const startLabels = ['Letter arrives', 'Customer calls the service desk'];
  await openDiagram(page, {
    objects: [
      ...startLabels.map(id => ({ id, objectType: 'flowStart', label: id })),
      { id: 'record', objectType: 'flowStep', label: 'Record the complaint' },
    ],
    edges: startLabels.map(sourceId => ({
      edgeType: 'flow',
      sourceId,
      targetId: 'record',
    })),
  });
  await chooseFromMenu(page, t, 'presentation.start');
  await tapControl(page, t('presentation.walk.start'));
  await captureScreen(page, 'walk-starts');
});
