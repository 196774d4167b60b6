import { screen } from '@testing-library/react-native';
import { createTestBundle } from '../helpers/bundles';
import { longPressElement } from '../helpers/canvas';
import {
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../helpers/renderApp';

const DIAGRAM = {
  type: 'bpmnCollaboration',
  objects: [{ id: 'task', objectType: 'bpmnTask', label: 'Check order' }],
};

describe('acceptance check 5: a required attribute "Owner" on tasks', () => {
  let database;

  const readTask = async () =>
    (await database.readModel('diagram')).objects.task;

  beforeEach(async () => {
    ({ database } = await renderApp({
      bundles: [createTestBundle({ diagrams: [DIAGRAM] })],
    }));
    await openScreen('Attributes', { projectId: 'project' });
    await pressControl('New Attribute');
    await typeText('Name', 'Owner');
    await pressControl('Required', 'switch');
    await pressControl('Save');

    await openScreen('Editor', { diagramId: 'diagram' });
    await longPressElement('Check order');
    await typeText('Label', 'Approve order');
    await pressControl('Save');
  });

  test('shows an inline error and saves nothing while Owner is empty', async () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Owner is required');
    expect((await readTask()).label).toEqual({ en: 'Check order' });
  });

  test('saves once Owner is filled', async () => {
    await typeText('Owner', 'Anna');
    await pressControl('Save');

    const { label, attributes } = await readTask();
    expect([label.en, ...Object.values(attributes)]).toEqual([
      'Approve order',
      'Anna',
    ]);
    expect(screen.queryByLabelText('Owner')).toBeNull();
  });
});
