import { act, screen } from '@testing-library/react-native';
import { createFolder } from '../../../src/diagram/model/entities';
import { exportLaneway } from '../../../src/formats/laneway/exportLaneway';
import { MAX_FILE_BYTES } from '../../../src/formats/limits';
import { runInAsyncAct } from '../../helpers/actScope';
import { createTestBundle } from '../../helpers/bundles';
import { createTestServices } from '../../helpers/createTestServices';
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
  startApp,
} from '../../helpers/renderApp';
import { SAMPLE_IMPORT_FILE } from '../../helpers/sampleImportFile';

function pickFile({ documentPicker }, file, buttonName = 'Import') {
  documentPicker.setNextFile(file);
  return pressControl(buttonName);
}

function createLanewayFile({ folders = [], bundles }) {
  return { name: 'Work.laneway', content: exportLaneway({ folders, bundles }) };
}

async function readProjectNames(database) {
  return (await database.readLibrary()).projects.map(({ name }) => name);
}

describe('a picked BPMN file', () => {
  test('shows progress while it is read', async () => {
    const { services } = await renderApp();
    jest
      .spyOn(services.fileSystem, 'readFile')
      .mockReturnValue(new Promise(() => {}));

    await pickFile(services, SAMPLE_IMPORT_FILE);

    expect(
      await screen.findByRole('progressbar', { name: 'Importing…' }),
    ).toBeOnTheScreen();
  });

  test('gets a summary of what came in and what was skipped', async () => {
    const { services } = await renderApp();

    await pickFile(services, SAMPLE_IMPORT_FILE);

    expect(
      await screen.findByText('1 project, 1 diagram, 3 objects, 2 connections'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Escalate')).toBeOnTheScreen();
    expect(
      screen.getByText(/connects to something that is not in the file/),
    ).toBeOnTheScreen();
  });

  test('opens as a project named after it', async () => {
    const { services } = await renderApp();
    await pickFile(services, SAMPLE_IMPORT_FILE);

    await pressControl('Open Project');

    expect(await findHeading('Claims')).toBeOnTheScreen();
    expect(listItemNames()).toEqual(['Claim handling']);
  });

  test('is stored in the open folder', async () => {
    const { services, database } = await renderApp({
      folders: [createFolder({ id: 'clients', name: 'Clients' })],
    });
    await pressControl('Clients');

    await pickFile(services, SAMPLE_IMPORT_FILE, 'Import a file');
    await findHeading('Import finished');

    expect((await database.readLibrary()).projects).toMatchObject([
      { folderId: 'clients' },
    ]);
  });

  test('joins the open project', async () => {
    const { services, database } = await renderApp({
      bundles: [createTestBundle()],
    });
    await pressControl('Order to cash');

    await pickFile(services, SAMPLE_IMPORT_FILE);
    await pressControl('Open Project');

    expect(listItemNames()).toEqual(['Claim handling']);
    expect(await readProjectNames(database)).toEqual(['Order to cash']);
  });

  test('is asked for once after a double tap', async () => {
    const { services } = await renderApp();
    const pickSpy = jest
      .spyOn(services.documentPicker, 'pickFile')
      .mockReturnValue(new Promise(() => {}));

    await doubleTapButton('Import');

    expect(pickSpy).toHaveBeenCalledTimes(1);
  });
});

describe('a Laneway file', () => {
  test('creates a project even when another is open', async () => {
    const bundles = [createTestBundle()];
    const { services, database } = await renderApp({ bundles });
    await pressControl('Order to cash');

    await pickFile(services, createLanewayFile({ bundles }));
    await findHeading('Import finished');

    expect(await readProjectNames(database)).toEqual([
      'Order to cash',
      'Order to cash',
    ]);
  });

  test('restores a backup with its folders beside what exists', async () => {
    const { services } = await renderApp({ bundles: [createTestBundle()] });
    const backup = createLanewayFile({
      folders: [createFolder({ id: 'clients', name: 'Clients' })],
      bundles: [
        createTestBundle({ id: 'audit', name: 'Audit', folderId: 'clients' }),
        createTestBundle({ id: 'hiring', name: 'Hiring' }),
      ],
    });

    await pickFile(services, backup, 'Import a file');
    await pressControl('Open Library');

    expect(listItemNames().sort()).toEqual([
      'Clients',
      'Hiring',
      'Order to cash',
    ]);
    expect(screen.getByText('1 project')).toBeOnTheScreen();
  });
});

describe('a failed import', () => {
  test('names the cause for a malformed file, and stores nothing', async () => {
    const { services, database } = await renderApp();

    await pickFile(services, { name: 'Empty.bpmn', content: '' });

    expect(await findHeading('File could not be read')).toBeOnTheScreen();
    expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
    expect(await readProjectNames(database)).toEqual([]);
  });

  test('refuses an oversized file without reading it', async () => {
    const { services } = await renderApp();
    const readSpy = jest.spyOn(services.fileSystem, 'readFile');

    await pickFile(services, {
      name: 'Huge.bpmn',
      content: new Uint8Array(MAX_FILE_BYTES + 1),
    });

    expect(
      await screen.findByText('The file is larger than 25 MB.'),
    ).toBeOnTheScreen();
    expect(readSpy).not.toHaveBeenCalled();
  });

  test('reports a full disk', async () => {
    const { services, connection } = await renderApp();
    failWrites(connection);
    silenceNextWarning();

    await pickFile(services, SAMPLE_IMPORT_FILE);

    expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a file from another app', () => {
  test('is imported at a cold start', async () => {
    const { services } = await createTestServices();
    services.incomingFiles.emitFile(SAMPLE_IMPORT_FILE);

    await startApp(services);

    expect(await findHeading('Import finished')).toBeOnTheScreen();
  });

  test('is imported after one that is still in progress', async () => {
    const { services, database } = await renderApp();

    await runInAsyncAct(() => {
      services.incomingFiles.emitFile(SAMPLE_IMPORT_FILE);
      services.incomingFiles.emitFile({
        ...SAMPLE_IMPORT_FILE,
        name: 'Refunds.bpmn',
      });
    });
    await screen.findByText('Refunds.bpmn');

    expect(await readProjectNames(database)).toEqual(['Claims', 'Refunds']);
  });

  test('is reported when it cannot be received', async () => {
    const { services } = await renderApp();
    silenceNextWarning();

    act(() => services.incomingFiles.emitError(new Error('Access expired')));

    expect(await findHeading('File could not be imported')).toBeOnTheScreen();
  });
});
