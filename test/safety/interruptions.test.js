import { screen } from '@testing-library/react-native';
import { setAppState } from '../helpers/appState';
import { failWrites } from '../helpers/failWrites';
import {
  flushPromises,
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../helpers/renderApp';
import {
  enterLines,
  enterText,
  openEditor,
  THREE_STEPS,
} from '../screens/Editor/editorTestKit';
import { blockWrites, createSeed } from './storeTestKit';

const NOT_SAVED_MESSAGE = 'Not saved. Check that your device has free storage.';
describe('with the label bar open', () => {
  let editor;

  beforeEach(async () => {
    editor = await openEditor(THREE_STEPS, { focusObjectId: 'Refund' });
    await pressControl('Rename');
  });

  test('going to the background stores the typed label', async () => {
    await enterLines('Repay');
    await enterText('Notify cust');

    await setAppState('background');

    expect(await editor.readObject('Notify cust')).toBeDefined();
  });

  test('going to the background leaves no blank object from the last Return', async () => {
    await enterLines('Repay');

    await setAppState('background');

    expect((await editor.readObjects()).map(({ label }) => label.en)).toEqual([
      'Receive',
      'Inspect',
      'Repay',
    ]);
  });

  test('returning to the foreground stores an edit that failed', async () => {
    const allowWrites = failWrites(editor.connection);
    await enterText('Repay');
    await setAppState('background');
    allowWrites();

    await setAppState('active');

    expect(await editor.readObject('Repay')).toBeDefined();
  });

  test('leaving the editor during a write stores the edit', async () => {
    const unblockWrites = blockWrites(editor.connection);
    await enterText('Rep');
    await enterText('Repay');
    await pressControl('Back');

    unblockWrites();
    await flushPromises();

    expect(await editor.readObject('Repay')).toBeDefined();
  });

  describe('leaving the editor on a full disk', () => {
    let allowWrites;

    beforeEach(async () => {
      allowWrites = failWrites(editor.connection);
      await enterText('Repay');
      await pressControl('Back');
    });

    test('shows "Not saved" in the project', async () => {
      await openScreen('Project', { projectId: 'project' });

      expect(screen.getByText(NOT_SAVED_MESSAGE)).toBeOnTheScreen();
    });

    test('offers Retry in the Library', async () => {
      allowWrites();

      await pressControl('Retry');

      expect(await editor.readObject('Repay')).toBeDefined();
    });
  });
});

test('a translation whose write fails after its screen was left is offered for Retry', async () => {
  const { connection, database } = await renderApp(createSeed());
  await openScreen('Translate', { projectId: 'project', language: 'de' });
  const unblockWrites = blockWrites(connection);
  const allowWrites = failWrites(connection);
  await typeText('Translation of Ship', 'Senden');
  await pressControl('Back');
  unblockWrites();
  await screen.findByText(NOT_SAVED_MESSAGE);
  allowWrites();

  await pressControl('Retry');

  expect((await database.readEntity('objects', 'Ship')).label.de).toBe(
    'Senden',
  );
});
