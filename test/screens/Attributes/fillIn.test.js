import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createAttributeBundle } from '../../helpers/attributeBundle';
import { createTestBundle } from '../../helpers/bundles';
import { failWrites } from '../../helpers/failWrites';
import { focusInput, pickDate } from '../../helpers/inspector';
import {
  flushPromises,
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../../helpers/renderApp';

const BUNDLE = createAttributeBundle({
  values: { Inspect: { owner: 'Anna', duration: 5 } },
});

let context;

async function openFillIn(definitionName, bundle = BUNDLE) {
  context = await renderApp({ bundles: [bundle] });
  await openScreen('Attributes', { projectId: 'project' });
  await pressControl(definitionName);
  await pressControl('Fill in');
}

const readAttributes = async objectId =>
  (await context.database.readModel('diagram')).objects[objectId].attributes;

test('saves each value as it is typed, and counts it', async () => {
  await openFillIn(/^Owner/);
  await typeText('Owner of Repair', 'Tom ');

  expect(await readAttributes('Repair')).toEqual({ owner: 'Tom' });
  expect(screen.getByText('2 of 3 filled in')).toBeOnTheScreen();
});

test('keeps the other attributes of an object when a value is cleared', async () => {
  await openFillIn(/^Owner/);
  await typeText('Owner of Inspect', '');

  expect(await readAttributes('Inspect')).toEqual({ duration: 5 });
});

test('Return moves to the next object', async () => {
  await openFillIn(/^Owner/);
  fireEvent(await screen.findByLabelText('Owner of Repair'), 'submitEditing');
  await flushPromises();

  expect(
    TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'],
  ).toBe('Owner of Ship');
});

test('suggests a value that was just typed in another row', async () => {
  await openFillIn(/^Owner/);
  await typeText('Owner of Repair', 'Tom');
  await focusInput('Owner of Ship');
  await pressControl('Use “Tom”');

  expect(await readAttributes('Ship')).toEqual({ owner: 'Tom' });
});

test('Missing hides filled rows, and keeps a row while it is typed in', async () => {
  await openFillIn(/^Owner/);
  await pressControl('Missing');
  await typeText('Owner of Repair', 'T');

  expect(
    screen
      .getAllByLabelText(/^Owner of/)
      .map(({ props }) => props['aria-label'])
      .sort(),
  ).toEqual(['Owner of Repair', 'Owner of Ship']);
});

test('stores no prefix of an ambiguous number', async () => {
  await openFillIn(/^Duration/);
  await typeText('Duration (min) of Inspect', '1,50');
  await typeText('Duration (min) of Inspect', '1,500');

  expect(screen.getByRole('alert')).toHaveTextContent(/Thousands or decimals/);
  expect((await readAttributes('Inspect')).duration).toBe(5);
});

test('asks before leaving with an invalid number', async () => {
  await openFillIn(/^Duration/);
  await typeText('Duration (min) of Ship', '20 min');
  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('stores No as false', async () => {
  await openFillIn(/^Audit/);
  await pressControl('Audit relevant of Ship: No');

  expect(await readAttributes('Ship')).toEqual({ audit: false });
});

test('stores a picked date', async () => {
  await openFillIn(/^Next review/);
  await pressControl('Next review of Ship');
  await pickDate('2027-03-01');

  expect(await readAttributes('Ship')).toEqual({ review: '2027-03-01' });
});

test('saves a value on Retry after a failed write', async () => {
  await openFillIn(/^Owner/);
  const restoreWrites = failWrites(context.connection);
  await typeText('Owner of Ship', 'Tom');
  restoreWrites();
  await pressControl('Retry');

  expect(await readAttributes('Ship')).toEqual({ owner: 'Tom' });
});

test('names the lane of each object', async () => {
  const objects = [
    { id: 'lane', objectType: 'bpmnLane', label: 'Finance' },
    { id: 'pay', objectType: 'bpmnTask', label: 'Pay', parentId: 'lane' },
  ];
  await openFillIn(
    /^Owner/,
    createTestBundle({
      diagrams: [{ type: 'bpmnCollaboration', objects }],
      attributeDefinitions: [
        { objectType: 'bpmnTask', name: { en: 'Owner' }, dataType: 'text' },
      ],
    }),
  );

  expect(screen.getByText('Finance')).toBeOnTheScreen();
});
