import { fireEvent, screen } from '@testing-library/react-native';
import { createStepChain, createTestBundle } from '../../helpers/bundles';
import { openInspector, queryControl } from '../../helpers/inspector';
import { pressControl, typeText } from '../../helpers/renderApp';

const BUNDLE = createTestBundle({
  languages: ['en', 'de'],
  diagrams: [
    createStepChain(['Inspect', 'Repair']),
    { id: 'workshop', name: 'Workshop' },
  ],
});

let readElement;
let readModel;

beforeEach(async () => {
  ({ readElement, readModel } = await openInspector(BUNDLE, 'Repair'));
});

describe('saving', () => {
  async function saveChanges() {
    await typeText('Label', ' Offer a repair ');
    await typeText('Description', 'Within 2 days');
    await pressControl('Green', 'radio');
    await pressControl('Save');
  }

  test('stores the label, description and color', async () => {
    await saveChanges();

    expect(await readElement()).toMatchObject({
      label: { en: 'Offer a repair' },
      description: { en: 'Within 2 days' },
      color: '#E5F4E1',
    });
  });

  test('is one undo step', async () => {
    await saveChanges();
    await pressControl('Undo');

    expect(await readElement()).toEqual(BUNDLE.models[0].objects.Repair);
  });

  test('writes nothing when every change was taken back', async () => {
    await typeText('Label', 'Repair ');
    await pressControl('Green', 'radio');
    await pressControl('White', 'radio');
    await pressControl('Save');

    expect(queryControl('Undo')).toBeDisabled();
    expect(await readModel()).toEqual(BUNDLE.models[0]);
  });
});

describe('leaving', () => {
  test('closes an unchanged form without asking', async () => {
    await pressControl('Cancel');

    expect(queryControl('Details')).toBeOnTheScreen();
  });

  test('changes nothing on Cancel', async () => {
    await typeText('Label', 'Scrap');
    await pressControl('Cancel');
    await pressControl('Discard');

    expect(await readModel()).toEqual(BUNDLE.models[0]);
  });

  test('asks before a tap beside the sheet drops input', async () => {
    await typeText('Label', 'Scrap');
    fireEvent.press(screen.getByTestId('backdrop'));
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Scrap');
  });
});

describe('languages', () => {
  test('shows fallback text as the placeholder only', async () => {
    await pressControl('Label in Deutsch', 'tab');

    expect(screen.getByPlaceholderText('Repair')).toHaveDisplayValue('');
  });

  test('does not write fallback text into the shown language', async () => {
    await pressControl('Label in Deutsch', 'tab');
    await typeText('Description', 'In 2 Tagen');
    await pressControl('Save');

    const { label, description } = await readElement();
    expect([label, description]).toEqual([
      { en: 'Repair' },
      { de: 'In 2 Tagen' },
    ]);
  });

  test('saves the input of several languages together', async () => {
    await typeText('Label', 'Mend');
    await pressControl('Label in Deutsch', 'tab');
    await typeText('Label', 'Reparieren');
    await pressControl('Save');

    expect((await readElement()).label).toEqual({
      en: 'Mend',
      de: 'Reparieren',
    });
  });
});

describe('link', () => {
  beforeEach(async () => {
    await pressControl('Linked diagram');
    await pressControl('Workshop');
  });

  test('Open saves the link and follows it', async () => {
    await pressControl('Open');

    expect(
      await screen.findByRole('heading', { name: 'Workshop' }),
    ).toBeOnTheScreen();
    expect((await readElement()).linkedDiagramId).toBe('workshop');
  });

  test('removes a saved link', async () => {
    await pressControl('Save');
    await pressControl('Details');
    await pressControl('Clear Linked diagram');
    await pressControl('Save');

    expect((await readElement()).linkedDiagramId).toBeNull();
  });
});
