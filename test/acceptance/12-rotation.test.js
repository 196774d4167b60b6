import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createStepChain, createTestBundle } from '../helpers/bundles';
import {
  getCanvasState,
  getSelectedLabel,
  isElementVisible,
  pinchCanvas,
  resizeCanvas,
  tapElement,
} from '../helpers/canvas';
import { openScreen, renderApp, resizeWindow } from '../helpers/renderApp';

const PORTRAIT_CANVAS_SIZE = { width: 390, height: 700 };
const LANDSCAPE_CANVAS_SIZE = { width: 760, height: 330 };

function isPaletteHorizontal() {
  const palette = within(screen.getByLabelText('Elements'));
  return palette.UNSAFE_getByType(ScrollView).props.horizontal;
}

async function rotateToLandscape() {
  resizeWindow({ width: 844, height: 390 });
  await resizeCanvas(LANDSCAPE_CANVAS_SIZE);
}

describe('acceptance check 12: rotating the device in the editor', () => {
  beforeEach(async () => {
    const diagrams = [createStepChain(['Receive', 'Inspect', 'Refund'])];
    await renderApp({ bundles: [createTestBundle({ diagrams })] });
    await openScreen('Editor', { diagramId: 'diagram' });
    await resizeCanvas(PORTRAIT_CANVAS_SIZE);
  });

  test('turns the palette upright and gives the canvas the rest', async () => {
    expect(isPaletteHorizontal()).toBe(true);
    await rotateToLandscape();
    expect(isPaletteHorizontal()).toBe(false);
    expect(getCanvasState().size).toEqual(LANDSCAPE_CANVAS_SIZE);
  });

  test('keeps the zoom level', async () => {
    await pinchCanvas(1.5);
    await rotateToLandscape();
    expect(screen.getByText('150%')).toBeOnTheScreen();
  });

  test('keeps the selection, and keeps it in view', async () => {
    await pinchCanvas(1.5);
    await tapElement('Refund');
    await rotateToLandscape();
    expect(getSelectedLabel()).toBe('Refund');
    expect(isElementVisible('Refund')).toBe(true);
  });
});
