import { addNext } from '../../../../src/diagram/operations/adding/addNext';
import { changeObjectType } from '../../../../src/diagram/operations/changeType';
import { moveAfter } from '../../../../src/diagram/operations/hierarchy/moveAfter';
import { moveToParent } from '../../../../src/diagram/operations/hierarchy/moveToParent';
import {
  applyOperation,
  buildDiagram,
  createChild,
  formatEdges,
} from '../operationTestKit';

const SINGLE_ANSWER = buildDiagram(
  'flowChart',
  { question: 'flowDecision', a: 'flowStep', b: 'flowStep' },
  ['question > a', 'a > b'],
);
const [FIRST_ANSWER] = Object.values(SINGLE_ANSWER.edges);
const PARALLEL_FLOWS = {
  ...SINGLE_ANSWER,
  edges: {
    ...SINGLE_ANSWER.edges,
    second: { ...FIRST_ANSWER, id: 'second', order: 2 },
  },
};

/** Each of `taskCount` tasks leads to an end, and to a hub in another lane. Counts the reads of an unrelated edge. */
function countUnrelatedReads(taskCount, operation, parameters) {
  const taskIds = Array.from(
    { length: taskCount },
    (_, index) => `task${index}`,
  );
  const model = buildDiagram(
    'bpmnCollaboration',
    {
      shop: 'bpmnPool',
      supplier: 'bpmnPool',
      sales: createChild('shop', 'bpmnLane'),
      finance: createChild('shop', 'bpmnLane'),
      x: createChild('supplier', 'bpmnTask'),
      y: createChild('supplier', 'bpmnTask'),
      hub: createChild('finance', 'bpmnTask'),
      next: createChild('finance', 'bpmnTask'),
      end: createChild('sales', 'bpmnEndEvent'),
      ...Object.fromEntries(
        taskIds.map(id => [id, createChild('sales', 'bpmnTask')]),
      ),
    },
    [
      'x > y',
      'hub > next',
      ...taskIds.flatMap(id => [`${id} > hub`, `${id} > end`]),
    ],
  );
  const readSourceId = jest.fn(() => 'x');
  Object.defineProperty(Object.values(model.edges)[0], 'sourceId', {
    get: readSourceId,
  });
  applyOperation(model, operation, ...parameters);
  return readSourceId.mock.calls.length;
}

test.each([
  ['moving a lane to another pool', moveToParent, ['finance', 'supplier']],
  ['moving a step', moveAfter, ['hub', 'next']],
  ['changing a type', changeObjectType, ['hub', { objectType: 'bpmnGateway' }]],
  ['inserting before an end', addNext, ['end', { objectType: 'bpmnTask' }]],
])(
  '%s does not scan the diagram once per affected edge',
  (title, operation, parameters) => {
    expect(countUnrelatedReads(50, operation, parameters)).toBe(
      countUnrelatedReads(5, operation, parameters),
    );
  },
);

test('a decision with two flows to one step cannot become a step', () => {
  expect(() =>
    applyOperation(PARALLEL_FLOWS, changeObjectType, 'question', {
      objectType: 'flowStep',
    }),
  ).toThrow('flows.refusals.alreadyConnected');
});

test('moving a step away joins two unlabeled flows from one predecessor', () => {
  const model = applyOperation(PARALLEL_FLOWS, moveAfter, 'a', 'b');

  expect(formatEdges(model)).toEqual(['question > b', 'b > a']);
});
