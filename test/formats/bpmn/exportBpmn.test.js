import { bpmnCollaborationExample } from '../../../src/diagram/examples/bpmnCollaboration';
import { listObjects } from '../../../src/diagram/model/queries';
import {
  findChild,
  findChildren,
  listChildElements,
} from '../../../src/formats/xml/xmlTree';
import { createTestBundle } from '../../helpers/bundles';
import { exportXml, importXml } from './bpmnFiles';
import { listDocumentDefects } from './listDocumentDefects';

const type = 'bpmnCollaboration';
const createTask = (id, fields) => ({ id, objectType: 'bpmnTask', ...fields });
const createBundle = (diagram, fields) =>
  createTestBundle({ diagrams: [{ type, ...diagram }], ...fields });

async function reimportTask(
  fields,
  { editXml = xml => xml, ...bundleFields } = {},
) {
  const { xml } = await exportXml(
    createBundle({ objects: [createTask('a', fields)] }, bundleFields),
    { languageOrder: ['en', 'de'] },
  );
  const { bundle, findEntity, skipped } = importXml(editXml(xml), {
    language: 'fr',
  });
  return { bundle, skipped, task: findEntity('Task_a') };
}

describe('document', () => {
  test.each([
    ['the example', bpmnCollaborationExample],
    ['an empty diagram', {}],
  ])('of %s is valid', async (description, diagram) => {
    const { xml } = await exportXml(createBundle(diagram));
    expect(await listDocumentDefects(xml)).toEqual([]);
  });

  test('has coordinates for every object and edge', async () => {
    const { root } = await exportXml(createBundle(bpmnCollaborationExample));
    const plane = findChild(
      findChild(root, 'bpmndi:BPMNDiagram'),
      'bpmndi:BPMNPlane',
    );
    expect(
      ['bpmndi:BPMNShape', 'bpmndi:BPMNEdge'].map(
        name => findChildren(plane, name).length,
      ),
    ).toEqual([18, 16]);
  });

  test('has bounds for a label outside its shape', async () => {
    const { findElement } = await exportXml(
      createBundle(bpmnCollaborationExample),
    );
    const label = findChild(
      findElement('StartEvent_received_di'),
      'bpmndi:BPMNLabel',
    );
    expect(
      Number(findChild(label, 'dc:Bounds').attributes.width),
    ).toBeGreaterThan(50);
  });

  test('draws the content of a collapsed subprocess on its own plane', async () => {
    const objects = [
      { id: 'a', objectType: 'bpmnSubprocess', builtIn: { isCollapsed: true } },
      createTask('b', { parentId: 'a' }),
    ];
    const { findElement } = await exportXml(createBundle({ objects }));
    expect(listChildElements(findElement('SubProcess_a_plane'))).toMatchObject([
      { attributes: { bpmnElement: 'Task_b' } },
    ]);
  });

  test('writes a sequence flow whose end was moved to another pool as a message flow', async () => {
    const objects = [
      { id: 'pool', objectType: 'bpmnPool' },
      createTask('a', { parentId: 'pool' }),
      createTask('b'),
    ];
    const edges = [
      { id: 'c', edgeType: 'sequence', sourceId: 'a', targetId: 'b' },
    ];
    const { xml } = await exportXml(createBundle({ objects, edges }));
    expect(xml).toContain(
      '<messageFlow id="MessageFlow_c" sourceRef="Task_a" targetRef="Task_b"/>',
    );
  });

  test('expands a collapsed subprocess to draw a message flow to its content', async () => {
    const objects = [
      { id: 'pool', objectType: 'bpmnPool' },
      { id: 'a', objectType: 'bpmnSubprocess', builtIn: { isCollapsed: true } },
      createTask('b', { parentId: 'a' }),
    ];
    const edges = [
      { id: 'c', edgeType: 'message', sourceId: 'pool', targetId: 'b' },
    ];
    const { findElement } = await exportXml(createBundle({ objects, edges }));
    expect(findElement('SubProcess_a_di').attributes.isExpanded).toBe('true');
    expect(findElement('MessageFlow_c_di').name).toBe('bpmndi:BPMNEdge');
  });

  test('leaves out diagrams of other types', async () => {
    const { root } = await exportXml(
      createTestBundle({ diagrams: [{ id: 'chart' }, { type }] }),
    );
    expect(findChildren(root, 'bpmndi:BPMNDiagram')).toHaveLength(1);
  });

  test('is refused for a project without a collaboration', async () => {
    await expect(
      exportXml(createTestBundle({ diagrams: [{}] })),
    ).rejects.toThrow('no bpmnCollaboration');
  });
});

describe('export followed by import', () => {
  test.each(['<b>&"\'', '<p>a</p>', ']]>', 'a\nb\tc', '😀 007', '&amp;'])(
    'keeps %j as text',
    async text => {
      const fields = { label: { en: text }, description: { en: text } };
      expect((await reimportTask(fields)).task).toMatchObject(fields);
    },
  );

  test('keeps every language of a label', async () => {
    const label = { en: 'Check', de: 'Prüfen' };
    expect((await reimportTask({ label })).task.label).toEqual(label);
  });

  test('does not turn fallback text into a translation', async () => {
    expect(
      (await reimportTask({ label: { de: 'Prüfen' } })).task.label,
    ).toEqual({ de: 'Prüfen' });
  });

  test('takes a name that another tool has changed', async () => {
    const editXml = xml => xml.replace('name="Prüfen"', 'name="Inspect"');
    expect(
      (await reimportTask({ label: { de: 'Prüfen' } }, { editXml })).task.label,
    ).toEqual({ en: 'Inspect', de: 'Prüfen' });
  });

  test('keeps the default language of the project', async () => {
    const { bundle } = await reimportTask({}, { languages: ['de', 'en'] });
    expect(bundle.project).toMatchObject({
      languages: ['de', 'en'],
      defaultLanguage: 'de',
    });
  });

  test.each(['#E4EEFD', '#FFFFFF'])('keeps the color %s', async color => {
    expect((await reimportTask({ color })).task.color).toBe(color);
  });

  test.each([
    ['text', ' 007 ', []],
    ['number', -1.5, []],
    ['boolean', false, []],
    ['date', '2026-02-28', []],
    ['choice', 'High', ['Low', 'High']],
  ])('keeps a %s attribute', async (dataType, value, options) => {
    const definition = {
      objectType: 'bpmnTask',
      name: { en: 'Risk', de: 'Risiko' },
      dataType,
      options,
      required: true,
    };
    const { bundle, task } = await reimportTask(
      { attributes: { risk: value } },
      { attributeDefinitions: [{ id: 'risk', ...definition }] },
    );
    expect(bundle.attributeDefinitions).toMatchObject([definition]);
    expect(task.attributes).toEqual({
      [bundle.attributeDefinitions[0].id]: value,
    });
  });

  test('reports an attribute value that does not fit its type', async () => {
    const attributeDefinitions = [
      {
        id: 'cost',
        objectType: 'bpmnTask',
        name: { en: 'Cost' },
        dataType: 'number',
      },
    ];
    const { skipped } = await reimportTask(
      { attributes: { cost: 'high' } },
      { attributeDefinitions },
    );
    expect(skipped).toMatchObject([
      { name: 'Cost', reasonKey: 'exchange.skipped.invalidValue' },
    ]);
  });

  test('keeps a link to another collaboration', async () => {
    const diagrams = [
      { type, objects: [createTask('a', { linkedDiagramId: 'detail' })] },
      { type, id: 'detail' },
    ];
    const { bundle, findEntity } = importXml(
      (await exportXml(createTestBundle({ diagrams }))).xml,
    );
    expect(findEntity('Task_a').linkedDiagramId).toBe(
      bundle.models[1].diagram.id,
    );
  });

  test('keeps the members of a group whose frame covers other objects', async () => {
    const builtIn = { groupId: 'group' };
    const objects = [
      { id: 'group', objectType: 'bpmnGroup' },
      createTask('a', { builtIn }),
      createTask('b'),
      createTask('c', { builtIn }),
    ];
    const { model } = importXml(
      (await exportXml(createBundle({ objects }))).xml,
    );
    expect(
      listObjects(model).filter(object => object.builtIn.groupId),
    ).toHaveLength(2);
  });
});
