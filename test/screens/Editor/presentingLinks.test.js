import { tapElement } from '../../helpers/canvas';
import { pressControl, queryButton } from '../../helpers/renderApp';
import { openPresentation } from './presentationTestKit';

test('a presentation returns from a linked diagram with nothing selected', async () => {
  const objects = [
    {
      id: 'repair',
      objectType: 'flowStep',
      label: 'Repair',
      linkedDiagramId: 'other',
    },
  ];
  await openPresentation({ objects }, { otherDiagrams: [{ id: 'other' }] });
  await tapElement('Repair');
  await pressControl('Open');
  await pressControl('Back to the previous diagram');
  expect(queryButton('Open')).toBeNull();
});
