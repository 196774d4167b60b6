import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../dev/fakes/cloudFileService';
import {
  createFolder,
  getTimestamp,
} from '../../../src/diagram/model/entities';
import { importFile } from '../../../src/formats/importFile';
import { createTestBundle } from '../../helpers/bundles';
import { CLOUD_LINK, createExportBundle } from '../../helpers/exportScreen';
import { doubleTapButton } from '../../helpers/libraryControls';
import {
  findButton,
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../../helpers/renderApp';

async function openSettings(seed) {
  const context = await renderApp(seed);
  await openScreen('Settings');
  return context;
}

describe('cloud file service', () => {
  async function connectAccount() {
    await pressControl('Connect');
    await pressControl('Nextcloud', 'radio');
    await typeText('Account label', ' Work ');
    await pressControl('Connect');
  }

  test('shows the provider and account label once connected', async () => {
    await openSettings();

    await connectAccount();

    expect(await screen.findByText('Nextcloud · Work')).toBeOnTheScreen();
  });

  test('keeps the token in the keychain and out of the database', async () => {
    const { services, connection } = await openSettings();

    await connectAccount();

    expect(await services.keychain.getToken()).toBe(TEST_LOGIN.token);
    expect(
      Buffer.from(connection.exportBytes()).includes(TEST_LOGIN.token),
    ).toBe(false);
  });

  test('requires the name of another provider', async () => {
    await openSettings();
    await pressControl('Connect');
    await pressControl('Other', 'radio');

    await pressControl('Connect');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  test('deletes the token on Disconnect', async () => {
    const { services } = await openSettings({
      settings: { cloudLink: CLOUD_LINK },
    });
    await services.keychain.setToken(TEST_LOGIN.token);

    await pressControl('Disconnect');
    await pressControl('Disconnect');

    expect(await screen.findByText('Not connected')).toBeOnTheScreen();
    expect(await services.keychain.getToken()).toBeNull();
  });
});

describe('backup', () => {
  const seed = {
    folders: [createFolder({ id: 'folder', name: 'Clients' })],
    bundles: [
      createExportBundle({ folderId: 'folder' }),
      createTestBundle({ id: 'hiring', name: 'Hiring' }),
      createTestBundle({
        id: 'deleted',
        name: 'Deleted',
        deletedAt: getTimestamp(),
      }),
    ],
  };

  test('saves one file with the folders and the projects that are not deleted', async () => {
    const { fileSystem } = (await openSettings(seed)).services;

    await pressControl('Back up all projects');
    await screen.findByText('2 projects backed up to shared files');

    const [path] = fileSystem.listPaths('/shared');
    expect(
      importFile(await fileSystem.readFile(path), { language: 'en' }),
    ).toMatchObject({
      folders: [{ name: 'Clients' }],
      bundles: [
        { project: { name: 'Order to cash' } },
        { project: { name: 'Hiring' } },
      ],
    });
  });

  test('saves one file for a double tap', async () => {
    const { fileSystem } = (await openSettings(seed)).services;

    await doubleTapButton('Back up all projects');
    await screen.findByText('2 projects backed up to shared files');

    expect(fileSystem.listPaths('/shared')).toHaveLength(1);
  });

  test('finishes after the user leaves Settings', async () => {
    const { fileSystem } = (await openSettings(seed)).services;
    const backButton = await findButton('Back');

    fireEvent.press(await findButton('Back up all projects'));
    fireEvent.press(backButton);
    await screen.findByText('2 projects backed up to shared files');

    expect(fileSystem.listPaths('/shared')).toHaveLength(1);
  });

  test('shares the file from its toast', async () => {
    const { services } = await openSettings(seed);
    await pressControl('Back up all projects');

    await pressControl('Share');

    expect(services.share.sharedFiles[0].name).toMatch(
      /^Laneway backup \d{4}-\d\d-\d\d\.laneway$/,
    );
  });

  test('is disabled without projects', async () => {
    await openSettings();

    expect(
      await screen.findByRole('button', { name: 'Back up all projects' }),
    ).toBeDisabled();
  });
});
