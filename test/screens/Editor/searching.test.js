import { navigationRef } from '../../../src/navigation/AppNavigator';
import { getSelectedLabel, tapElement } from '../../helpers/canvas';
import { pressControl, typeText } from '../../helpers/renderApp';
import { openEditor, THREE_STEPS } from './editorTestKit';
import { chooseFromMenu } from './presentationTestKit';

async function findRefund() {
  await chooseFromMenu('Search');
  await typeText('Search this project', 'refund');
  await pressControl(/Refund/);
}

beforeEach(() => openEditor(THREE_STEPS));

test('a result in the same diagram returns to the open editor', async () => {
  const editorKey = navigationRef.getCurrentRoute().key;
  await findRefund();
  expect(navigationRef.getCurrentRoute().key).toBe(editorKey);
});

test('a result is selected again by a repeated search', async () => {
  await findRefund();
  await tapElement('Inspect');
  await findRefund();
  expect(getSelectedLabel()).toBe('Refund');
});
