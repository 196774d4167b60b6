import fc from 'fast-check';
import { createGraph } from './createGraph';

const ROLES = [
  ...[
    'step',
    'step',
    'step',
    'step',
    'decision',
    'decision',
    'parallel',
    'bar',
  ],
  ...['start', 'end', 'container', 'boundary', 'attachment', 'attachment'],
  ...['overlay', 'pool', 'lane'],
];
const PARENT_ROLES = { pool: [], lane: ['pool', 'lane'], overlay: [] };

const arbitraryIndex = fc.noBias(fc.nat(999));
const arbitrarySize = fc.record({
  width: fc.integer({ min: 30, max: 220 }),
  height: fc.integer({ min: 14, max: 110 }),
});
const arbitraryLabel = fc.option(arbitrarySize, { freq: 2 });
const arbitraryEndLabel = fc.oneof(
  { arbitrary: fc.constant(null), weight: 9 },
  arbitrarySize,
);

const arbitraryNode = fc.record({
  role: fc.noBias(fc.constantFrom(...ROLES)),
  size: arbitrarySize,
  label: arbitraryLabel,
  parentIndex: fc.option(arbitraryIndex, { freq: 8 }),
  overlayIndex: fc.option(arbitraryIndex, { freq: 2 }),
});
const arbitraryEdge = fc.record({
  sourceIndex: arbitraryIndex,
  targetIndex: arbitraryIndex,
  role: fc.constantFrom('flow', 'flow', 'flow', 'message', 'attachment'),
  isReversed: fc.constantFrom(false, false, false, true),
  label: arbitraryLabel,
  sourceLabel: arbitraryEndLabel,
  targetLabel: arbitraryEndLabel,
});

function selectId(nodes, isCandidate, index) {
  const ids = Object.keys(nodes).filter(id => isCandidate(nodes[id].role));
  return index === null || ids.length === 0 ? null : ids[index % ids.length];
}

function describeNode(nodes, { role, size, label, parentIndex, overlayIndex }) {
  const selectByRole = (roles, index) =>
    selectId(nodes, each => roles.includes(each), index);
  const parentRoles = PARENT_ROLES[role];
  const parentId = selectByRole(
    parentRoles ?? ['pool', 'lane', 'container'],
    parentIndex,
  );
  if (parentRoles) {
    return { role, parentId };
  }
  const fields = {
    role,
    parentId,
    overlayId: selectByRole(['overlay'], overlayIndex),
  };
  const hostId = selectByRole(['step', 'container'], parentIndex);
  if (role === 'boundary' && hostId) {
    return { ...fields, label, hostId, parentId: nodes[hostId].parentId };
  }
  if (role === 'bar') {
    return {
      ...fields,
      role: 'parallel',
      width: 8,
      height: 60,
      outline: null,
      label,
    };
  }
  return role === 'step' || role === 'container'
    ? { ...fields, ...size }
    : { ...fields, label };
}

function buildGraph({ nodeSeeds, edgeSeeds, direction, kind }) {
  const nodes = {};
  nodeSeeds.forEach((seed, index) => {
    nodes[`n${index}`] = describeNode(nodes, seed);
  });
  const selectEnd = index => selectId(nodes, () => true, index);
  const paths = selectEnd(0)
    ? edgeSeeds.map(({ sourceIndex, targetIndex, ...fields }) => [
        `${selectEnd(sourceIndex)} ${selectEnd(targetIndex)}`,
        fields,
      ])
    : [];
  return createGraph({ nodes, paths, direction, kind });
}

/** Graphs with every role, in which any edge may join any two nodes. */
export const arbitraryGraph = fc
  .record({
    nodeSeeds: fc.array(arbitraryNode, { maxLength: 30, size: 'max' }),
    edgeSeeds: fc.array(arbitraryEdge, { maxLength: 40, size: 'max' }),
    direction: fc.constantFrom('right', 'down'),
    kind: fc.constantFrom('flow', 'flow', 'layered'),
  })
  .map(buildGraph);
