import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/AppNavigator';
import { createStepChain, createTestBundle } from '../../helpers/bundles';
import {
  chooseItemAction,
  doubleTapButton,
  listItemNames,
} from '../../helpers/libraryControls';
import {
  findButton,
  findHeading,
  pressControl,
  renderApp,
  typeText,
} from '../../helpers/renderApp';

async function renderProject() {
  const diagrams = [
    createStepChain(['Receive', 'Refund']),
    {
      id: 'overview',
      name: { de: 'Übersicht' },
      objects: [{ objectType: 'flowStep', linkedDiagramId: 'diagram' }],
    },
  ];
  const context = await renderApp({
    bundles: [
      createTestBundle({ languages: ['en', 'de'], diagrams }),
      createTestBundle({ id: 'audit', name: 'Audit' }),
    ],
  });
  await pressControl('Order to cash');
  return context;
}

test('shows the type of a diagram', async () => {
  await renderProject();

  expect(await findButton('Returns')).toHaveTextContent(/Flow chart/);
});

test('shows a name that lacks the active language in italics', async () => {
  await renderProject();

  expect(screen.getByText('Übersicht')).toHaveStyle({
    fontFamily: 'NunitoSans-SemiBoldItalic',
    fontStyle: 'italic',
  });
});

test.each([
  ['Languages: EN · DE', 'Languages'],
  ['Attributes', 'Attributes'],
  ['Search', 'Search'],
  ['Export project', 'Export'],
  ['New Diagram', 'DiagramTypePicker'],
])('"%s" opens the route %s', async (buttonName, name) => {
  await renderProject();

  await pressControl(buttonName);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name,
    params: { projectId: 'project' },
  });
});

test.each([
  ['Overview', { de: 'Übersicht', en: 'Overview' }],
  ['Übersicht', { de: 'Übersicht' }],
])('renaming a fallback name to "%s" stores %j', async (text, expected) => {
  const { database } = await renderProject();

  await chooseItemAction('Übersicht', 'Rename');
  await typeText('Name', text);
  await pressControl('Save');

  expect((await database.readModel('overview')).diagram.name).toEqual(expected);
});

test('lists the copy of a diagram', async () => {
  await renderProject();

  await chooseItemAction('Returns', 'Copy');

  expect(await findButton('Returns (copy)')).toBeOnTheScreen();
});

test('copies a diagram to another project, and offers to open that', async () => {
  await renderProject();

  await chooseItemAction('Returns', 'Copy to another project');
  await pressControl('Audit');
  await pressControl('Open');

  expect(await findHeading('Audit')).toBeOnTheScreen();
  expect(listItemNames()).toEqual(['Returns']);
});

test('a double tap on Copy creates one project', async () => {
  const { database } = await renderProject();

  await doubleTapButton('Copy project');
  await findButton('Open');

  expect((await database.readLibrary()).projects).toHaveLength(3);
});

test('counts the objects and links that a deletion removes', async () => {
  await renderProject();

  await chooseItemAction('Returns', 'Delete');

  expect(
    await screen.findByText(
      /includes 2 objects\. 1 link to it will be removed\./,
    ),
  ).toBeOnTheScreen();
});

test('removes a deleted diagram from the grid', async () => {
  await renderProject();

  await chooseItemAction('Returns', 'Delete');
  await pressControl('Delete');

  expect(listItemNames()).toEqual(['Übersicht']);
});

test('returns to the Library after deleting the project', async () => {
  await renderProject();
  await pressControl('More');
  await pressControl('Delete');

  await pressControl('Delete');

  expect(listItemNames()).toEqual(['Audit']);
});
