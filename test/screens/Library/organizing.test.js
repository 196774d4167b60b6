import { screen, within } from '@testing-library/react-native';
import { createFolder } from '../../../src/diagram/model/entities';
import { createTestBundle } from '../../helpers/bundles';
import { failWrites } from '../../helpers/failWrites';
import {
  chooseItemAction,
  DISK_FULL_MESSAGE,
  listItemNames,
} from '../../helpers/libraryControls';
import {
  findButton,
  findHeading,
  pressControl,
  queryButton,
  renderApp,
  silenceNextWarning,
  startApp,
  typeText,
} from '../../helpers/renderApp';

const TABLET_SIZE = { width: 834, height: 1194 };

// FlashList recycles its cells, so their order in the tree is that of the list only after mounting.
const listSortedNames = () => listItemNames().sort();

function renderLibrary(windowSize) {
  return renderApp({
    windowSize,
    folders: [
      createFolder({ id: 'clients', name: 'Clients' }),
      createFolder({ id: 'hospital', name: 'Hospital', parentId: 'clients' }),
      createFolder({ id: 'quality', name: 'Quality' }),
    ],
    bundles: [
      createTestBundle({
        id: 'audit',
        name: 'Audit',
        updatedAt: '2020-01-01T12:00:00.000Z',
      }),
      createTestBundle({
        languages: ['en', 'de'],
        updatedAt: '2020-03-04T12:00:00.000Z',
        diagrams: [{}],
      }),
      createTestBundle({
        id: 'ward',
        name: 'Station Süd',
        folderId: 'hospital',
        diagrams: [{ id: 'rounds' }],
      }),
    ],
  });
}

describe('browsing', () => {
  test('lists folders by name, then projects with the newest first', async () => {
    await renderLibrary();

    expect(listItemNames()).toEqual([
      'Clients',
      'Quality',
      'Order to cash',
      'Audit',
    ]);
  });

  test("shows a project's diagram count, modified date and languages", async () => {
    await renderLibrary();

    const card = within(await findButton('Order to cash'));

    expect(card.getByText('1 diagram · Mar 4, 2020')).toBeOnTheScreen();
    expect(card.getByText('DE')).toBeOnTheScreen();
  });

  test('counts the projects of subfolders', async () => {
    await renderLibrary();

    expect(await findButton('Clients')).toHaveTextContent(/1 project/);
  });

  test('expands a folder in place', async () => {
    await renderLibrary();

    await pressControl('Subfolders of Clients');

    expect(await findButton('Hospital')).toBeOnTheScreen();
  });

  test('shows only the content of the open folder', async () => {
    await renderLibrary();

    await pressControl('Clients');
    await pressControl('Hospital');

    expect(listItemNames()).toEqual(['Station Süd']);
  });

  test('Back leaves a folder for its parent', async () => {
    await renderLibrary();
    await pressControl('Clients');
    await pressControl('Hospital');

    await pressControl('Back');

    expect(await findHeading('Clients')).toBeOnTheScreen();
  });

  test('keeps the tree beside the open folder on a wide window', async () => {
    await renderLibrary(TABLET_SIZE);

    await pressControl('Clients');
    await pressControl('Hospital');

    expect(await findButton('Hospital')).toBeSelected();
    expect(listSortedNames()).toEqual([
      'Clients',
      'Hospital',
      'Quality',
      'Station Süd',
    ]);
  });

  test('finds a project in any folder, ignoring case, accents and word order', async () => {
    await renderLibrary();

    await typeText('Find a project', ' SUD station');

    expect(listItemNames()).toEqual(['Station Süd']);
    expect(screen.getByText('Clients › Hospital')).toBeOnTheScreen();
  });

  test('offers to clear a filter that matches nothing', async () => {
    await renderLibrary();
    await typeText('Find a project', 'payroll');

    await pressControl('Clear search');

    expect(listItemNames()).toHaveLength(4);
  });

  test('keeps the sort order after a restart', async () => {
    const { services } = await renderLibrary();
    await pressControl('Sort projects');
    await pressControl('Name');

    screen.unmount();
    await startApp(services);

    expect(listItemNames().slice(2)).toEqual(['Audit', 'Order to cash']);
  });
});

describe('changing', () => {
  test.each(['Quality', 'Audit'])('renames %s', async name => {
    await renderLibrary();

    await chooseItemAction(name, 'Rename');
    await typeText('Name', "ISO 9001'; --");
    await pressControl('Save');

    expect(await findButton("ISO 9001'; --")).toBeOnTheScreen();
    expect(queryButton(name)).not.toBeOnTheScreen();
  });

  test.each(['Audit', 'Clients'])('moves %s into a folder', async name => {
    await renderLibrary();
    await chooseItemAction(name, 'Move');
    await pressControl('Quality');

    await pressControl('Quality');

    expect(listItemNames()).toEqual([name]);
  });

  test('offers neither a folder nor its descendants as its destination', async () => {
    await renderLibrary();

    await chooseItemAction('Clients', 'Move');

    expect(await findButton('Quality')).toBeEnabled();
    expect(queryButton(/^(Clients|Hospital)$/)).not.toBeOnTheScreen();
  });

  test('lists the copy of a project', async () => {
    await renderLibrary();

    await chooseItemAction('Audit', 'Copy');

    expect(await findButton('Audit (copy)')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('names a folder and counts its contents', async () => {
    await renderLibrary();

    await chooseItemAction('Clients', 'Delete');

    expect(await findHeading('Delete “Clients”?')).toBeOnTheScreen();
    expect(
      screen.getByText(/includes 1 folder, 1 project, 1 diagram\./),
    ).toBeOnTheScreen();
    expect(await findButton('Delete contents')).toBeOnTheScreen();
  });

  test('Cancel keeps the project', async () => {
    await renderLibrary();
    await chooseItemAction('Audit', 'Delete');

    await pressControl('Cancel');

    expect(await findButton('Audit')).toBeOnTheScreen();
  });

  test('Undo brings a deleted project back', async () => {
    await renderLibrary();
    await chooseItemAction('Audit', 'Delete');
    await pressControl('Delete');
    expect(queryButton('Audit')).not.toBeOnTheScreen();

    await pressControl('Undo');

    expect(await findButton('Audit')).toBeOnTheScreen();
  });

  test('leaves the open folder when it is deleted', async () => {
    await renderLibrary(TABLET_SIZE);
    await pressControl('Clients');

    await chooseItemAction('Clients', 'Delete');
    await pressControl('Delete contents');

    expect(listSortedNames()).toEqual(['Audit', 'Order to cash', 'Quality']);
  });

  test('keeps the project when the write fails', async () => {
    const { connection } = await renderLibrary();
    failWrites(connection);
    silenceNextWarning();

    await chooseItemAction('Audit', 'Delete');
    await pressControl('Delete');

    expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
    expect(await findButton('Audit')).toBeOnTheScreen();
  });
});
