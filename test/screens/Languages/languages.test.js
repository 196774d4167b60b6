import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createTestBundle } from '../../helpers/bundles';
import { failWrites } from '../../helpers/failWrites';
import {
  flushPromises,
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../../helpers/renderApp';

const OBJECTS = [
  { id: 'check', objectType: 'flowStep', label: { en: 'Check', de: 'Prüfen' } },
  { id: 'pack', objectType: 'flowStep', label: { en: 'Pack' } },
  { id: 'packAgain', objectType: 'flowStep', label: { en: 'Pack' } },
  { id: 'ship', objectType: 'flowStep', label: { de: 'Versenden' } },
];

let connection;
let database;

const readProject = async () => (await database.readBundle('project')).project;
const readLabel = async objectId =>
  (await database.readModel('diagram')).objects[objectId].label;

beforeEach(async () => {
  const bundles = [
    createTestBundle({
      languages: ['en', 'de'],
      diagrams: [{ objects: OBJECTS }],
    }),
  ];
  ({ connection, database } = await renderApp({ bundles }));
  await openScreen('Languages', { projectId: 'project' });
});

describe('project languages', () => {
  async function removeGerman() {
    await pressControl('Actions for Deutsch');
    await pressControl('Remove');
    await screen.findByText(/^1 translation is deleted/);
    await pressControl('Remove');
  }

  test('adds a language found by its English name', async () => {
    await pressControl('Add a language');
    await typeText('Find a language', 'polish');
    await pressControl('Polski');

    expect((await readProject()).languages).toEqual(['en', 'de', 'pl']);
  });

  test('sets the default language', async () => {
    await pressControl('Actions for Deutsch');
    await pressControl('Make default');

    expect((await readProject()).defaultLanguage).toBe('de');
  });

  test('deletes the translations of a removed language', async () => {
    await removeGerman();

    expect(await readLabel('check')).toEqual({ en: 'Check' });
  });

  test('keeps a text that exists only in the removed language', async () => {
    await removeGerman();

    expect(await readLabel('ship')).toEqual({ en: 'Versenden' });
  });
});

describe('Translate list', () => {
  beforeEach(() => pressControl('Translate: Deutsch'));

  test('saves a translation as it is typed', async () => {
    await typeText('Translation of Pack', 'Packen');

    expect(await readLabel('pack')).toEqual({ en: 'Pack', de: 'Packen' });
  });

  test('counts a typed translation in the progress', async () => {
    await typeText('Translation of Pack', 'Packen');

    expect(screen.getByText('3 of 4 translated')).toBeOnTheScreen();
  });

  test('hides translated texts under Missing', async () => {
    await pressControl('Missing');

    expect(
      screen.queryByLabelText('Translation of Check'),
    ).not.toBeOnTheScreen();
  });

  test('translates every occurrence of a text from one row', async () => {
    await typeText('Translation of Pack', 'Packen');

    expect((await readLabel('pack')).de).toBe('Packen');
    expect((await readLabel('packAgain')).de).toBe('Packen');
  });

  test('switches the editor to the language that was translated', async () => {
    await typeText('Translation of Pack', 'Packen');
    await openScreen('Editor', { diagramId: 'diagram' });

    expect(
      await screen.findByRole('button', { name: 'Diagram language: Deutsch' }),
    ).toBeOnTheScreen();
  });

  test('keeps a row under Missing while it is typed', async () => {
    await pressControl('Missing');
    await typeText('Translation of Pack', 'P');

    expect(screen.getByLabelText('Translation of Pack')).toHaveDisplayValue(
      'P',
    );
  });

  test('moves to the next text on Return', async () => {
    fireEvent(screen.getByLabelText('Translation of Check'), 'submitEditing');
    await flushPromises();

    const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
    expect(focusedInput.props['aria-label']).toBe('Translation of Pack');
  });

  test('stores a translation on Retry after a failed write', async () => {
    const allowWrites = failWrites(connection);
    await typeText('Translation of Pack', 'Packen');
    allowWrites();

    await pressControl('Retry');

    expect((await readLabel('pack')).de).toBe('Packen');
  });
});
