import { createEdgeChain } from '../../../src/diagram/examples/createEdgeChain';
import { pressControl, queryButton } from '../../helpers/renderApp';
import { openEditor } from './editorTestKit';

export const TABLET_SIZE = { width: 1194, height: 834 };

export const DECISION_FLOW = {
  objects: [
    { id: 'start', objectType: 'flowStart', label: 'Parcel arrives' },
    {
      id: 'inspect',
      objectType: 'flowStep',
      label: 'Inspect',
      description: 'Look for signs of use.',
    },
    { id: 'unused', objectType: 'flowDecision', label: 'Unused?' },
    { id: 'restock', objectType: 'flowStep', label: 'Restock' },
    { id: 'repair', objectType: 'flowStep', label: 'Repair' },
    { id: 'end', objectType: 'flowEnd', label: 'Closed' },
  ],
  edges: [
    ...createEdgeChain('flow', ['start', 'inspect', 'unused']),
    ...createEdgeChain('flow', ['unused', 'restock', 'end'], 'Yes'),
    ...createEdgeChain('flow', ['unused', 'repair', 'end'], 'No'),
  ],
};

export async function chooseFromMenu(label) {
  await pressControl('More');
  await pressControl(label);
}

/** Takes and returns what openEditor does. */
export async function openPresentation(diagram, options) {
  const context = await openEditor(diagram, options);
  await chooseFromMenu('Present');
  return context;
}

export function isPresenting() {
  return queryButton('Exit presentation') !== null;
}
