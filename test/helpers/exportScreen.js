import { utf8toString } from '@exodus/bytes/utf8.js';
import { screen, waitFor } from '@testing-library/react-native';
import { createStepChain, createTestBundle } from './bundles';
import { openScreen, pressControl, renderApp } from './renderApp';

export const CLOUD_LINK = {
  provider: 'Dropbox',
  connected: true,
  accountLabel: 'Work',
};

/** The flow charts "Returns" (id 'diagram') and "Billing". */
export function createExportBundle(fields) {
  return createTestBundle({
    diagrams: [
      createStepChain(['Receive parcel', 'Refund']),
      { id: 'billing', name: 'Billing', ...createStepChain(['Send invoice']) },
    ],
    ...fields,
  });
}

/** Opens Export for the diagram 'diagram'. A `diagramId` of null opens it for the project. */
export async function openExport({
  bundle = createExportBundle(),
  diagramId = 'diagram',
  ...seed
} = {}) {
  const context = await renderApp({ bundles: [bundle], ...seed });
  await openScreen('Export', { projectId: bundle.project.id, diagramId });
  return context;
}

/** Selects the options called `optionNames` and presses Export. */
export async function startExport(...optionNames) {
  for (const name of optionNames) {
    await pressControl(name, 'radio');
  }
  await pressControl(/^Export /);
}

export async function completeExport(...optionNames) {
  await startExport(...optionNames);
  await waitFor(() => expect(screen.queryAllByText('Cancel').length).toBe(0));
}

export function readFileText({ bytes }) {
  return utf8toString(bytes);
}
