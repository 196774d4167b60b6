import { createEdgeChain } from '../../src/diagram/examples/createEdgeChain';
import { getControl, tapControl } from '../helpers/app';
import { tapElement } from '../helpers/canvas';
import { captureScreen } from '../helpers/captureScreen';
import { findExample, openDiagram } from '../helpers/editor';
import { test } from '../helpers/fixtures';

const RETURNS = {
  objects: [
    { id: 'start', objectType: 'flowStart', label: 'Parcel arrives' },
    {
      id: 'inspect',
      objectType: 'flowStep',
      label: 'Inspect the returned item',
    },
    { id: 'unused', objectType: 'flowDecision', label: 'Unused?' },
    { id: 'restock', objectType: 'flowStep', label: 'Put back in stock' },
    { id: 'repair', objectType: 'flowStep', label: 'Offer a repair' },
    { id: 'end', objectType: 'flowEnd', label: 'Done' },
  ],
  edges: [
    ...createEdgeChain('flow', ['start', 'inspect', 'unused']),
    ...createEdgeChain('flow', ['unused', 'restock', 'end'], 'Yes'),
    ...createEdgeChain('flow', ['unused', 'repair'], 'No'),
  ],
};

async function openEditor(page, diagram, selectedLabel) {
  await openDiagram(page, diagram);
  if (selectedLabel) {
    await tapElement(page, selectedLabel);
  }
}

test('empty diagram', async ({ page }) => {
  await openEditor(page, { type: 'bpmnCollaboration' });
  await captureScreen(page, 'editor-empty');
});

test('selection, connecting and deleting', async ({ page, t }) => {
  await openEditor(page, RETURNS, 'Put back in stock');
  await captureScreen(page, 'editor-selected');
  await tapControl(page, t('editor.actions.connect'));
  await captureScreen(page, 'editor-connect');
  await tapControl(page, t('common.cancel'));
  await tapControl(page, t('common.delete'));
  await captureScreen(page, 'editor-deleted');
});

test('label bar', async ({ page, t }) => {
  await openEditor(page, RETURNS, 'Offer a repair');
  await tapControl(page, t('editor.actions.addNext'));
  await page.keyboard.type('Send a quote');
  await captureScreen(page, 'editor-typing');
  await page.keyboard.type('\nAccepted?\n');
  await captureScreen(page, 'editor-branch');
});

test('label bar in a tree', async ({ page, t }) => {
  const objects = [{ id: 'root', objectType: 'mindNode', label: 'Launch' }];
  await openEditor(page, { type: 'mindMap', objects });
  await tapControl(page, t('editor.actions.addNext'));
  await page.keyboard.type('Budget\nTeam');
  await captureScreen(page, 'editor-tree');
});

test('lane choice', async ({ page, t }) => {
  await openEditor(page, findExample('flowChart'));
  await tapControl(
    page,
    t('editor.palette.add', { name: t('flows.flowChart.step') }),
  );
  await page.getByRole('button', { name: t('editor.labelBar.who') }).tap();
  await captureScreen(page, 'editor-who');
});

test('menu, languages and check list', async ({ page, t }) => {
  await openEditor(page, RETURNS);
  for (const [controlName, screenName] of [
    [t('common.more'), 'editor-menu'],
    [t('editor.language.switch', { language: 'English' }), 'editor-languages'],
    [t('editor.check.title', { count: 1 }), 'editor-check'],
  ]) {
    await tapControl(page, controlName);
    await captureScreen(page, screenName);
    await tapControl(page, t('common.close'));
  }
});

test('all elements', async ({ page, t }) => {
  await openEditor(page, findExample('bpmnCollaboration'));
  await tapControl(page, t('editor.palette.allElements'));
  await captureScreen(page, 'editor-palette');
  await getControl(page, t('editor.palette.search'), 'textbox').fill('xyz');
  await captureScreen(page, 'editor-palette-no-result');
});

test('linked subprocess', async ({ page }) => {
  const objects = [
    {
      id: 'claim',
      objectType: 'bpmnSubprocess',
      label: 'Settle the claim',
      linkedDiagramId: 'other',
    },
    { id: 'pay', objectType: 'bpmnTask', label: 'Pay out', parentId: 'claim' },
  ];
  await openEditor(
    page,
    {
      type: 'bpmnCollaboration',
      name: 'Complaints from business customers outside the EU',
      objects,
    },
    'Settle the claim',
  );
  await captureScreen(page, 'editor-subprocess');
});

test('edge type choice', async ({ page, t }) => {
  const objects = ['Card', 'Payment'].map(label => ({
    id: label,
    objectType: 'umlClass',
    label,
  }));
  await openEditor(page, { type: 'umlClass', objects }, 'Card');
  await tapControl(page, t('editor.actions.connect'));
  await tapElement(page, 'Payment');
  await getControl(page, t('editor.target.edgeTypeTitle'), 'heading').waitFor();
  await captureScreen(page, 'editor-edge-types');
});

test('failed save', async ({ page, t }) => {
  await openEditor(page, RETURNS, 'Offer a repair');
  await page.evaluate(async () => {
    const connection = await window.preview.getConnection();
    connection.setStatementListener(() => {
      throw new Error('database or disk is full');
    });
  });
  await tapControl(page, t('editor.actions.addNext'));
  await tapControl(page, t('common.done'));
  await captureScreen(page, 'editor-not-saved');
});
