import { screen } from '@testing-library/react-native';
import { listObjects } from '../../../src/diagram/model/queries';
import { createTestBundle } from '../../helpers/bundles';
import { failWrites } from '../../helpers/failWrites';
import {
  DISK_FULL_MESSAGE,
  doubleTapButton,
  listItemNames,
} from '../../helpers/libraryControls';
import {
  findHeading,
  pressControl,
  renderApp,
  silenceNextWarning,
  typeText,
} from '../../helpers/renderApp';

const getNameField = () => screen.getByLabelText('Diagram name');

async function renderPicker() {
  const context = await renderApp({ bundles: [createTestBundle()] });
  await pressControl('Order to cash');
  await pressControl('New Diagram');
  return context;
}

test('offers 15 diagram types', async () => {
  await renderPicker();

  expect(screen.getAllByRole('radio')).toHaveLength(15);
});

test('the purpose and the suggested name follow the type', async () => {
  await renderPicker();

  await pressControl('Mind map', 'radio');

  expect(screen.getByText(/Ideas that branch out/)).toBeOnTheScreen();
  expect(getNameField()).toHaveDisplayValue('Mind map');
});

test('keeps a typed name when the type changes', async () => {
  await renderPicker();
  await typeText('Diagram name', 'Goals');

  await pressControl('Mind map', 'radio');

  expect(getNameField()).toHaveDisplayValue('Goals');
});

test('replaces itself with the editor, whose Back leads to the project', async () => {
  await renderPicker();
  await typeText('Diagram name', ' Goals ');
  await pressControl('Create');
  expect(await findHeading('Goals')).toBeOnTheScreen();

  await pressControl('Back');

  expect(listItemNames()).toEqual(['Goals']);
});

test('fills the diagram from the chosen template', async () => {
  const { database } = await renderPicker();

  await pressControl('Business map', 'radio');
  await pressControl('SWOT');
  await pressControl('Create');

  const { models } = await database.readBundle('project');
  expect(listObjects(models[0]).map(({ label }) => label.en)).toContain(
    'Strengths',
  );
});

test('refuses an empty name', async () => {
  const { database } = await renderPicker();

  await typeText('Diagram name', ' ');
  await pressControl('Create');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect((await database.readLibrary()).diagrams).toEqual([]);
});

test('a double tap on Create stores one diagram', async () => {
  const { database } = await renderPicker();

  await doubleTapButton('Create');

  expect((await database.readLibrary()).diagrams).toHaveLength(1);
});

test('keeps the typed name when the write fails', async () => {
  const { connection } = await renderPicker();
  failWrites(connection);
  silenceNextWarning();

  await typeText('Diagram name', 'Goals');
  await pressControl('Create');

  expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
  expect(getNameField()).toHaveDisplayValue('Goals');
});

test('asks before discarding a typed name', async () => {
  await renderPicker();
  await typeText('Diagram name', 'Goals');

  await pressControl('Close');

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});
