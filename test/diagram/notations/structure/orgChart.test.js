import { orgChart } from '../../../../src/diagram/notations/structure/orgChart';
import { getInitials } from '../../../../src/diagram/notations/structure/shapes/orgShapes';
import { createStructureTestKit, drawObject } from './structureTestKit';

const { buildDiagram, getParentRefusal, getSuccessorId, listWarnings } =
  createStructureTestKit(orgChart);

const model = buildDiagram({
  head: {
    objectType: 'orgPosition',
    label: 'Director',
    builtIn: { holder: 'Ada Lee' },
  },
  staff: { objectType: 'orgStaff', parentId: 'head' },
  sales: { objectType: 'orgDepartment', parentId: 'head' },
  person: {
    objectType: 'orgPerson',
    label: 'Mei Chen',
    builtIn: { jobTitle: 'Buyer' },
  },
});

test('accepts a move to another parent', () => {
  expect(getParentRefusal(model, 'person', 'sales')).toBeNull();
});

test('rejects a report to a staff position', () => {
  expect(getParentRefusal(model, 'person', 'staff')).toBe(
    'structures.refusals.staffHasNoReports',
  );
});

test('rejects turning a position with reports into a staff position', () => {
  const staff = { ...model.objects.head, objectType: 'orgStaff' };
  expect(orgChart.validateParent(model, staff, null)).toBe(
    'structures.refusals.staffHasNoReports',
  );
});

test('adds a child of the same type as its siblings in the line', () => {
  expect(getSuccessorId(model, 'head')).toBe('orgDepartment');
});

test('adds a person to an empty department', () => {
  expect(getSuccessorId(model, 'sales')).toBe('orgPerson');
});

test('warns about an object outside the hierarchy', () => {
  expect(listWarnings({ head: 'orgPosition', person: 'orgPerson' })).toEqual([
    ['person', 'structures.warnings.outsideHierarchy'],
  ]);
});

test('shows the holder of a position', () => {
  expect(drawObject(model, 'head').lines).toEqual(['Director', 'Ada Lee']);
});

test('shows the initials and the job title of a person', () => {
  expect(drawObject(model, 'person').lines).toEqual([
    'MC',
    'Mei Chen',
    'Buyer',
  ]);
});

test.each([
  ['Dr. Anna von Berg', 'AB'],
  ['J. Smith (interim)', 'JS'],
  ['  e\u0301mile  zola ', 'ÉZ'],
  ['Madonna', 'M'],
  ['田中 愛子', '田愛'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
