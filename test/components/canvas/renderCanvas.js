import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { DiagramCanvas } from '../../../src/components/canvas/DiagramCanvas';
import { useScene } from '../../../src/components/canvas/useScene';
import { i18n } from '../../../src/i18n';
import { createStepChain, createTestModel } from '../../helpers/bundles';
import { getCanvasState } from '../../helpers/canvas';
import { flushPromises, resizeWindow } from '../../helpers/renderApp';

export const CANVAS_SIZE = { width: 390, height: 600 };

/** Returns a flow chart of "Step 1" to "Step `stepCount`". */
export function createChainModel(stepCount) {
  const labels = Array.from(
    { length: stepCount },
    (_, index) => `Step ${index + 1}`,
  );
  return createTestModel(createStepChain(labels));
}

function ModelCanvas({ model, onCommit, ...props }) {
  const { scene } = useScene(model, ['en', 'de']);
  return (
    <I18nextProvider i18n={i18n}>
      <Profiler id="canvas" onRender={onCommit}>
        <DiagramCanvas
          scene={scene}
          direction={model.diagram.layoutDirection}
          {...props}
        />
      </Profiler>
    </I18nextProvider>
  );
}

/** Renders `model` on a canvas. Returns its callbacks as mocks, `updateProps` and `callMethod`. */
export async function renderCanvas(
  model,
  { size = CANVAS_SIZE, ...initialProps } = {},
) {
  const ref = createRef();
  const callbacks = {
    onTap: jest.fn(),
    onLongPress: jest.fn(),
    onAddHandlePress: jest.fn(),
    onCommit: jest.fn(),
  };
  let props = { ref, model, ...callbacks, ...initialProps };
  resizeWindow(size);
  render(<ModelCanvas {...props} />);
  await flushPromises();
  await waitFor(getCanvasState, { timeout: 50000 });
  return {
    ...callbacks,
    async updateProps(changes) {
      props = { ...props, ...changes };
      screen.rerender(<ModelCanvas {...props} />);
      await flushPromises();
    },
    callMethod: (name, elementId) =>
      act(async () => ref.current[name](elementId)),
  };
}
