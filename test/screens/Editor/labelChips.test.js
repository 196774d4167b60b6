import { screen, waitFor } from '@testing-library/react-native';
import { areConnected } from '../../helpers/canvas';
import { pressControl, queryButton } from '../../helpers/renderApp';
import { enterLines, enterText, openEditor } from './editorTestKit';

describe('the Who chip', () => {
  const diagram = {
    objects: [
      { id: 'sales', objectType: 'flowLane', label: 'Sales' },
      { id: 'finance', objectType: 'flowLane', label: 'Finance' },
      { id: 'pay', objectType: 'flowStep', label: 'Pay', parentId: 'sales' },
    ],
  };

  async function openWhoChoices() {
    const context = await openEditor(diagram, { focusObjectId: 'pay' });
    await pressControl('Rename');
    await pressControl('Who: Sales');
    return context;
  }

  test('moves the step to a chosen lane', async () => {
    const { readObject } = await openWhoChoices();
    await pressControl('Finance');
    expect((await readObject('Pay')).parentId).toBe('finance');
  });

  test('creates a lane for a new name', async () => {
    const { readObject } = await openWhoChoices();
    await enterLines('Legal');
    expect((await readObject('Pay')).parentId).toBe(
      (await readObject('Legal')).id,
    );
  });

  test('returns to the label afterwards', async () => {
    await openWhoChoices();
    await enterLines('Legal');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Pay');
  });
});

describe('in a tree', () => {
  beforeEach(async () => {
    await openEditor({
      type: 'mindMap',
      objects: [{ id: 'root', objectType: 'mindNode', label: 'Plan' }],
    });
    await pressControl('Add next');
    await enterLines('Budget');
    await pressControl('Indent');
    await enterLines('Travel');
  });

  test('Indent makes the node a child of its previous sibling', async () => {
    await waitFor(() => expect(areConnected('Budget', 'Travel')).toBe(true));
  });

  test('Outdent makes the node a sibling of its parent', async () => {
    await pressControl('Outdent');
    await enterText('Team');
    await waitFor(() => expect(areConnected('Plan', 'Team')).toBe(true));
  });

  test('Outdent is disabled where it would make a second root', async () => {
    await pressControl('Outdent');
    expect(queryButton('Outdent')).toBeDisabled();
  });
});

test('the Gateway chip makes a parallel gateway exclusive', async () => {
  const split = {
    id: 'split',
    objectType: 'bpmnGateway',
    label: 'Split',
    builtIn: { gatewayType: 'parallel' },
  };
  const { readObject } = await openEditor(
    { type: 'bpmnCollaboration', objects: [split] },
    { focusObjectId: 'split' },
  );
  await pressControl('Rename');

  await pressControl('Gateway');

  expect((await readObject('Split')).builtIn).toEqual({});
  expect(queryButton('Gateway')).toBeSelected();
});
