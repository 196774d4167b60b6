import { screen } from '@testing-library/react-native';
import * as libraryRows from '../../../src/screens/Library/useLibraryRows';
import * as diagramMenu from '../../../src/screens/Project/useDiagramMenu';
import { createTestBundle } from '../../helpers/bundles';
import { createTestServices } from '../../helpers/createTestServices';
import { listItemNames } from '../../helpers/libraryControls';
import {
  findButton,
  pressControl,
  renderApp,
  startApp,
  typeText,
} from '../../helpers/renderApp';

const mockLoadElk = jest.fn();
jest.mock('elkjs/lib/elk.bundled.js', () => {
  mockLoadElk();
  return jest.requireActual('elkjs/lib/elk.bundled.js');
});

/** Returns the number of statements that ran, and of cards that mounted, until the list showed. */
async function measureLaunch(projectCount) {
  const bundles = Array.from({ length: projectCount }, (_, index) =>
    createTestBundle({
      id: `project${index}`,
      diagrams: [
        {
          id: `diagram${index}`,
          type: 'umlClass',
          objects: [{ objectType: 'umlClass' }],
        },
      ],
    }),
  );
  const { services, connection } = await createTestServices({ bundles });
  const statementListener = jest.fn();
  connection.setStatementListener(statementListener);
  // Thumbnails start on a timer, after the list shows.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await startApp(services);
  const cardCount = listItemNames().length;
  screen.unmount();
  jest.useRealTimers();
  return { statementCount: statementListener.mock.calls.length, cardCount };
}

describe('launching', () => {
  test('takes as many queries for 1,000 projects as for one', async () => {
    const { statementCount } = await measureLaunch(1);

    const launch = await measureLaunch(1000);

    expect(launch.statementCount).toBe(statementCount);
    expect(launch.cardCount).toBeGreaterThan(5);
    expect(launch.cardCount).toBeLessThan(60);
  });

  test('does not load elkjs before the list shows', async () => {
    const { cardCount } = await measureLaunch(1);

    expect(cardCount).toBe(1);
    expect(mockLoadElk).not.toHaveBeenCalled();
  });
});

describe('editing a diagram', () => {
  async function openEditor() {
    const updatedAt = '2020-01-01T12:00:00.000Z';
    await renderApp({
      bundles: [createTestBundle({ updatedAt, diagrams: [{ updatedAt }] })],
    });
    await pressControl('Order to cash');
    await pressControl('Returns');
    await findButton('Add Step');
  }

  async function addStep() {
    await pressControl('Add Step');
    await typeText('Label', 'Receive');
    await pressControl('Done');
  }

  test('renders neither the Library nor the Project below the editor', async () => {
    const renderSpies = [
      jest.spyOn(libraryRows, 'useLibraryRows'),
      jest.spyOn(diagramMenu, 'useDiagramMenu'),
    ];
    const countRenders = () => renderSpies.map(spy => spy.mock.calls.length);
    await openEditor();
    const renderCounts = countRenders();

    await addStep();

    expect(renderCounts).not.toContain(0);
    expect(countRenders()).toEqual(renderCounts);
  });

  test('shows the new date and thumbnail on return to the Library', async () => {
    await openEditor();
    await addStep();

    await pressControl('Back');
    await pressControl('Back');

    expect(await findButton('Order to cash')).toHaveTextContent(/Today/);
    expect(await screen.findByTestId('thumbnail')).toBeOnTheScreen();
  });
});
