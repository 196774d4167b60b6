import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { navigationRef } from '../../../src/navigation/AppNavigator';
import { createStepChain, createTestBundle } from '../../helpers/bundles';
import {
  getHighlightedLabel,
  getSelectedLabel,
  hasWarningBadge,
  isElementCentered,
  listCanvasLabels,
  longPressElement,
  tapBackground,
  tapElement,
} from '../../helpers/canvas';
import { failWrites } from '../../helpers/failWrites';
import {
  flushPromises,
  openScreen,
  pressControl,
  queryButton,
  renderApp,
  typeText,
} from '../../helpers/renderApp';
import {
  enterText,
  openEditor,
  queryInput,
  THREE_STEPS,
} from './editorTestKit';

const COLLAPSED_MAP = {
  type: 'mindMap',
  objects: [
    {
      id: 'plan',
      objectType: 'mindNode',
      label: 'Plan',
      builtIn: { isCollapsed: true },
    },
    { id: 'budget', objectType: 'mindNode', label: 'Budget', parentId: 'plan' },
  ],
};

async function chooseMenuItem(name) {
  await pressControl('More');
  await pressControl(name);
}

afterEach(() => jest.restoreAllMocks());

test('a tap on the background clears the selection', async () => {
  await openEditor(THREE_STEPS);
  await tapElement('Inspect');
  await tapBackground();
  expect(getSelectedLabel()).toBeNull();
});

test('a long press opens the inspector', async () => {
  await openEditor(THREE_STEPS);
  await longPressElement('Inspect');
  expect(queryButton('Change type')).toBeOnTheScreen();
});

describe('the header', () => {
  test('shows the type and that the diagram is saved', async () => {
    await openEditor();
    expect(screen.getByText('Flow chart · Saved')).toBeOnTheScreen();
  });

  test('changes the layout direction', async () => {
    const { readModel } = await openEditor(THREE_STEPS);
    await chooseMenuItem('Lay out left to right');
    expect((await readModel()).diagram.layoutDirection).toBe('right');
  });

  test('renames the diagram', async () => {
    await openEditor();
    await chooseMenuItem('Rename diagram');
    await typeText('Name', 'Claims');
    await pressControl('Save');
    expect(screen.getByRole('heading', { name: 'Claims' })).toBeOnTheScreen();
  });

  test.each([
    ['Capture steps', 'Wizard', { diagramId: 'diagram', afterId: 'Inspect' }],
    ['Export', 'Export', { projectId: 'project', diagramId: 'diagram' }],
    ['Diagram language: English', 'Languages', { projectId: 'project' }],
  ])('"%s" opens the %s screen', async (controlName, name, params) => {
    await openEditor(THREE_STEPS, { focusObjectId: 'Inspect' });
    await pressControl(controlName);
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
  });
});

test('an edit that could not be saved is reported, and Retry saves it', async () => {
  const { connection, readObjects } = await openEditor();
  const restoreWrites = failWrites(connection);
  await pressControl('Add Step');
  await enterText('Weigh');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  restoreWrites();
  await pressControl('Retry');
  expect(await readObjects()).toMatchObject([{ label: { en: 'Weigh' } }]);
});

test('a diagram that could not be read opens after Retry', async () => {
  const { connection } = await renderApp({
    bundles: [createTestBundle({ diagrams: [THREE_STEPS] })],
  });
  connection.setStatementListener(() => {
    throw new Error('disk I/O error');
  });
  await openScreen('Editor', { diagramId: 'diagram' });
  connection.setStatementListener(null);
  await pressControl('Retry');
  expect(listCanvasLabels()).toEqual(['Receive', 'Inspect', 'Refund']);
});

test('the language switch changes the labels', async () => {
  await openEditor(
    {
      objects: [
        {
          id: 'a',
          objectType: 'flowStep',
          label: { en: 'Check', de: 'Prüfen' },
        },
      ],
    },
    { languages: ['en', 'de'] },
  );
  await pressControl('Diagram language: English');
  await pressControl('Deutsch');
  expect(listCanvasLabels()).toEqual(['Prüfen']);
});

describe('warnings', () => {
  const options = {
    attributeDefinitions: [
      {
        objectType: 'flowStep',
        name: { en: 'Owner' },
        dataType: 'text',
        required: true,
      },
    ],
  };

  test('show as badges', async () => {
    await openEditor(THREE_STEPS, options);
    expect(hasWarningBadge('Inspect')).toBe(true);
  });

  test('are listed, and a row jumps to its object', async () => {
    await openEditor(THREE_STEPS, options);
    await pressControl('3 things to check');
    await pressControl('Refund: “Owner” is required and still empty.');
    expect(getHighlightedLabel()).toBe('Refund');
  });

  test('leave a correct diagram with a clean check', async () => {
    await openEditor(THREE_STEPS);
    await chooseMenuItem('Check diagram');
    expect(screen.getByText('All in order')).toBeOnTheScreen();
  });
});

test('focusObjectId centers and highlights an object that was hidden', async () => {
  await openEditor(COLLAPSED_MAP, { focusObjectId: 'budget' });
  await waitFor(() => expect(getHighlightedLabel()).toBe('Budget'));
  await waitFor(() => expect(isElementCentered('Budget')).toBe(true));
});

test('Expand shows the children', async () => {
  await openEditor(COLLAPSED_MAP, { focusObjectId: 'plan' });
  await pressControl('Expand');
  await waitFor(() => expect(listCanvasLabels()).toEqual(['Plan', 'Budget']));
});

describe('a linked diagram', () => {
  const diagram = {
    objects: [
      {
        id: 'link',
        objectType: 'flowStep',
        label: 'Handle return',
        linkedDiagramId: 'other',
      },
    ],
  };

  test('opens with Open, and Back returns', async () => {
    await openEditor(diagram, {
      focusObjectId: 'link',
      otherDiagrams: [{ id: 'other', ...THREE_STEPS }],
    });
    await pressControl('Open');
    expect(listCanvasLabels()).toEqual(['Receive', 'Inspect', 'Refund']);
    await pressControl('Back');
    expect(navigationRef.getCurrentRoute().params.diagramId).toBe('diagram');
  });

  test('has no Open while it is deleted', async () => {
    await openEditor(diagram, {
      focusObjectId: 'link',
      otherDiagrams: [{ id: 'other', deletedAt: new Date().toISOString() }],
    });
    expect(queryButton('Open')).toBeNull();
  });
});

test('a layout of more than 500 objects shows a spinner', async () => {
  await openEditor(
    createStepChain(Array.from({ length: 500 }, (_, index) => `Step ${index}`)),
  );
  fireEvent.press(screen.getByLabelText('Add Step'));
  expect(screen.getByText('Arranging…')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText('Arranging…') === null).toBe(true),
  );
});

test('the back button of Android closes the label bar before the screen', async () => {
  await openEditor();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Add Step');
  const [, handleBack] = addListener.mock.lastCall;
  act(() => expect(handleBack()).toBe(true));
  await flushPromises();
  expect(queryInput()).toBeNull();
});
