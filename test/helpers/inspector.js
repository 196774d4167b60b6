import { fireEvent, screen } from '@testing-library/react-native';
import { findElement } from '../../src/diagram/model/queries';
import {
  flushPromises,
  openScreen,
  pressControl,
  renderApp,
} from './renderApp';

/**
 * Opens the inspector of `elementId` in the diagram 'diagram' of `bundle`. Returns the result of
 * renderApp, with readModel() and readElement(id = elementId), which read the database.
 */
export async function openInspector(bundle, elementId, seed) {
  const context = await renderApp({ bundles: [bundle], ...seed });
  await openScreen('Editor', {
    diagramId: 'diagram',
    focusObjectId: elementId,
  });
  await pressControl('Details');
  const readModel = () => context.database.readModel('diagram');
  const readElement = async (id = elementId) =>
    findElement(await readModel(), id);
  return { ...context, readModel, readElement };
}

export function queryControl(name, role = 'button') {
  return screen.queryByRole(role, { name });
}

export async function focusInput(label) {
  fireEvent(await screen.findByLabelText(label), 'focus');
  await flushPromises();
}

export async function pickDate(date) {
  fireEvent.changeText(await screen.findByTestId('date-picker'), date);
  await flushPromises();
}
