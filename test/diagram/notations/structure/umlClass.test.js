import { buildModel } from '../../../../src/diagram/model/buildModel';
import { umlClass } from '../../../../src/diagram/notations/structure/umlClass';
import { measureModel } from '../../../../src/diagram/scene/measureModel';
import { createStructureTestKit, drawObject } from './structureTestKit';

const { buildDiagram, getParentRefusal, getRefusal, listWarnings } =
  createStructureTestKit(umlClass, 'inheritance');

const model = buildDiagram(
  {
    sales: 'umlPackage',
    billing: 'umlPackage',
    payment: { objectType: 'umlClass', parentId: 'billing' },
    card: 'umlClass',
    debitCard: 'umlClass',
    refundable: 'umlInterface',
    note: 'umlClassNote',
  },
  ['debitCard > card > payment'],
);

function buildRelation(edgeType, builtIn = {}) {
  return buildModel({
    type: 'umlClass',
    objects: ['a', 'b'].map(id => ({ id, objectType: 'umlClass' })),
    edges: [{ id: 'edge', edgeType, sourceId: 'a', targetId: 'b', builtIn }],
  });
}

function listLines(objectType, builtIn) {
  return drawObject(
    buildDiagram({ a: { objectType, label: 'Order', builtIn } }),
    'a',
  ).lines;
}

test.each([
  ['association', 'card', 'card', null],
  [
    'association',
    'card',
    'sales',
    'structures.refusals.packageNeedsDependency',
  ],
  ['composition', 'note', 'card', 'structures.refusals.noteNeedsLink'],
  ['inheritance', 'debitCard', 'payment', null],
  [
    'inheritance',
    'payment',
    'debitCard',
    'structures.refusals.inheritanceCycle',
  ],
  ['inheritance', 'card', 'card', 'flows.refusals.selfConnection'],
  ['inheritance', 'card', 'payment', 'flows.refusals.alreadyConnected'],
  [
    'inheritance',
    'card',
    'refundable',
    'structures.refusals.inheritanceMixesKinds',
  ],
  ['realization', 'card', 'refundable', null],
  [
    'realization',
    'card',
    'payment',
    'structures.refusals.realizationNeedsInterface',
  ],
  ['dependency', 'sales', 'billing', null],
  ['dependency', 'payment', 'billing', 'structures.refusals.ownContainer'],
])('%s from %s to %s gives %s', (edgeType, sourceId, targetId, expected) => {
  expect(getRefusal(model, sourceId, targetId, edgeType)).toBe(expected);
});

test('accepts a package inside a package', () => {
  expect(getParentRefusal(model, 'billing', 'sales')).toBeNull();
});

test('rejects a class inside a class', () => {
  expect(getParentRefusal(model, 'card', 'payment')).toBe(
    'structures.refusals.parentIsNotPackage',
  );
});

test.each([
  ['inheritance', { isReversed: true, style: { targetMarker: 'triangle' } }],
  [
    'realization',
    { isReversed: true, style: { targetMarker: 'triangle', dash: [6, 5] } },
  ],
  [
    'aggregation',
    { style: { sourceMarker: 'hollowDiamond', targetMarker: 'none' } },
  ],
  ['composition', { style: { sourceMarker: 'diamond', targetMarker: 'none' } }],
  ['dependency', { style: { targetMarker: 'open', dash: [6, 5] } }],
])('draws %s with its UML markers', (edgeType, expected) => {
  expect(measureModel(buildRelation(edgeType), ['en']).edges[0]).toMatchObject(
    expected,
  );
});

test('draws an open arrow on a directed association', () => {
  const [edge] = measureModel(
    buildRelation('association', { isDirected: true }),
    ['en'],
  ).edges;
  expect(edge.style.targetMarker).toBe('open');
});

test('shows the role and the multiplicity at their end', () => {
  const relation = buildRelation('association', {
    targetRole: 'lines',
    targetMultiplicity: '1..*',
  });
  expect(measureModel(relation, ['en']).edges[0]).toMatchObject({
    sourceLabel: null,
    targetLabel: { lines: ['lines', '1..*'] },
  });
});

test('lists attributes and then operations below the name', () => {
  expect(
    listLines('umlClass', { operations: ['+ pay()'], attributes: ['- id'] }),
  ).toEqual(['Order', '- id', '+ pay()']);
});

test('marks an abstract class', () => {
  expect(listLines('umlClass', { isAbstract: true })).toEqual([
    'Order',
    '{abstract}',
  ]);
});

test.each(['entity', '<<entity>>', ' « entity » '])(
  'shows the stereotype "%s" in guillemets',
  stereotype => {
    expect(listLines('umlClass', { stereotype })).toEqual([
      '«entity»',
      'Order',
    ]);
  },
);

test('shows the keyword and the values of an enumeration', () => {
  expect(listLines('umlEnumeration', { literals: ['OPEN'] })).toEqual([
    '«enumeration»',
    'Order',
    'OPEN',
  ]);
});

test('warns about a name that repeats in one package only', () => {
  const order = { objectType: 'umlClass', label: 'Order' };
  expect(
    listWarnings({
      sales: 'umlPackage',
      a: order,
      b: order,
      c: { ...order, parentId: 'sales' },
    }),
  ).toEqual([['b', 'structures.warnings.duplicateName']]);
});

test.each(['', '1', '*', '0..1', '1 .. *', '1…n', '1, 3..5', '* {ordered}'])(
  'accepts the multiplicity "%s"',
  targetMultiplicity => {
    expect(
      umlClass.listWarnings(
        buildRelation('association', { targetMultiplicity }),
      ),
    ).toEqual([]);
  },
);

test.each(['many', '5..2', '1..'])(
  'warns about the multiplicity "%s"',
  sourceMultiplicity => {
    expect(
      umlClass.listWarnings(
        buildRelation('association', { sourceMultiplicity }),
      ),
    ).toMatchObject([
      {
        elementId: 'edge',
        messageKey: 'structures.warnings.invalidMultiplicity',
      },
    ]);
  },
);
