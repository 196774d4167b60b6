import { waitFor } from '@testing-library/react-native';
import { createStepChain, createTestBundle } from '../helpers/bundles';
import { isLabelItalic, longPressElement } from '../helpers/canvas';
import {
  openScreen,
  pressControl,
  renderApp,
  typeText,
} from '../helpers/renderApp';

async function switchLanguage(languageName) {
  await pressControl(/^Diagram language/);
  await pressControl(languageName);
}

describe('acceptance check 7: a node with only a German label', () => {
  beforeEach(async () => {
    const bundle = createTestBundle({
      languages: ['en', 'de'],
      diagrams: [createStepChain(['Inspect', 'Refund'])],
    });
    await renderApp({ bundles: [bundle] });
    await openScreen('Editor', { diagramId: 'diagram' });
    await switchLanguage('Deutsch');
    await longPressElement('Refund');
    await typeText('Label', 'Erstatten');
    await pressControl('Label in English', 'tab');
    await typeText('Label', '');
    await pressControl('Save');
  });

  test('is upright in German', async () => {
    await waitFor(() => expect(isLabelItalic('Erstatten')).toBe(false));
  });

  test('shows the German text in italics in English', async () => {
    await switchLanguage('English');

    await waitFor(() => expect(isLabelItalic('Erstatten')).toBe(true));
    expect(isLabelItalic('Inspect')).toBe(false);
  });
});
