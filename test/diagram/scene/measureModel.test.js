import { createDraft, updateObject } from '../../../src/diagram/model/draft';
import { measureModel } from '../../../src/diagram/scene/measureModel';
import { createStepChain, createTestModel } from '../../helpers/bundles';

function measureStep(label, languageOrder = ['en']) {
  const objects = [{ id: 'a', objectType: 'flowStep', label }];
  return measureModel(createTestModel({ objects }), languageOrder).objects[0];
}

function listEnds({ edges }) {
  return edges.map(({ sourceId, targetId }) => `${sourceId}>${targetId}`);
}

test.each([
  ['a long sentence', 'Inspect the returned item for damage '.repeat(6)],
  ['a long word', 'Kraftfahrzeughaftpflichtversicherung'],
  ['Chinese', '检查退回的商品是否损坏并记录结果'.repeat(4)],
  ['Arabic', 'فحص البضاعة المرتجعة وتسجيل النتيجة في النظام'],
  ['emoji', '📦'.repeat(40)],
])('grows a shape around %s', (_, label) => {
  const { width, height, text } = measureStep(label).metrics;
  expect(text.lines.join('').replace(/ /g, '')).toBe(label.replace(/ /g, ''));
  expect(width).toBeGreaterThan(text.width);
  expect(height).toBeGreaterThan(text.height);
});

test('uses the italic font for a missing translation', () => {
  expect(
    measureStep({ de: 'Prüfen' }, ['en', 'de']).metrics.text,
  ).toMatchObject({
    lines: ['Prüfen'],
    font: 'italic',
  });
});

test('measures only the edited object again', () => {
  const model = createTestModel(createStepChain(['A', 'B']));
  const before = measureModel(model, ['en']).objects;
  const draft = createDraft(model);
  updateObject(draft, 'B', { label: { en: 'Pack' } });
  const after = measureModel(draft, ['en']).objects;
  expect(after[0]).toBe(before[0]);
  expect(after[1].content.text).toBe('Pack');
});

test('measures an edge label again in another language', () => {
  const { objects, edges } = createStepChain(['A', 'B']);
  const model = createTestModel({
    objects,
    edges: [{ ...edges[0], label: { en: 'Yes', de: 'Ja' } }],
  });
  measureModel(model, ['en', 'de']);
  expect(measureModel(model, ['de', 'en']).edges[0].label.lines).toEqual([
    'Ja',
  ]);
});

test('restyles an unchanged edge when its source changes type', () => {
  const model = createTestModel({
    type: 'bpmnCollaboration',
    objects: [
      { id: 'a', objectType: 'bpmnGateway' },
      { id: 'b', objectType: 'bpmnTask' },
    ],
    edges: [
      {
        edgeType: 'sequence',
        sourceId: 'a',
        targetId: 'b',
        builtIn: { flowType: 'conditional' },
      },
    ],
  });
  measureModel(model, ['en']);
  const draft = createDraft(model);
  updateObject(draft, 'a', { objectType: 'bpmnTask' });
  expect(measureModel(draft, ['en']).edges[0].style.sourceMarker).toBe(
    'hollowDiamond',
  );
});

test('derives the connectors of a tree from parentId', () => {
  const model = createTestModel({
    type: 'mindMap',
    objects: [
      { id: 'root', objectType: 'mindNode' },
      { id: 'topic', objectType: 'mindNode', parentId: 'root' },
    ],
  });
  expect(measureModel(model, ['en']).edges).toMatchObject([
    { kind: 'connector', sourceId: 'root', targetId: 'topic' },
  ]);
});

describe('a collapsed container', () => {
  const builtIn = { isCollapsed: true };
  const measureCollapsed = (...ends) =>
    measureModel(
      createTestModel({
        type: 'bpmnCollaboration',
        objects: [
          { id: 'task', objectType: 'bpmnTask' },
          { id: 'outer', objectType: 'bpmnSubprocess', builtIn },
          {
            id: 'inner',
            objectType: 'bpmnSubprocess',
            parentId: 'outer',
            builtIn,
          },
          { id: 'first', objectType: 'bpmnTask', parentId: 'inner' },
          { id: 'second', objectType: 'bpmnTask', parentId: 'inner' },
        ],
        edges: ends.map(([sourceId, targetId]) => ({
          edgeType: 'sequence',
          sourceId,
          targetId,
        })),
      }),
      ['en'],
    );

  test('hides all its descendants', () => {
    const { objects } = measureCollapsed();
    expect(objects.map(({ object }) => object.id)).toEqual(['task', 'outer']);
  });

  test('takes over an edge to a hidden object', () => {
    expect(listEnds(measureCollapsed(['task', 'first']))).toEqual([
      'task>outer',
    ]);
  });

  test('omits an edge between two hidden objects', () => {
    expect(listEnds(measureCollapsed(['first', 'second']))).toEqual([]);
  });
});
