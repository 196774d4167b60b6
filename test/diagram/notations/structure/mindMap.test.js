import { mindMap } from '../../../../src/diagram/notations/structure/mindMap';
import { getSwatchColor } from '../../../../src/diagram/shapes/paints';
import {
  createStructureTestKit,
  drawObject,
  getSwatch,
} from './structureTestKit';

const { buildDiagram, getParentRefusal, getRefusal, listInitialLabels } =
  createStructureTestKit(mindMap);

function buildMindMap(mainTopicFields) {
  const objectType = 'mindNode';
  return buildDiagram({
    root: objectType,
    main: { objectType, parentId: 'root', label: 'Goals', ...mainTopicFields },
    other: { objectType, parentId: 'root' },
    subtopic: { objectType, parentId: 'main' },
    detail: { objectType, parentId: 'subtopic' },
  });
}

const model = buildMindMap();

test('begins with a root that has the name of the diagram', () => {
  expect(listInitialLabels()).toEqual(['Plan']);
});

test('rejects deleting the root', () => {
  expect(mindMap.validateDeletion(model, model.objects.root)).toBe(
    'structures.refusals.rootDeletion',
  );
});

test('accepts deleting a topic', () => {
  expect(mindMap.validateDeletion(model, model.objects.main)).toBeNull();
});

test('rejects a second root', () => {
  expect(getParentRefusal(model, 'main', null)).toBe(
    'structures.refusals.secondRoot',
  );
});

test('rejects a connection', () => {
  expect(getRefusal(model, 'main', 'other')).toBe(
    'structures.refusals.treeHasNoConnections',
  );
});

test('adds a topic to the root when nothing is selected', () => {
  expect(mindMap.getDefaultParent(model, { objectType: 'mindNode' }).id).toBe(
    'root',
  );
});

test('colors each topic by its main branch', () => {
  expect(['main', 'detail', 'other'].map(id => getSwatch(model, id))).toEqual([
    'green',
    'green',
    'blue',
  ]);
});

test('passes a chosen color on to the subtopics', () => {
  expect(
    getSwatch(buildMindMap({ color: getSwatchColor('red') }), 'detail'),
  ).toBe('red');
});

test('draws branches thinner with depth', () => {
  const getWidth = id =>
    mindMap.getConnectorStyle(model.objects[id], model).strokeWidth;
  expect(['main', 'subtopic', 'detail'].map(getWidth)).toEqual([4.5, 2.5, 1.5]);
});

test('shows the number of subtopics on a collapsed topic', () => {
  expect(
    drawObject(buildMindMap({ builtIn: { isCollapsed: true } }), 'main').lines,
  ).toEqual(['Goals', '1']);
});
