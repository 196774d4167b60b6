import { screen } from '@testing-library/react-native';
import {
  listChildren,
  listEdges,
  listObjects,
} from '../../../src/diagram/model/queries';
import { createStepChain, createTestBundle } from '../../helpers/bundles';
import { tapElement } from '../../helpers/canvas';
import { openInspector } from '../../helpers/inspector';
import { pressControl, typeText } from '../../helpers/renderApp';

const CHAIN = createStepChain(['Inspect', 'Repair', 'Ship']);
const LANE_DIAGRAM = {
  objects: [
    ...['Desk', 'Workshop'].map(id => ({
      id,
      objectType: 'flowLane',
      label: id,
    })),
    ...CHAIN.objects.map(object => ({ ...object, parentId: 'Desk' })),
  ],
  edges: CHAIN.edges,
};
const CLASS_DIAGRAM = {
  type: 'umlClass',
  objects: ['Order', 'Line'].map(id => ({
    id,
    objectType: 'umlClass',
    label: id,
  })),
  edges: [
    {
      id: 'has',
      edgeType: 'association',
      sourceId: 'Order',
      targetId: 'Line',
      builtIn: { targetMultiplicity: '*' },
    },
  ],
};

let readElement;
let readModel;

async function inspectElement(diagram, elementId, attributeDefinitions) {
  const bundle = createTestBundle({
    diagrams: [diagram],
    attributeDefinitions,
  });
  ({ readElement, readModel } = await openInspector(bundle, elementId));
}

async function changeType(name) {
  await pressControl('Change type');
  await pressControl(name);
}

async function readConnections() {
  return listEdges(await readModel())
    .map(edge => `${edge.sourceId}>${edge.targetId}`)
    .sort();
}

describe('change type', () => {
  test('keeps typed input, and is an undo step of its own', async () => {
    await inspectElement(CHAIN, 'Repair');
    await typeText('Label', 'Repairable?');
    await changeType('Decision');
    await pressControl('Save');
    expect(await readElement()).toMatchObject({
      objectType: 'flowDecision',
      label: { en: 'Repairable?' },
    });

    await pressControl('Undo');
    expect(await readElement()).toMatchObject({
      objectType: 'flowDecision',
      label: { en: 'Repair' },
    });
  });

  test('validates the attributes of the new type', async () => {
    await inspectElement(CHAIN, 'Repair', [
      {
        objectType: 'flowStep',
        name: { en: 'Owner' },
        dataType: 'text',
        required: true,
      },
      {
        objectType: 'flowDecision',
        name: { en: 'Rule' },
        dataType: 'text',
        required: true,
      },
    ]);
    await changeType('Decision');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Rule is required');
  });

  test('restores input that only the previous type has when changed back', async () => {
    await inspectElement(CLASS_DIAGRAM, 'Line');
    await typeText('Attributes', '- quantity');
    await changeType('Interface');
    await changeType('Class');

    expect(screen.getByLabelText('Attributes')).toHaveDisplayValue(
      '- quantity',
    );
  });

  test('overrides an earlier choice of the same variant field', async () => {
    await inspectElement(
      {
        type: 'bpmnCollaboration',
        objects: [{ id: 'task', objectType: 'bpmnTask' }],
      },
      'task',
    );
    await pressControl(/^Task type/);
    await pressControl('User task');
    await changeType('Service task');
    await pressControl('Save');

    expect((await readElement()).builtIn).toEqual({ taskType: 'service' });
  });

  test('keeps the multiplicities of an edge', async () => {
    await inspectElement(CLASS_DIAGRAM, 'has');
    await changeType('Composition');

    expect(await readElement()).toMatchObject({
      edgeType: 'composition',
      builtIn: { targetMultiplicity: '*' },
    });
  });
});

describe('objects', () => {
  test('moves a step to another lane', async () => {
    await inspectElement(LANE_DIAGRAM, 'Repair');
    await pressControl('Move to…');
    await pressControl('Workshop');

    expect((await readElement()).parentId).toBe('Workshop');
  });

  test('offers no descendant as the parent of a tree node', async () => {
    const parentIds = {
      Root: null,
      Plan: 'Root',
      Budget: 'Plan',
      Team: 'Root',
    };
    const objects = Object.entries(parentIds).map(([id, parentId]) => ({
      id,
      parentId,
      label: id,
      objectType: 'mindNode',
    }));
    await inspectElement({ type: 'mindMap', objects }, 'Plan');
    await pressControl('Move to…');

    expect(
      Object.keys(parentIds).filter(name => screen.queryByLabelText(name)),
    ).toEqual(['Root', 'Team']);
  });

  test('reorders a lane', async () => {
    await inspectElement(LANE_DIAGRAM, 'Desk');
    await pressControl('Move later');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(listChildren(await readModel(), null).map(({ id }) => id)).toEqual([
      'Workshop',
      'Desk',
    ]);
  });

  test('removes a lane and keeps its steps', async () => {
    await inspectElement(LANE_DIAGRAM, 'Desk');
    await pressControl('Remove lane, keep its steps');

    expect(listObjects(await readModel()).map(({ id }) => id)).toEqual([
      'Workshop',
      'Inspect',
      'Repair',
      'Ship',
    ]);
  });

  test('duplicates an object with its typed input', async () => {
    await inspectElement(createStepChain(['Repair']), 'Repair');
    await typeText('Label', 'Mend');
    await pressControl('Duplicate');

    expect(listObjects(await readModel()).map(({ label }) => label.en)).toEqual(
      ['Mend', 'Mend'],
    );
  });

  test('moves a step after the tapped one, although a required attribute is empty', async () => {
    await inspectElement(CHAIN, 'Repair', [
      {
        objectType: 'flowStep',
        name: { en: 'Owner' },
        dataType: 'text',
        required: true,
      },
    ]);
    await pressControl('Move after…');
    await tapElement('Ship');

    expect(await readConnections()).toEqual(['Inspect>Ship', 'Ship>Repair']);
  });
});

describe('edges', () => {
  test('reverses an edge', async () => {
    await inspectElement(CHAIN, 'Repair>Ship');
    await pressControl('Reverse direction');

    expect(await readConnections()).toEqual(['Inspect>Repair', 'Ship>Repair']);
  });

  test('changes the source to the tapped object', async () => {
    await inspectElement(CHAIN, 'Repair>Ship');
    await pressControl('Change source…');
    await tapElement('Inspect');

    expect(await readConnections()).toEqual(['Inspect>Repair', 'Inspect>Ship']);
  });

  test('saves typed input before the new target is tapped', async () => {
    await inspectElement(CHAIN, 'Inspect>Repair');
    await typeText('Label', 'Intact');
    await pressControl('Change target…');
    await tapElement('Ship');

    expect(await readElement()).toMatchObject({
      targetId: 'Ship',
      label: { en: 'Intact' },
    });
  });

  test('says why an edge cannot be reversed', async () => {
    const objects = [
      { id: 'Inspect', objectType: 'flowStart' },
      ...CHAIN.objects.slice(1),
    ];
    await inspectElement({ ...CHAIN, objects }, 'Inspect>Repair');
    await pressControl('Reverse direction');

    expect(screen.getByRole('alert')).toHaveTextContent(/start/i);
    expect((await readElement()).sourceId).toBe('Inspect');
  });
});
