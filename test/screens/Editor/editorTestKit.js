import { fireEvent, screen } from '@testing-library/react-native';
import { listObjects } from '../../../src/diagram/model/queries';
import { createStepChain, createTestBundle } from '../../helpers/bundles';
import { flushPromises, openScreen, renderApp } from '../../helpers/renderApp';

export const THREE_STEPS = createStepChain(['Receive', 'Inspect', 'Refund']);

/** Opens `diagram`, an argument of createTestModel. `readModel()` resolves what the database holds. */
export async function openEditor(
  diagram = {},
  { windowSize, focusObjectId, otherDiagrams = [], ...projectFields } = {},
) {
  const bundle = createTestBundle({
    diagrams: [diagram, ...otherDiagrams],
    ...projectFields,
  });
  const context = await renderApp({ bundles: [bundle], windowSize });
  await openScreen('Editor', { diagramId: 'diagram', focusObjectId });
  const readModel = () => context.database.readModel('diagram');
  const readObjects = async () => listObjects(await readModel());
  const readObject = async text =>
    (await readObjects()).find(({ label }) => label.en === text);
  return { ...context, readModel, readObjects, readObject };
}

export function queryInput() {
  return screen.queryByLabelText(/^(Label|Branch label|New lane)$/);
}

export async function enterText(text) {
  fireEvent.changeText(queryInput(), text);
  await flushPromises();
}

export async function pressReturn() {
  fireEvent(queryInput(), 'submitEditing');
  await flushPromises();
}

/** Types each text and presses Return after it. */
export async function enterLines(...texts) {
  for (const text of texts) {
    await enterText(text);
    await pressReturn();
  }
}
