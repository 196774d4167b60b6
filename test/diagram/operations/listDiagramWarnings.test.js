import {
  isAttributeFilled,
  listDiagramWarnings,
} from '../../../src/diagram/operations/listDiagramWarnings';
import { BRANCHED_FLOW, buildDiagram } from './operationTestKit';

const OWNER = {
  id: 'owner',
  objectType: 'flowStep',
  name: { en: 'Owner', de: 'Zuständig' },
  required: true,
};
const model = buildDiagram('flowChart', {
  a: 'flowStep',
  b: { objectType: 'flowStep', attributes: { owner: 'Ana' } },
  c: 'flowDocument',
});

test.each([
  [0, true],
  [false, true],
  ['x', true],
  ['', false],
  ['  ', false],
  [null, false],
  [undefined, false],
])('isAttributeFilled(%j) is %s', (value, expected) => {
  expect(isAttributeFilled(value)).toBe(expected);
});

test('names a missing required attribute in the active language', () => {
  expect(listDiagramWarnings(model, [OWNER], ['de', 'en'])).toEqual([
    {
      elementId: 'a',
      messageKey: 'editor.warnings.missingAttribute',
      values: { name: 'Zuständig' },
    },
  ]);
});

test('ignores an optional attribute', () => {
  expect(listDiagramWarnings(model, [{ ...OWNER, required: false }])).toEqual(
    [],
  );
});

test('includes the warnings of the notation', () => {
  expect(listDiagramWarnings(BRANCHED_FLOW, [])).toMatchObject([
    { elementId: 'b', messageKey: 'flows.warnings.deadEnd' },
  ]);
});
