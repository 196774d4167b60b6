import { screen, waitFor } from '@testing-library/react-native';
import { createStepChain, createTestBundle } from '../helpers/bundles';
import { getHighlightedLabel, isElementCentered } from '../helpers/canvas';
import { pressControl, renderApp, typeText } from '../helpers/renderApp';

const DIAGRAMS = [
  { id: 'sales', name: 'Sales', ...createStepChain(['Ship', 'Send Invoice']) },
  {
    id: 'purchasing',
    name: 'Purchasing',
    ...createStepChain(['Order', 'Receive', 'Pay Invoice']),
  },
];

describe('acceptance check 6: searching "invoice" in a project with two diagrams', () => {
  beforeEach(async () => {
    await renderApp({ bundles: [createTestBundle({ diagrams: DIAGRAMS })] });
    await pressControl('Order to cash');
    await pressControl('Search');
    await typeText('Search this project', 'invoice');
  });

  test('lists one result from each diagram', () => {
    expect(screen.getAllByRole('button', { name: /Invoice/ })).toHaveLength(2);
    expect(screen.getByText('2 results in 2 diagrams')).toBeOnTheScreen();
  });

  test('opens the editor with the tapped result centered and highlighted', async () => {
    await pressControl(/Pay Invoice/);

    await waitFor(() => expect(isElementCentered('Pay Invoice')).toBe(true));
    expect(getHighlightedLabel()).toBe('Pay Invoice');
  });
});
