import { EXAMPLES } from '../../src/diagram/examples';
import { createTestBundle } from '../../test/helpers/bundles';
import { openApp, openScreen, tapControl } from './app';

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

export async function chooseFromMenu(page, t, labelKey) {
  await tapControl(page, t('common.more'));
  await tapControl(page, t(labelKey));
}

export function getOutlineRow(page, title) {
  return page
    .getByTestId('outline-row')
    .filter({ has: page.getByText(title, { exact: true }) });
}
