import { screen } from '@testing-library/react-native';
import { createTestBundle } from '../../helpers/bundles';
import {
  focusInput,
  openInspector,
  queryControl,
} from '../../helpers/inspector';
import { pressControl, typeText } from '../../helpers/renderApp';

const BPMN_DIAGRAM = {
  type: 'bpmnCollaboration',
  objects: [
    { id: 'check', objectType: 'bpmnTask', label: 'Check' },
    { id: 'pack', objectType: 'bpmnTask', label: 'Pack' },
    {
      id: 'timer',
      objectType: 'bpmnBoundaryEvent',
      builtIn: { hostId: 'check', eventDefinition: 'timer' },
    },
  ],
  edges: [
    { id: 'flow', edgeType: 'sequence', sourceId: 'check', targetId: 'pack' },
  ],
};
const NETWORK_DIAGRAM = {
  type: 'nodesEdges',
  objects: [
    { id: 'router', objectType: 'node', iconId: 'earth' },
    { id: 'server', objectType: 'node' },
  ],
  edges: [
    { id: 'cable', edgeType: 'edge', sourceId: 'router', targetId: 'server' },
  ],
};

let context;

async function inspectElement(diagram, elementId, seed) {
  context = await openInspector(
    createTestBundle({ diagrams: [diagram] }),
    elementId,
    seed,
  );
}

async function saveElement() {
  await pressControl('Save');
  return context.readElement();
}

describe('built-in fields', () => {
  test('saves a choice and a switch', async () => {
    await inspectElement({ ...BPMN_DIAGRAM, edges: [] }, 'pack');
    await pressControl(/^Task type/);
    await pressControl('User task');
    await pressControl('Compensates another activity', 'switch');

    expect((await saveElement()).builtIn).toEqual({
      taskType: 'user',
      isForCompensation: true,
    });
  });

  test('shows a field as soon as the input makes it apply', async () => {
    await inspectElement(BPMN_DIAGRAM, 'flow');
    expect(screen.queryByLabelText('Condition')).toBeNull();

    await pressControl(/^Flow type/);
    await pressControl(/^Conditional/);
    await typeText('Condition', 'total > 100');

    expect((await saveElement()).builtIn).toEqual({
      flowType: 'conditional',
      condition: 'total > 100',
    });
  });

  test('moves a boundary event to another host, and offers no way to have none', async () => {
    await inspectElement(BPMN_DIAGRAM, 'timer');
    await pressControl(/: Check$/);
    await pressControl('Pack');

    expect(queryControl(/^Clear/)).toBeNull();
    expect((await saveElement()).builtIn.hostId).toBe('pack');
  });

  test('refuses an event type that its message flow forbids, and keeps the input', async () => {
    const objects = [
      { id: 'buyer', objectType: 'bpmnPool' },
      { id: 'shop', objectType: 'bpmnPool' },
      {
        id: 'start',
        objectType: 'bpmnStartEvent',
        parentId: 'shop',
        builtIn: { eventDefinition: 'message' },
      },
    ];
    const edges = [
      {
        id: 'order',
        edgeType: 'message',
        sourceId: 'buyer',
        targetId: 'start',
      },
    ];
    await inspectElement({ ...BPMN_DIAGRAM, objects, edges }, 'start');
    await pressControl(/^Event type/);
    await pressControl('Timer');

    expect((await saveElement()).builtIn.eventDefinition).toBe('message');
    expect(screen.getByRole('alert')).toHaveTextContent(/message/i);
    expect(queryControl('Event type: Timer')).toBeOnTheScreen();
  });

  test('stores pasted lines without blank ones', async () => {
    await inspectElement(
      { type: 'umlClass', objects: [{ id: 'order', objectType: 'umlClass' }] },
      'order',
    );
    await typeText('Operations', '+ cancel()\r\n\r\n  + ship()\n');

    expect((await saveElement()).builtIn).toEqual({
      operations: ['+ cancel()', '+ ship()'],
    });
  });

  test('suggests the participants that a choreography already has', async () => {
    const objects = [
      {
        id: 'order',
        objectType: 'choreographyTask',
        builtIn: { initiator: 'Buyer' },
      },
      { id: 'pay', objectType: 'choreographyTask' },
    ];
    await inspectElement({ type: 'bpmnChoreography', objects }, 'pay');
    await focusInput('Initiator');
    await pressControl('Use “Buyer”');

    expect((await saveElement()).builtIn).toEqual({ initiator: 'Buyer' });
  });
});

describe('style', () => {
  test('saves the shape of a node', async () => {
    await inspectElement(NETWORK_DIAGRAM, 'server');
    await pressControl('Hexagon', 'radio');

    expect((await saveElement()).shape).toBe('hexagon');
  });

  test('saves the arrow head and color of an edge', async () => {
    await inspectElement(NETWORK_DIAGRAM, 'cable');
    await pressControl('Diamond', 'radio');
    await pressControl('Red', 'radio');

    expect(await saveElement()).toMatchObject({
      arrowHead: 'diamond',
      color: '#FDE8E8',
    });
  });

  test('offers no arrow head where the notation prescribes it', async () => {
    await inspectElement(BPMN_DIAGRAM, 'flow');

    expect(screen.queryByText('Arrow head')).toBeNull();
  });

  test('removes an icon', async () => {
    await inspectElement(NETWORK_DIAGRAM, 'router');
    await pressControl('Clear Icon');

    expect((await saveElement()).iconId).toBeNull();
  });
});

describe('icon picker', () => {
  const listIconNames = () =>
    screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

  beforeEach(async () => {
    await inspectElement(NETWORK_DIAGRAM, 'server', {
      settings: { recentIconIds: ['accountGroup'] },
    });
    await pressControl('Icon');
  });

  test('finds an icon by a synonym, ignoring case and accents', async () => {
    await typeText('Search icons', 'BÓSS');
    await pressControl('Manager', 'radio');

    expect((await saveElement()).iconId).toBe('accountTie');
  });

  test('lists the icon used last first', async () => {
    await pressControl('Manager', 'radio');
    await pressControl('Icon: Manager');

    expect(listIconNames().slice(0, 3)).toEqual(['Manager', 'Team', 'Person']);
  });

  test('narrows the list to a category', async () => {
    await pressControl('Health');

    expect(
      screen.getAllByRole('heading').map(({ props }) => props.children),
    ).toEqual(['Icon', 'Health']);
  });

  test('says when nothing matches', async () => {
    await typeText('Search icons', 'zeppelin');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });
});
