import { screen } from '@testing-library/react-native';
import { getTimestamp } from '../../src/diagram/model/entities';
import { createTestBundle } from '../helpers/bundles';
import { failWrites } from '../helpers/failWrites';
import { DISK_FULL_MESSAGE, doubleTapButton } from '../helpers/libraryControls';
import {
  openScreen,
  pressControl,
  renderApp,
  silenceNextWarning,
  typeText,
} from '../helpers/renderApp';
import { createSeed } from './storeTestKit';

let connection;
let database;

const openProjectScreen = name => openScreen(name, { projectId: 'project' });

beforeEach(async () => {
  const seed = createSeed();
  seed.bundles.push(
    createTestBundle({ id: 'other', name: 'Audit' }),
    createTestBundle({ id: 'old', name: 'Archive', deletedAt: getTimestamp() }),
  );
  ({ connection, database } = await renderApp(seed));
});

describe('a double tap', () => {
  test('on Copy adds one diagram', async () => {
    await openProjectScreen('Project');
    await pressControl('Actions for Details');

    await doubleTapButton('Copy');
    await screen.findByLabelText('Actions for Details (copy)');

    expect((await database.readBundle('project')).models).toHaveLength(3);
  });

  test('on a target project copies one diagram into it', async () => {
    await openProjectScreen('Project');
    await pressControl('Actions for Details');
    await pressControl(/^Copy to/);

    await doubleTapButton(/^Audit/);
    await screen.findByRole('button', { name: 'Open' });

    expect((await database.readBundle('other')).models).toHaveLength(1);
  });

  test('on Save adds one attribute', async () => {
    await openProjectScreen('Attributes');
    await pressControl(/^New attribute/i);
    await typeText('Name', 'Cost');

    await doubleTapButton('Save');

    expect(
      (await database.readBundle('project')).attributeDefinitions,
    ).toHaveLength(3);
  });

  test('on a language adds it once', async () => {
    await openProjectScreen('Languages');
    await pressControl('Add a language');
    await typeText('Find a language', 'polish');

    await doubleTapButton('Polski');

    expect((await database.readBundle('project')).project.languages).toEqual([
      'en',
      'de',
      'pl',
    ]);
  });
});

test.each([
  ['copying a project', 'Project', ['Copy']],
  ['copying a diagram', 'Project', ['Actions for Details', 'Copy']],
  [
    'deleting a diagram',
    'Project',
    ['Actions for Details', 'Delete', 'Delete'],
  ],
  ['restoring a project', 'RecentlyDeleted', [/^Archive/, 'Restore']],
  [
    'removing a language',
    'Languages',
    ['Actions for Deutsch', 'Remove', 'Remove'],
  ],
])('%s reports a full disk', async (title, screenName, controlNames) => {
  await openProjectScreen(screenName);
  failWrites(connection);
  silenceNextWarning();

  for (const controlName of controlNames) {
    await pressControl(controlName);
  }

  expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
});
