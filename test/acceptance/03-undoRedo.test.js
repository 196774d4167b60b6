import { fireEvent, screen } from '@testing-library/react-native';
import { listCanvasLabels, tapElement } from '../helpers/canvas';
import { flushPromises, pressControl } from '../helpers/renderApp';
import { openEditor, THREE_STEPS } from '../screens/Editor/editorTestKit';

test('a deleted object returns with Undo and disappears again with Redo', async () => {
  await openEditor(THREE_STEPS);
  await tapElement('Inspect');
  await pressControl('Delete');
  expect(listCanvasLabels()).toEqual(['Receive', 'Refund']);

  const [headerButton] = screen.getAllByRole('button', { name: 'Undo' });
  fireEvent.press(headerButton);
  await flushPromises();
  expect(listCanvasLabels()).toEqual(['Receive', 'Inspect', 'Refund']);

  await pressControl('Redo');
  expect(listCanvasLabels()).toEqual(['Receive', 'Refund']);
});
