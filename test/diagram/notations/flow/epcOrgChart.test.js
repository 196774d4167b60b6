import { epcOrgChart } from '../../../../src/diagram/notations/flow/epcOrgChart';
import { measureModel } from '../../../../src/diagram/scene/measureModel';
import { createFlowTestKit } from './flowTestKit';

const { buildFlow, getRefusal, getSuccessorId, listWarnings } =
  createFlowTestKit(epcOrgChart);
const objects = {
  site: 'epcOrgLocation',
  unit: { objectType: 'epcOrgUnit', parentId: 'site' },
  position: { objectType: 'epcOrgPosition', parentId: 'unit' },
};
const model = buildFlow(objects);

test.each([
  ['site', 'epcOrgUnit'],
  ['unit', 'epcOrgPosition'],
  ['position', 'epcOrgPerson'],
])('the default child of a %s is %s', (objectId, expected) => {
  expect(getSuccessorId(model, objectId)).toBe(expected);
});

test('derives a line from each parent to its child', () => {
  const { edges } = measureModel(model, ['en']);
  expect(edges.map(edge => [edge.sourceId, edge.targetId])).toEqual([
    ['site', 'unit'],
    ['unit', 'position'],
  ]);
});

test('rejects a connection outside the hierarchy', () => {
  expect(getRefusal(model, 'site', 'position')).toBe(
    'structures.refusals.treeHasNoConnections',
  );
});

test('reports a person outside the hierarchy', () => {
  expect(listWarnings({ ...objects, person: 'epcOrgPerson' })).toEqual([
    ['person', 'structures.warnings.outsideHierarchy'],
  ]);
});
