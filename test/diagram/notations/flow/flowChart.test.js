import { flowChart } from '../../../../src/diagram/notations/flow/flowChart';
import { createFlowTestKit } from './flowTestKit';

const { buildFlow, getSuccessorId, listWarnings } = createFlowTestKit(
  flowChart,
  'flow',
);

function listConnectorWarnings(exitLabel, entryLabel) {
  return listWarnings(
    {
      start: 'flowStart',
      exit: { objectType: 'flowConnector', label: exitLabel },
      entry: { objectType: 'flowConnector', label: entryLabel },
      end: 'flowEnd',
    },
    ['start > exit', 'entry > end'],
  );
}

test('the palette begins with step, decision, end, document and data', () => {
  const items = flowChart.listPaletteItems(buildFlow({})).slice(0, 5);
  expect(items.map(item => item.id)).toEqual([
    'flowStep',
    'flowDecision',
    'flowEnd',
    'flowDocument',
    'flowData',
  ]);
});

test('an empty diagram offers a start', () => {
  expect(flowChart.getFirstItem(buildFlow({})).id).toBe('flowStart');
});

test('the first object added to a lane is a start', () => {
  expect(getSuccessorId(buildFlow({ lane: 'flowLane' }), 'lane')).toBe(
    'flowStart',
  );
});

test('a step follows the start', () => {
  expect(getSuccessorId(buildFlow({ start: 'flowStart' }), 'start')).toBe(
    'flowStep',
  );
});

test('a decision needs two branches even when two flows enter it', () => {
  expect(
    listWarnings(
      { first: 'flowStep', second: 'flowStep', decision: 'flowDecision' },
      ['first > decision > second > decision'],
    ),
  ).toEqual([['decision', 'flows.warnings.tooFewBranches']]);
});

test('the flow continues between connectors with the same label', () => {
  expect(listConnectorWarnings('A', 'a')).toEqual([]);
});

test('connectors with different labels leave the flow broken', () => {
  expect(listConnectorWarnings({ en: 'A', de: 'A' }, 'B')).toEqual([
    ['entry', 'flows.warnings.unreachable'],
    ['exit', 'flows.warnings.deadEnd'],
  ]);
});
