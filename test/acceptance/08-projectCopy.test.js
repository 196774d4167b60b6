import { screen } from '@testing-library/react-native';
import { listObjects } from '../../src/diagram/model/queries';
import { createStepChain, createTestBundle } from '../helpers/bundles';
import { listItemNames } from '../helpers/libraryControls';
import {
  findHeading,
  pressControl,
  renderApp,
  typeText,
} from '../helpers/renderApp';

async function openProjectCopy() {
  const diagrams = [
    createStepChain(['Receive', 'Refund']),
    { id: 'billing', name: 'Billing' },
  ];
  const context = await renderApp({
    bundles: [createTestBundle({ diagrams })],
  });
  await pressControl('Order to cash');
  await pressControl('Copy project');
  await pressControl('Open');
  return context;
}

test('a copied project is named "(copy)" and has the same diagram count', async () => {
  await openProjectCopy();

  expect(await findHeading('Order to cash (copy)')).toBeOnTheScreen();
  expect(screen.getByText('2 diagrams')).toBeOnTheScreen();
  expect(listItemNames()).toEqual(['Returns', 'Billing']);
});

test('editing the copy leaves the original unchanged', async () => {
  const { database } = await openProjectCopy();
  const original = await database.readBundle('project');

  await pressControl('Returns');
  await pressControl('Add Step');
  await typeText('Label', 'Archive');
  await pressControl('Done');

  const { projects } = await database.readLibrary();
  const copy = await database.readBundle(projects[1].id);
  expect(listObjects(copy.models[0]).map(({ label }) => label.en)).toEqual([
    'Receive',
    'Refund',
    'Archive',
  ]);
  expect(await database.readBundle('project')).toEqual(original);
});
