import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAttributeBundle } from '../../helpers/attributeBundle';
import { createStepChain, createTestBundle } from '../../helpers/bundles';
import { failWrites } from '../../helpers/failWrites';
import {
  flushPromises,
  openScreen,
  pressControl,
  renderApp,
  silenceNextWarning,
  typeText,
} from '../../helpers/renderApp';

let connection;
let database;

async function openAttributes(bundle) {
  ({ connection, database } = await renderApp({ bundles: [bundle] }));
  await openScreen('Attributes', { projectId: 'project' });
}

async function chooseDataType(dataType) {
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', dataType);
  await flushPromises();
}

const readBundle = () =>
  database.readBundle('project', { includesDeleted: true });
const readDefinitions = async () => (await readBundle()).attributeDefinitions;

/** Returns the stored values of a definition by object id. */
async function readValues(definitionId) {
  return Object.fromEntries(
    (await readBundle()).models
      .flatMap(({ objects }) => Object.values(objects))
      .filter(({ attributes }) => definitionId in attributes)
      .map(({ id, attributes }) => [id, attributes[definitionId]]),
  );
}

describe('adding', () => {
  beforeEach(async () => {
    await openAttributes(
      createTestBundle({
        languages: ['en', 'de'],
        diagrams: [createStepChain(['Inspect'])],
      }),
    );
    await pressControl('New Attribute');
  });

  test('stores a localized name for the most used object type', async () => {
    await typeText('Name', ' Cost ');
    await pressControl('Name in Deutsch', 'tab');
    await typeText('Name', 'Kosten');
    await chooseDataType('number');
    await pressControl('Required', 'switch');
    await pressControl('Save');

    expect(await readDefinitions()).toMatchObject([
      {
        objectType: 'flowStep',
        name: { en: 'Cost', de: 'Kosten' },
        dataType: 'number',
        required: true,
        options: [],
      },
    ]);
  });

  test('lists the attribute under an object type found by search', async () => {
    await typeText('Name', 'Headcount');
    await pressControl(/^Applies to/);
    await typeText('Search', 'org depart');
    await pressControl('Department, Org chart');
    await pressControl('Save');

    expect(
      screen.getByRole('heading', { name: 'Org chart · Department' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['  ', 'Enter a name'],
    ['x'.repeat(101), 'Use at most 100 characters'],
  ])('rejects the name "%s"', async (name, message) => {
    await typeText('Name', name);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  describe('a choice', () => {
    async function enterOptions(texts) {
      await typeText('Name', 'Risk');
      await chooseDataType('choice');
      for (const [index, text] of texts.entries()) {
        await typeText(`Option ${index + 1}`, text);
        fireEvent(
          screen.getByLabelText(`Option ${index + 1}`),
          'submitEditing',
        );
      }
    }

    test('stores the options in their order, without blank ones', async () => {
      await enterOptions(['High', ' Low ']);
      await pressControl('Move option 2 up');
      await pressControl('Save');

      expect(await readDefinitions()).toMatchObject([
        { options: ['Low', 'High'] },
      ]);
    });

    test.each([
      [[], 'Enter at least one option'],
      [['Low', 'Low '], 'This option is already in the list'],
    ])('rejects the options %j', async (texts, message) => {
      await enterOptions(texts);
      await pressControl('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(message);
    });
  });
});

describe('changing', () => {
  const DELETED_DIAGRAM = {
    id: 'deleted',
    deletedAt: new Date().toISOString(),
    objects: [
      { id: 'Scrap', objectType: 'flowStep', attributes: { risk: 'Low' } },
    ],
  };
  const BUNDLE = createAttributeBundle({
    values: {
      Inspect: { owner: '4,5', risk: 'Low' },
      Ship: { owner: 'Anna', risk: 'High' },
    },
    diagrams: [DELETED_DIAGRAM],
  });

  beforeEach(() => openAttributes(BUNDLE));

  test('renaming an option keeps its values, also in deleted diagrams', async () => {
    await pressControl(/^Risk/);
    await typeText('Option 1', 'Minor');
    await pressControl('Save');

    expect(await readValues('risk')).toEqual({
      Inspect: 'Minor',
      Scrap: 'Minor',
      Ship: 'High',
    });
  });

  test('removing an option first counts the values that it deletes', async () => {
    await pressControl(/^Risk/);
    await pressControl('Remove option 1');
    await pressControl('Save');
    await screen.findByText(
      '2 values use an option that you removed, and are deleted.',
    );
    await pressControl('Change');

    expect(await readValues('risk')).toEqual({ Ship: 'High' });
  });

  test('a new data type converts what converts, after counting both kinds', async () => {
    await pressControl(/^Owner/);
    await chooseDataType('number');
    await pressControl('Save');
    await screen.findByText(
      '1 value is converted. 1 value does not fit the new data type and is deleted.',
    );
    await pressControl('Change');

    expect(await readValues('owner')).toEqual({ Inspect: 4.5 });
  });

  test('a text that becomes a choice gets its values as options', async () => {
    await pressControl(/^Owner/);
    await chooseDataType('choice');
    await pressControl('Save');
    await pressControl('Change');

    expect(screen.getByText('Choice · 4,5, Anna')).toBeOnTheScreen();
    expect(await readValues('owner')).toEqual({ Inspect: '4,5', Ship: 'Anna' });
  });

  test('counts the remaining values after a change', async () => {
    await pressControl(/^Risk/);
    await pressControl('Remove option 3');
    await pressControl('Save');
    await pressControl('Change');
    await pressControl(/^Risk/);

    expect(screen.getByText('1 of 3 filled in')).toBeOnTheScreen();
  });

  test('declining the question changes nothing', async () => {
    await pressControl(/^Owner/);
    await chooseDataType('date');
    await pressControl('Save');
    await pressControl('Cancel');

    expect(await readBundle()).toEqual(BUNDLE);
  });

  test('a failed write changes nothing and keeps the input', async () => {
    silenceNextWarning();
    await pressControl(/^Risk/);
    await typeText('Option 1', 'Minor');
    const restoreWrites = failWrites(connection);
    await pressControl('Save');
    restoreWrites();

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByLabelText('Option 1')).toHaveDisplayValue('Minor');
    expect(await readBundle()).toEqual(BUNDLE);
  });

  test('deleting an attribute first counts the values that go with it', async () => {
    await pressControl(/^Risk/);
    await pressControl('Delete attribute');
    await screen.findByText(/^3 values are deleted with it/);
    await pressControl('Delete');

    expect(screen.queryByText('Risk')).toBeNull();
    expect(await readValues('risk')).toEqual({});
  });

  test('reorders attributes by accessibility actions', async () => {
    await pressControl('Reorder Flow chart · Step');
    fireEvent(
      screen.getByLabelText('Move Owner, 1 of 5'),
      'accessibilityAction',
      { nativeEvent: { actionName: 'moveDown' } },
    );
    await flushPromises();

    expect((await readDefinitions()).map(({ id }) => id)).toEqual([
      'duration',
      'owner',
      'review',
      'audit',
      'risk',
    ]);
  });
});
