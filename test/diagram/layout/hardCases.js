const label = { width: 70, height: 30 };
const longLabel = { width: 260, height: 120 };
const message = { role: 'message' };
const attachment = { role: 'attachment' };
const bar = { role: 'parallel', width: 8, height: 60, outline: null };

function describeNodes(ids, fields) {
  return Object.fromEntries(ids.split(' ').map(id => [id, fields]));
}

/** Arguments of createGraph, with a `crossingCount` where crossings are unavoidable. */
export const HARD_CASES = {
  'several boundary events with one successor': {
    nodes: {
      end: 'end',
      ...describeNodes('b1 b2 b3', { role: 'boundary', hostId: 'task', label }),
    },
    paths: [
      'first task next end',
      'b1 handler end',
      'b2 handler',
      'b3 handler',
    ],
  },
  'a retry from a boundary event': {
    nodes: {
      end: 'end',
      ...describeNodes('b1 b2', { role: 'boundary', hostId: 'task', label }),
    },
    paths: ['first task end', 'b1 task', 'b2 wait first'],
  },
  'nested three-way splits': {
    nodes: describeNodes('s1 j1 s2 j2 s3 j3', { role: 'decision', label }),
    paths: [
      ...['first s1 s2 a j2 j1 last', 's2 b j2', 's2 c j2'],
      ...['s1 s3 d j3 j1', 's3 e j3', 's3 f j3', 's1 g j1'],
    ],
  },
  'a split with six labeled branches of different lengths': {
    nodes: {
      split: { role: 'decision', label },
      j1: 'decision',
      j2: 'decision',
    },
    paths: [
      ...['a', 'b', 'c', 'd', 'e', 'f'].map(id => [`split ${id}`, { label }]),
      ...['first split', 'a j1 g j2', 'b j2', 'c j2', 'd j1', 'e j2'],
    ],
  },
  'overlapping loops': {
    nodes: describeNodes('g1 g2 g3', 'decision'),
    paths: [
      'first a b g1 c g2 g3 last',
      ['g1 a', { label }],
      ['g2 b', { label }],
      'g3 a',
    ],
  },
  'rework steps': {
    nodes: { ...describeNodes('g1 g2', 'decision'), end: 'end' },
    paths: ['first a g1 fix a', 'g1 b g2 end', 'g2 r1 r2 b'],
  },
  'messages to a black box and across a middle pool': {
    crossingCount: 1,
    nodes: {
      ...describeNodes('top middle bottom', 'pool'),
      ...describeNodes('a b c', { parentId: 'middle' }),
      ...describeNodes('x y z', { parentId: 'bottom' }),
    },
    paths: [
      ...['a b c', 'x y z'],
      ...['top a top', 'a x a', 'y top', 'top bottom'].map(path => [
        path,
        { ...message, label },
      ]),
    ],
  },
  'nested and empty lanes': {
    nodes: {
      pool: 'pool',
      ...describeNodes('outer empty last', { role: 'lane', parentId: 'pool' }),
      ...describeNodes('inner1 inner2', { role: 'lane', parentId: 'outer' }),
      a: { parentId: 'inner1' },
      b: { parentId: 'last' },
      c: { parentId: 'inner2' },
      d: { parentId: 'pool' },
    },
    paths: ['a b c d'],
  },
  'a data object used by many tasks': {
    nodes: { data: { role: 'attachment', label } },
    paths: [
      'a b c d e f',
      ...['a data b', 'c data d', 'data e', 'data f'].map(path => [
        path,
        attachment,
      ]),
    ],
  },
  'many attachments on one task': {
    nodes: describeNodes('p q r s t u v w', 'attachment'),
    paths: [
      'a b c d e',
      ...['p b q', 'b r', 's d t', 'u d v', 'd w'].map(path => [
        path,
        attachment,
      ]),
    ],
  },
  'very long labels': {
    nodes: {
      start: { role: 'start', label: longLabel },
      split: { role: 'decision', label: longLabel },
    },
    paths: ['start split a', 'split b', 'split c'].map(path => [
      path,
      { label: longLabel },
    ]),
  },
  'edges into a nested container': {
    nodes: {
      ...describeNodes('partner pool', 'pool'),
      outer: { role: 'container', parentId: 'pool' },
      inner: { role: 'container', parentId: 'outer' },
      ...describeNodes('first last handler', { parentId: 'pool' }),
      a: { parentId: 'outer' },
      ...describeNodes('b c', { parentId: 'inner' }),
      data: { role: 'attachment', parentId: 'pool' },
      error: { role: 'boundary', hostId: 'outer', parentId: 'pool', label },
    },
    paths: [
      'first outer last',
      'a inner',
      'b c',
      'error handler',
      ['partner c', message],
      ['data b', attachment],
    ],
  },
  'edges to a container and to its first child': {
    nodes: { box: 'container', a: { parentId: 'box' } },
    paths: ['first a', 'first box last', 'a last'],
  },
  'fork and join bars': {
    nodes: { fork: bar, join: bar },
    paths: [
      'first fork a join last',
      'fork b c join',
      'fork d join',
      'fork e join',
    ],
  },
  'self loops and parallel edges': {
    paths: [
      ['a a b b', { label }],
      ['b c', { label }],
      ['b c', { label }],
      'b c',
      'c d c',
    ],
  },
  'a cycle without a start, beside unconnected nodes': {
    paths: ['a b c a', 'p', 'q', 'r', 's', 't'],
  },
  'an overlay around two of three branches': {
    nodes: {
      group: 'overlay',
      ...describeNodes('split join', 'decision'),
      ...describeNodes('b c', { overlayId: 'group' }),
    },
    paths: ['first split a join', 'split b join', 'split c join'],
  },
};
