import { screen, waitFor } from '@testing-library/react-native';
import { listConnections } from '../../helpers/canvas';
import { pressControl, queryButton, typeText } from '../../helpers/renderApp';
import { enterSteps, getInput, openWizard } from './wizardScreenKit';

jest.useFakeTimers();

const MIND_MAP = {
  type: 'mindMap',
  objects: [{ id: 'root', objectType: 'mindNode', label: 'Launch' }],
};

async function pasteText({ clipboard }, text) {
  clipboard.setText(text);
  await pressControl(/^Paste( a list)?$/);
}

describe('in a flow', () => {
  test('a pasted list is shown for review before it changes the diagram', async () => {
    const { services, readObjects } = await openWizard();
    await pasteText(services, '1. Check\n2. Paid?\n   - No: Remind');
    expect(queryButton('Paid?, Decision')).toBeOnTheScreen();
    expect(queryButton('Remind, Task')).toBeOnTheScreen();
    expect(await readObjects()).toEqual([]);
  });

  test('Undo removes only the pasted steps', async () => {
    const { services, finishAndReadFlows } = await openWizard();
    await enterSteps('Check');
    await pasteText(services, 'Pack\nShip');
    await pressControl('Undo');
    expect(await finishAndReadFlows()).toEqual([
      'Start > Check',
      'Check > End',
    ]);
  });

  test('several lines in the input become steps', async () => {
    await openWizard();
    await typeText('Step', '- Pack\n- Ship');
    expect(queryButton('Ship, Task')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('');
  });

  test.each([
    ['Copy a list in your notes or mail first.', ' \n'],
    [
      'This list has more than 500 lines. Paste it in parts.',
      'Pack\n'.repeat(501),
    ],
  ])('an unusable clipboard gets “%s”', async (message, text) => {
    const { services } = await openWizard();
    await pasteText(services, text);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('in a tree', () => {
  test('a pasted outline is previewed', async () => {
    const { services } = await openWizard(MIND_MAP);
    await pasteText(services, '- Budget\n  - Travel');
    expect(screen.getByText('Preview · 2 items')).toBeOnTheScreen();
    expect(screen.getByText('Travel')).toBeOnTheScreen();
  });

  test('a title that repeats the root is not added again', async () => {
    await openWizard(MIND_MAP);
    await typeText('Outline', 'Launch\n- Budget\n  - Travel');
    await pressControl('Finish');
    await waitFor(() =>
      expect(listConnections()).toEqual([
        ['Launch', 'Budget'],
        ['Budget', 'Travel'],
      ]),
    );
  });

  test.each(['orgChart', 'epcOrgChart'])(
    'an outline builds an empty %s',
    async type => {
      await openWizard({ type });
      await typeText(
        'Outline',
        'Board\n\tSales\n\t\tLead\n\t\t\tAda\n\t\t\t\tBo',
      );
      await pressControl('Finish');
      await waitFor(() =>
        expect(listConnections()).toEqual([
          ['Board', 'Sales'],
          ['Sales', 'Lead'],
          ['Lead', 'Ada'],
          ['Ada', 'Bo'],
        ]),
      );
    },
  );

  test('Finish asks for a line when there are only bullets', async () => {
    await openWizard(MIND_MAP);
    await typeText('Outline', '- \n- ');
    await pressControl('Finish');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Type or paste at least one line',
    );
  });
});
