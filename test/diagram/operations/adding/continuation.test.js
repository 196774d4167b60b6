import { editModel } from '../../../../src/diagram/model/patches';
import {
  findQuestionFields,
  isBranch,
  suggestBranchLabel,
} from '../../../../src/diagram/operations/edges/branches';
import { addContinuation } from '../../../../src/diagram/operations/adding/continuation';
import {
  BRANCHED_FLOW,
  buildDiagram,
  COLLABORATION,
  formatEdges,
  LINEAR_FLOW,
  listChildIds,
  MIND_MAP,
} from '../operationTestKit';

function continueAfter(model, objectId) {
  return editModel(model, draft => addContinuation(draft, objectId));
}

describe('addContinuation', () => {
  test('adds the next sibling of a tree node', () => {
    const { model, result } = continueAfter(MIND_MAP, 'a');
    expect(listChildIds(model, 'root')).toEqual(['a', result.id, 'b']);
  });

  test('adds a child of a root', () => {
    expect(continueAfter(MIND_MAP, 'root').result.parentId).toBe('root');
  });

  test('adds a lane after a lane', () => {
    const { model, result } = continueAfter(COLLABORATION, 'sales');
    expect(listChildIds(model, 'shop')).toEqual([
      'sales',
      result.id,
      'finance',
    ]);
  });

  test('uses the successor type of the notation', () => {
    const model = buildDiagram('epc', { event: 'epcEvent' });
    expect(continueAfter(model, 'event').result.objectType).toBe('epcFunction');
  });

  test('opens the missing branch after an end', () => {
    const flow = buildDiagram(
      'flowChart',
      { question: 'flowDecision', a: 'flowStep', end: 'flowEnd' },
      ['question > a > end'],
    );
    const { model, result } = continueAfter(flow, 'end');
    expect(formatEdges(model)).toContain(`question > ${result.id}`);
  });

  test('adds nothing after an end when every decision has two branches', () => {
    expect(continueAfter(BRANCHED_FLOW, 'end').result).toBeNull();
  });
});

describe('isBranch', () => {
  function isLastEdgeBranch(builtIn, chains) {
    const model = buildDiagram(
      'bpmnCollaboration',
      {
        a: 'bpmnTask',
        b: 'bpmnTask',
        gateway: { objectType: 'bpmnGateway', builtIn },
        c: 'bpmnTask',
      },
      chains,
    );
    return isBranch(model, model.edges['gateway > c']);
  }

  test('is true after an exclusive split', () => {
    expect(isLastEdgeBranch({}, ['a > gateway > c'])).toBe(true);
  });

  test('is false after a parallel split', () => {
    expect(
      isLastEdgeBranch({ gatewayType: 'parallel' }, ['a > gateway > c']),
    ).toBe(false);
  });

  test('is false after a merge', () => {
    expect(isLastEdgeBranch({}, ['b > gateway', 'a > gateway > c'])).toBe(
      false,
    );
  });
});

test.each([
  [[], 'Yes'],
  [['question > a: yes'], 'No'],
  [['question > a: No'], 'Yes'],
  [['question > a: By card'], ''],
  [['question > a: Yes', 'question > b: No'], ''],
])('suggests for a new branch beside %j the label "%s"', (chains, expected) => {
  const model = buildDiagram(
    'flowChart',
    { question: 'flowDecision', a: 'flowStep', b: 'flowStep' },
    chains,
  );
  expect(
    suggestBranchLabel(model, { sourceId: 'question' }, ['Yes', 'No'], 'en'),
  ).toBe(expected);
});

describe('findQuestionFields', () => {
  test.each(['In stock?', 'In stock? ', '有库存？'])(
    'takes "%s" for a decision',
    text => {
      expect(
        findQuestionFields(LINEAR_FLOW, LINEAR_FLOW.objects.a, text),
      ).toEqual({ objectType: 'flowDecision' });
    },
  );

  test('leaves a question alone where splits have no label', () => {
    const model = buildDiagram('epc', { a: 'epcFunction' });
    expect(findQuestionFields(model, model.objects.a, 'In stock?')).toBeNull();
  });
});
