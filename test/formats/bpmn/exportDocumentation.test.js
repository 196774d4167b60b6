import { updateObject } from '../../../src/diagram/model/draft';
import { editModel } from '../../../src/diagram/model/patches';
import { findChild, getTextContent } from '../../../src/formats/xml/xmlTree';
import { exportXml, importXml, wrapProcess } from './bpmnFiles';

/** Imports a task documented by `html`, stores `description` if given, and resolves the exported text. */
async function exportDocumentation(html, description) {
  const { bundle, findEntity } = importXml(
    wrapProcess(
      `<task id="a"><documentation><![CDATA[${html}]]></documentation></task>`,
    ),
  );
  const task = findEntity('a');
  const { model } = editModel(bundle.models[0], draft =>
    updateObject(draft, task.id, {
      description: description ? { en: description } : task.description,
    }),
  );
  const { findElement } = await exportXml({ ...bundle, models: [model] });
  return getTextContent(findChild(findElement('a'), 'documentation'));
}

test('keeps the HTML of an unedited description', async () => {
  const html = '<p>Pr&uuml;fung <a href="urn:rules">Regeln</a></p>';
  expect(await exportDocumentation(html)).toBe(html);
});

test('replaces the HTML of an edited description', async () => {
  expect(await exportDocumentation('<p>Fish</p>', 'Peas')).toBe('Peas');
});

test.each([
  ['<p>Pr&uuml;fung <a href="urn:rules">Regeln</a></p>', 'Pr&uuml;fung Regeln'],
  ['<div><table><tr><td>Fish</td><td>2</td></tr></table></div>', 'Fish2'],
  ['<html><style>p {}</style><p>Fish</p></html>', 'p {}Fish'],
  ['<p>1 < 2 and 3 > 2</p>', '1  2'],
])(
  'keeps %s, which version 1.0.0 stored as "%s"',
  async (html, description) => {
    expect(await exportDocumentation(html, description)).toBe(html);
  },
);
