import fc from 'fast-check';
import { listEdges } from '../../../src/diagram/model/queries';
import { NOTATIONS } from '../../../src/diagram/notations/registry';
import {
  buildOutline,
  listReadingOrder,
} from '../../../src/diagram/reading/buildOutline';
import { listVisibleObjects } from '../../../src/diagram/scene/listVisibleObjects';
import { createModelArbitrary } from '../../helpers/modelArbitraries';
import { createProcess, GATEWAY } from './readingTestKit';

/** One dot stands for each level. */
function listLines(model) {
  return buildOutline(model)
    .filter(({ kind }) => kind !== 'next')
    .map(
      ({ kind, elementId, depth }) =>
        '.'.repeat(depth) +
        (kind === 'object' ? elementId : `${kind} ${elementId}`),
    );
}

test('indents the branches of a decision, and continues at their join', () => {
  const model = createProcess(['a ask yes join z', 'ask no join'], {
    ask: GATEWAY,
  });
  expect(listLines(model)).toEqual([
    'a',
    'ask',
    '.branch ask>yes',
    '.yes',
    '.join yes>join',
    '.branch ask>no',
    '.no',
    '.join no>join',
    'join',
    'z',
  ]);
});

test('keeps the join of a nested decision inside the outer branch', () => {
  const model = createProcess([
    'outer inner a join z',
    'inner join',
    'outer z',
  ]);
  expect(listLines(model).filter(line => !line.includes('>'))).toEqual([
    'outer',
    '.inner',
    '..a',
    '.join',
    'z',
  ]);
});

test('lists a loop as a return to an earlier step', () => {
  expect(listLines(createProcess(['a b ask z', 'ask b']))).toEqual([
    'a',
    'b',
    'ask',
    '.branch ask>z',
    '.z',
    '.branch ask>b',
    '.loop ask>b',
  ]);
});

test('lists a cycle that has no start', () => {
  expect(listLines(createProcess(['a b a']))).toEqual(['a', 'b', 'loop b>a']);
});

test('lists every start before the step that they share', () => {
  expect(
    listReadingOrder(createProcess(['mail record z', 'call record'])),
  ).toEqual(['mail', 'call', 'record', 'z']);
});

test('follows a flow across the lanes of its pool', () => {
  const model = createProcess(['a b c'], {
    pool: ['bpmnPool'],
    sales: ['bpmnLane', {}, 'pool'],
    store: ['bpmnLane', {}, 'pool'],
    a: ['bpmnTask', {}, 'sales'],
    b: ['bpmnTask', {}, 'store'],
    c: ['bpmnTask', {}, 'sales'],
  });
  expect(listLines(model)).toEqual([
    'pool',
    '.sales',
    '.store',
    '.a',
    '.b',
    '.c',
  ]);
});

test('indents the path of a boundary event under its host', () => {
  const model = createProcess(['a z', 'timer remind'], {
    timer: ['bpmnBoundaryEvent', { hostId: 'a' }],
  });
  expect(listLines(model)).toEqual(['a', '.timer', '.remind', 'z']);
});

test.each([
  [false, ['sub', '.inner', 'z']],
  [true, ['sub', 'z']],
])(
  'lists a subprocess whose isCollapsed is %s',
  (isCollapsed, expectedLines) => {
    const model = createProcess(['sub z'], {
      sub: ['bpmnSubprocess', { isCollapsed }],
      inner: ['bpmnTask', {}, 'sub'],
    });
    expect(listLines(model)).toEqual(expectedLines);
  },
);

test('lists the line from a data object under the step that reads it', () => {
  const model = createProcess(['a z'], { file: ['bpmnDataObject'] }, [
    ['file', 'a', 'dataAssociation'],
  ]);
  expect(listLines(model)).toEqual(['a', '.relation file>a', 'z', 'file']);
});

test('lists 5,000 nested decisions without exhausting the call stack', () => {
  const ids = Array.from({ length: 5000 }, (_, index) => `step${index}`);
  const model = createProcess([ids.join(' '), ...ids.map(id => `${id} z`)]);
  expect(listReadingOrder(model)).toEqual([...ids, 'z']);
});

test.each(NOTATIONS)(
  'lists each object of any $type once, and omits no edge',
  notation => {
    fc.assert(
      fc.property(createModelArbitrary(notation), model => {
        const objectIds = listVisibleObjects(model).map(({ id }) => id);
        const listedIds = buildOutline(model).map(({ elementId }) => elementId);
        const omittedEdges = listEdges(model).filter(
          ({ id, sourceId, targetId }) =>
            objectIds.includes(sourceId) &&
            objectIds.includes(targetId) &&
            !listedIds.includes(id),
        );
        expect(listReadingOrder(model).sort()).toEqual(objectIds.sort());
        expect(omittedEdges).toEqual([]);
      }),
      { seed: 1, numRuns: 25 },
    );
  },
);
