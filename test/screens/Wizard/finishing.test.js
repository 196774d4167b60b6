import { isElementVisible } from '../../helpers/canvas';
import { pressControl } from '../../helpers/renderApp';
import { THREE_STEPS } from '../Editor/editorTestKit';
import { enterSteps, openWizard } from './wizardScreenKit';

const NEW_LABELS = [
  'Weigh',
  'Clean',
  'Test',
  'Grade',
  'Label',
  'Pack',
  'Store',
];

test('Finish brings all inserted steps into view', async () => {
  await openWizard(THREE_STEPS, { focusObjectId: 'Inspect' });
  await enterSteps(...NEW_LABELS);
  await pressControl('Finish');

  expect(NEW_LABELS.filter(isElementVisible)).toEqual(NEW_LABELS);
});
