import { EXAMPLES } from '../../src/diagram/examples';
import { createExampleBundle } from '../../src/diagram/examples/createExampleBundle';
import { createTestBundle } from '../../test/helpers/bundles';
import { openApp, openScreen, tapControl } from './app';
import { getCanvas } from './canvas';

export function findExample(diagramType) {
  return EXAMPLES.find(({ type }) => type === diagramType);
}

/** Opens `diagram` in a project that also has the empty diagram 'other'. `options` go to openApp. */
export async function openDiagram(page, diagram, options) {
  const diagrams = [{ ...diagram, id: 'diagram' }, { id: 'other' }];
  await openApp(page, {
    bundles: [createTestBundle({ diagrams, languages: ['en', 'de'] })],
    ...options,
  });
  await openScreen(page, 'Editor', { diagramId: 'diagram' });
}

/** Opens the example project's diagram of `diagramType`, and waits until it is drawn. */
export async function openExample(page, diagramType) {
  const bundle = createExampleBundle();
  const model = bundle.models.find(
    ({ diagram }) => diagram.type === diagramType,
  );
  await openApp(page, { bundles: [bundle] });
  await openScreen(page, 'Editor', { diagramId: model.diagram.id });
  await getCanvas(page).locator('text').first().waitFor();
}

export async function chooseFromMenu(page, t, labelKey) {
  await tapControl(page, t('common.more'));
  await tapControl(page, t(labelKey));
}

export function getOutlineRow(page, title) {
  return page
    .getByTestId('outline-row')
    .filter({ has: page.getByText(title, { exact: true }) });
}
