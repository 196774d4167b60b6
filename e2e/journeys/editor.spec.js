import { createTestBundle } from '../../test/helpers/bundles';
import {
  getControl,
  loadApp,
  openApp,
  openScreen,
  tapControl,
} from '../helpers/app';
import { getCanvas, getElement, tapElement } from '../helpers/canvas';
import { expect, test } from '../helpers/fixtures';

async function startDiagram(page, type) {
  await openApp(page, {
    bundles: [createTestBundle({ diagrams: [{ type }] })],
  });
  await openScreen(page, 'Editor', { diagramId: 'diagram' });
  await tapControl(page, 'Begin with “Start”');
  await expect(getControl(page, 'Label', 'textbox')).toBeFocused();
}

async function expectLabels(page, labels) {
  await tapControl(page, 'Fit to screen');
  for (const label of labels) {
    await expect(getElement(page, label)).toHaveCount(1);
  }
}

test('types a flow with a decision and lanes, and finds it after a restart', async ({
  page,
}) => {
  await startDiagram(page, 'flowChart');
  // Keys go to whichever element has the focus, so a lost focus loses text.
  await tapControl(page, 'Who');
  await page.keyboard.type(
    'Warehouse\nParcel arrives\nInspect\nUnused?\n\nRestock\n',
  );
  await tapControl(page, 'End');
  await page.keyboard.type('Closed\n\nRepair');
  await tapControl(page, 'Who: Warehouse');
  await page.keyboard.type('Workshop\n');
  await tapControl(page, 'Done');
  await tapControl(page, 'Connect');
  await tapControl(page, 'Fit to screen');
  await tapElement(page, 'Inspect');
  await expect(getControl(page, 'Details')).toBeVisible();

  await loadApp(page);
  await openScreen(page, 'Editor', { diagramId: 'diagram' });
  await expectLabels(page, [
    'Warehouse',
    'Workshop',
    'Parcel arrives',
    'Inspect',
    'Unused?',
    'Yes',
    'Restock',
    'Closed',
    'No',
    'Repair',
  ]);
  // Two lanes, six objects and six edges.
  await expect(getCanvas(page).getByTestId(/^canvas-item-/)).toHaveCount(14);
  await tapControl(page, 'More');
  await tapControl(page, 'Check diagram');
  await expect(getControl(page, 'All in order', 'heading')).toBeVisible();
});

test('corrects a flow by renaming, deleting and reconnecting', async ({
  page,
}) => {
  await startDiagram(page, 'flowChart');
  await page.keyboard.type('Order\nChekc\nWait\nShip\n\n');
  await tapControl(page, 'Fit to screen');
  await tapElement(page, 'Wait');
  await tapControl(page, 'Delete');
  await tapControl(page, 'Reconnect');
  await tapElement(page, 'Chekc');
  await tapElement(page, 'Chekc');
  await expect(getControl(page, 'Label', 'textbox')).toBeFocused();
  await page.keyboard.type('Check');
  await tapControl(page, 'Done');
  await expectLabels(page, ['Order', 'Check', 'Ship']);
  await expect(getCanvas(page).getByTestId(/^canvas-item-/)).toHaveCount(5);
});

test('adds a timeout and a customer pool to a BPMN process', async ({
  page,
}) => {
  await startDiagram(page, 'bpmnCollaboration');
  await tapControl(page, 'Who');
  await page.keyboard.type('Service\nComplaint\nAsk back');
  await tapControl(page, 'Done');
  await tapControl(page, 'All elements');
  await getControl(page, 'Search elements', 'textbox').fill('boundary timer');
  await page.getByRole('button', { name: /timer/i }).tap();
  await expect(getControl(page, 'Label', 'textbox')).toBeFocused();
  await page.keyboard.type('5 days\nRemind');
  await tapControl(page, 'Done');
  await tapControl(page, 'Add Pool');
  await page.keyboard.type('Customer');
  await tapControl(page, 'Done');
  await tapControl(page, 'Connect');
  await tapControl(page, 'Fit to screen');
  await tapElement(page, 'Ask back');

  await expect(
    getControl(page, 'Actions for Message flow', 'toolbar'),
  ).toBeVisible();
  await expectLabels(page, ['Service', 'Customer', '5 days', 'Remind']);
});
