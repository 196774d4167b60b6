import { bpmnCollaborationExample } from '../../src/diagram/examples/bpmnCollaboration';
import { businessMapExample } from '../../src/diagram/examples/businessMap';
import { nodesEdgesExample } from '../../src/diagram/examples/nodesEdges';
import { umlClassExample } from '../../src/diagram/examples/umlClass';
import { createAttributeBundle } from '../../test/helpers/attributeBundle';
import { createTestBundle } from '../../test/helpers/bundles';
import { getControl, openApp, openScreen, tapControl } from '../helpers/app';
import { captureScreen } from '../helpers/captureScreen';
import { expect, test } from '../helpers/fixtures';

const BPMN_DIAGRAM = {
  ...bpmnCollaborationExample,
  objects: [
    ...bpmnCollaborationExample.objects,
    {
      id: 'overdue',
      objectType: 'bpmnBoundaryEvent',
      label: 'After 2 days',
      parentId: 'sales',
      builtIn: { hostId: 'check', eventDefinition: 'timer' },
    },
  ],
};

async function openInspector(page, t, bundle, elementId) {
  await openApp(page, {
    bundles: [bundle],
    settings: { recentIconIds: ['truckFast', 'earth', 'store'] },
  });
  await openScreen(page, 'Editor', {
    diagramId: bundle.models[0].diagram.id,
    focusObjectId: elementId,
  });
  await tapControl(page, t('editor.actions.details'));
  await expect(getControl(page, t('common.save'))).toBeVisible();
}

function tapField(page, label) {
  return page.getByRole('button', { name: `${label}:` }).tap();
}

for (const [name, diagram, elementId] of [
  ['task', BPMN_DIAGRAM, 'check'],
  ['boundary-event', BPMN_DIAGRAM, 'overdue'],
  ['lane', BPMN_DIAGRAM, 'warehouse'],
  ['class', umlClassExample, 'order'],
  ['association', umlClassExample, 'customer-order'],
  ['tile', businessMapExample, 'truckFast'],
  ['node', nodesEdgesExample, 'firewall'],
  ['edge', nodesEdgesExample, 'router-scanners'],
]) {
  test(`inspector: ${name}`, async ({ page, t }) => {
    await openInspector(
      page,
      t,
      createTestBundle({ diagrams: [diagram, {}] }),
      elementId,
    );
    await captureScreen(page, `inspector-${name}`);
  });
}

test('inspector: choice of a type and of a built-in field', async ({
  page,
  t,
}) => {
  await openInspector(
    page,
    t,
    createTestBundle({ diagrams: [BPMN_DIAGRAM] }),
    'overdue',
  );
  await tapControl(page, t('inspector.changeType'));
  await captureScreen(page, 'inspector-change-type');
  await tapControl(page, t('common.close'));

  await tapField(page, t('bpmn.fields.eventDefinition'));
  await captureScreen(page, 'inspector-choice');
});

test('inspector: icon picker', async ({ page, t }) => {
  await openInspector(
    page,
    t,
    createTestBundle({ diagrams: [businessMapExample] }),
    'truckFast',
  );
  await tapField(page, t('inspector.icon.label'));
  await captureScreen(page, 'inspector-icons');

  await page.getByLabel(t('inspector.icon.search')).fill('zeppelin');
  await expect(
    page.getByText(t('inspector.fields.noMatchTitle')),
  ).toBeVisible();
  await captureScreen(page, 'inspector-icons-no-result');
});

test('inspector: attributes', async ({ page, t }) => {
  const bundle = createAttributeBundle({
    languages: ['en', 'de'],
    requiredIds: ['owner'],
    values: { Repair: { duration: 15, review: '2027-03-01', audit: true } },
    diagrams: [{ id: 'workshop', name: 'Repair workshop' }],
  });
  await openInspector(page, t, bundle, 'Repair');
  await captureScreen(page, 'inspector');

  await captureScreen(page, 'inspector-required', () =>
    tapControl(page, t('common.save')),
  );

  await tapControl(page, t('inspector.link.label'));
  await tapControl(page, 'Repair workshop');
  await captureScreen(page, 'inspector-structure', () =>
    page.getByText(t('inspector.structure.hint')).scrollIntoViewIfNeeded(),
  );

  await tapField(page, 'Next review');
  await captureScreen(page, 'inspector-date');
});
