import { screen } from '@testing-library/react-native';
import { createFolder } from '../../../src/diagram/model/entities';
import { createTestBundle } from '../../helpers/bundles';
import { failWrites } from '../../helpers/failWrites';
import {
  DISK_FULL_MESSAGE,
  doubleTapButton,
  listItemNames,
} from '../../helpers/libraryControls';
import {
  findButton,
  findHeading,
  pressControl,
  renderApp,
  silenceNextWarning,
  typeText,
} from '../../helpers/renderApp';

test('a new project leads to the Type Picker, and closing that to the project', async () => {
  await renderApp();
  await pressControl('New Project');
  await pressControl('Create');
  expect(await findHeading('New diagram')).toBeOnTheScreen();

  await pressControl('Close');

  expect(await findHeading('My project')).toBeOnTheScreen();
});

test('numbers a suggested name that is taken', async () => {
  await renderApp({ bundles: [createTestBundle({ name: 'My project' })] });

  await pressControl('New Project');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('My project 2');
});

test('stores a project in the open folder with a trimmed name and the default languages', async () => {
  const { database } = await renderApp({
    folders: [createFolder({ id: 'clients', name: 'Clients' })],
    settings: { modelLanguages: ['de', 'en'] },
  });
  await pressControl('Clients');

  await pressControl('New Project');
  await typeText('Name', '  Audit  ');
  await pressControl('Create');

  expect((await database.readLibrary()).projects).toMatchObject([
    {
      name: 'Audit',
      folderId: 'clients',
      languages: ['de', 'en'],
      defaultLanguage: 'de',
    },
  ]);
});

test.each([
  ['   ', 'Enter a name'],
  ['x'.repeat(101), 'Use at most 100 characters'],
])('refuses the invalid name %#', async (name, message) => {
  const { database } = await renderApp();
  await pressControl('New folder');

  await typeText('Name', name);
  await pressControl('Create');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect((await database.readLibrary()).folders).toEqual([]);
});

test('allows two folders of one name', async () => {
  await renderApp({ folders: [createFolder({ name: 'Clients' })] });

  await pressControl('New folder');
  await typeText('Name', 'Clients');
  await pressControl('Create');

  expect(listItemNames()).toEqual(['Clients', 'Clients']);
});

test.each([
  ['New Project', 'projects'],
  ['New folder', 'folders'],
])('double taps on %s and Create store one row', async (buttonName, table) => {
  const { database } = await renderApp();

  await doubleTapButton(buttonName);
  await doubleTapButton('Create');

  expect((await database.readLibrary())[table]).toHaveLength(1);
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});

test('a double tap on "Open an example" opens one project with 15 diagrams', async () => {
  const { database } = await renderApp();

  await doubleTapButton('Open an example');

  expect(await screen.findByText('15 diagrams')).toBeOnTheScreen();
  expect((await database.readLibrary()).projects).toHaveLength(1);
});

test('offers the example in the menu of a library that has projects', async () => {
  await renderApp({ bundles: [createTestBundle()] });

  await pressControl('More');

  expect(await findButton('Open an example')).toBeOnTheScreen();
});

test('reports a failed write and stays empty', async () => {
  const { connection } = await renderApp();
  failWrites(connection);
  silenceNextWarning();

  await pressControl('New Project');
  await pressControl('Create');

  expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
  expect(await findHeading('No projects yet')).toBeOnTheScreen();
});

test('offers the typed name again after a failed write', async () => {
  const { connection } = await renderApp();
  failWrites(connection);
  silenceNextWarning();
  await pressControl('New Project');
  await typeText('Name', 'Audit');
  await pressControl('Create');

  await pressControl('New Project');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Audit');
});
