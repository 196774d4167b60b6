import fc from 'fast-check';
import { createEdgeChain } from '../../../src/diagram/examples/createEdgeChain';
import { NOTATIONS } from '../../../src/diagram/notations/registry';
import { resolveWalk } from '../../../src/diagram/reading/walkThrough';
import { createTestModel } from '../../helpers/bundles';
import { createModelArbitrary } from '../../helpers/modelArbitraries';
import { createProcess, GATEWAY, PARALLEL_GATEWAY } from './readingTestKit';

const listObjectIds = moves => moves.map(({ objectId }) => objectId);
const getPath = walk => listObjectIds(walk.history).join(' ').trim();

/** Walks to the end, or to the first choice that `choiceIds` does not answer. */
function walkModel(model, ...choiceIds) {
  let walk = resolveWalk(model, []);
  for (;;) {
    const choiceId = walk.moves.length > 1 && choiceIds.shift();
    const move = walk.moves.find(
      ({ objectId }) => walk.moves.length === 1 || objectId === choiceId,
    );
    if (!move) {
      return walk;
    }
    walk = resolveWalk(model, [...walk.history, move]);
  }
}

describe('a decision', () => {
  const model = createProcess(['a ask yes z', 'ask no z'], { ask: GATEWAY });

  test('offers each branch', () => {
    expect(listObjectIds(walkModel(model).moves)).toEqual(['yes', 'no']);
  });

  test('lights only the chosen path at the end', () => {
    expect(walkModel(model, 'no').emphasizedIds).toEqual([
      'a',
      'a>ask',
      'ask',
      'ask>no',
      'no',
      'no>z',
      'z',
    ]);
  });
});

describe('a parallel split', () => {
  const gateways = { split: PARALLEL_GATEWAY, join: PARALLEL_GATEWAY };

  test('shows every branch before the join', () => {
    const model = createProcess(
      ['split a1 a2 join z', 'split b join', 'split c join'],
      gateways,
    );
    expect(getPath(walkModel(model))).toBe('split a1 a2 b c join z');
  });

  test('shows branches that never join', () => {
    const model = createProcess(['split a', 'split b'], {
      split: PARALLEL_GATEWAY,
    });
    expect(getPath(walkModel(model))).toBe('split a b');
  });

  test('reaches the join when the last branch ends elsewhere', () => {
    const model = createProcess(
      ['split a join z', 'split ask join', 'ask stop'],
      { ...gateways, ask: GATEWAY },
    );
    expect(getPath(walkModel(model, 'stop'))).toBe('split a ask stop join z');
  });

  test('finishes a nested split first', () => {
    const model = createProcess(
      ['split fork a merge join', 'fork b merge', 'split c join'],
      { ...gateways, fork: PARALLEL_GATEWAY },
    );
    expect(getPath(walkModel(model))).toBe('split fork a b merge c join');
  });
});

test('repeats a loop as often as it is chosen', () => {
  const model = createProcess(['a b ask z', 'ask b'], { ask: GATEWAY });
  expect(getPath(walkModel(model, 'b', 'z'))).toBe('a b ask b ask z');
});

test('asks where to start when there are several starts', () => {
  const walk = walkModel(createProcess(['mail z', 'call z']));
  expect([walk.phase, ...listObjectIds(walk.moves)]).toEqual([
    'start',
    'mail',
    'call',
  ]);
});

test.each([
  ['timer', 'a timer remind'],
  ['z', 'a z'],
])(
  'leaves a step with a boundary event through %s',
  (choiceId, expectedPath) => {
    const model = createProcess(['a z', 'timer remind'], {
      timer: ['bpmnBoundaryEvent', { hostId: 'a' }],
    });
    expect(getPath(walkModel(model, choiceId))).toBe(expectedPath);
  },
);

test.each([
  [false, 'a sub first second z'],
  [true, 'a sub z'],
])(
  'passes a subprocess whose isCollapsed is %s',
  (isCollapsed, expectedPath) => {
    const model = createProcess(['a sub z', 'first second'], {
      sub: ['bpmnSubprocess', { isCollapsed }],
      first: ['bpmnTask', {}, 'sub'],
      second: ['bpmnTask', {}, 'sub'],
    });
    expect(getPath(walkModel(model))).toBe(expectedPath);
  },
);

test('jumps from a link event to the one of the same name', () => {
  const createLink = (id, isThrowing) => ({
    id,
    objectType: 'bpmnIntermediateEvent',
    label: 'Page 2',
    builtIn: { eventDefinition: 'link', isThrowing },
  });
  const model = createTestModel({
    type: 'bpmnCollaboration',
    objects: [
      ...['a', 'z'].map(id => ({ id, objectType: 'bpmnTask' })),
      createLink('throw', true),
      createLink('catch', false),
    ],
    edges: [
      ...createEdgeChain('sequence', ['a', 'throw']),
      ...createEdgeChain('sequence', ['catch', 'z']),
    ],
  });
  expect(getPath(walkModel(model))).toBe('a throw catch z');
});

test('steps back when the current object no longer exists', () => {
  const history = walkModel(createProcess(['a b c'])).history.slice(0, 3);
  expect(resolveWalk(createProcess(['a b']), history).objectId).toBe('b');
});

test('walks a tree depth first', () => {
  const objects = [
    ['root', null],
    ['left', 'root'],
    ['right', 'root'],
    ['leaf', 'left'],
  ].map(([id, parentId]) => ({ id, parentId, objectType: 'mindNode' }));
  const model = createTestModel({ type: 'mindMap', objects });
  expect(getPath(walkModel(model))).toBe('root left leaf right');
});

test.each(NOTATIONS)(
  'always has a next move before the end of any $type',
  notation => {
    const choicesArbitrary = fc.array(fc.nat(), {
      minLength: 20,
      maxLength: 20,
    });
    fc.assert(
      fc.property(
        createModelArbitrary(notation),
        choicesArbitrary,
        (model, choices) => {
          let walk = resolveWalk(model, []);
          for (const choice of choices) {
            const move = walk.moves[choice % walk.moves.length];
            walk = move ? resolveWalk(model, [...walk.history, move]) : walk;
          }
          expect(walk.moves.length === 0).toBe(walk.phase === 'end');
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  },
);
