import { umlUseCase } from '../../../../src/diagram/notations/structure/umlUseCase';
import { measureModel } from '../../../../src/diagram/scene/measureModel';
import { createStructureTestKit } from './structureTestKit';

const {
  buildDiagram,
  getParentRefusal,
  getRefusal,
  getSuccessorId,
  listWarnings,
} = createStructureTestKit(umlUseCase, 'include');

const useCase = { objectType: 'umlUseCase', parentId: 'system' };
const model = buildDiagram(
  {
    system: 'umlSystem',
    otherSystem: 'umlSystem',
    customer: 'umlActor',
    agent: 'umlActor',
    order: useCase,
    pay: useCase,
    verify: useCase,
    note: 'umlUseCaseNote',
  },
  ['order > pay > verify: by card'],
);

test.each([
  ['association', 'customer', 'order', null],
  ['association', 'order', 'customer', null],
  [
    'association',
    'customer',
    'agent',
    'structures.refusals.associationNeedsActor',
  ],
  ['association', 'order', 'pay', 'structures.refusals.associationNeedsActor'],
  ['association', 'customer', 'system', 'structures.refusals.systemConnection'],
  ['association', 'note', 'order', 'structures.refusals.noteNeedsLink'],
  ['include', 'order', 'verify', null],
  [
    'include',
    'customer',
    'order',
    'structures.refusals.dependencyNeedsUseCases',
  ],
  ['include', 'order', 'pay', 'flows.refusals.alreadyConnected'],
  ['include', 'order', 'order', 'flows.refusals.selfConnection'],
  ['include', 'verify', 'order', 'structures.refusals.relationCycle'],
  ['extend', 'verify', 'order', null],
  ['extend', 'order', 'agent', 'structures.refusals.dependencyNeedsUseCases'],
  ['generalization', 'agent', 'customer', null],
  [
    'generalization',
    'agent',
    'order',
    'structures.refusals.generalizationMixesKinds',
  ],
  ['noteLink', 'note', 'system', null],
  ['noteLink', 'customer', 'order', 'flows.refusals.associationNeedsNote'],
])('%s from %s to %s gives %s', (edgeType, sourceId, targetId, expected) => {
  expect(getRefusal(model, sourceId, targetId, edgeType)).toBe(expected);
});

test.each([
  ['order', 'otherSystem', null],
  ['customer', 'system', 'structures.refusals.actorInsideSystem'],
  ['otherSystem', 'system', 'structures.refusals.nestedSystem'],
  ['order', 'pay', 'structures.refusals.parentIsNotSystem'],
])('moving %s into %s gives %s', (objectId, parentId, expected) => {
  expect(getParentRefusal(model, objectId, parentId)).toBe(expected);
});

test('adds a use case after an actor', () => {
  expect(getSuccessorId(model, 'customer')).toBe('umlUseCase');
});

test('puts a new use case into the system boundary', () => {
  expect(
    umlUseCase.getDefaultParent(model, { objectType: 'umlUseCase' }).id,
  ).toBe('system');
});

test('shows the keyword of an include, above its label if it has one', () => {
  expect(
    measureModel(model, ['en']).edges.map(({ label }) => label.lines),
  ).toEqual([['«include»', 'by card'], ['«include»']]);
});

test('warns about an unconnected actor', () => {
  expect(listWarnings({ customer: 'umlActor' })).toEqual([
    ['customer', 'structures.warnings.unusedActor'],
  ]);
});

test('warns about an unconnected use case', () => {
  expect(listWarnings({ order: 'umlUseCase' })).toEqual([
    ['order', 'structures.warnings.unusedUseCase'],
  ]);
});

test('warns about a use case outside the system boundary', () => {
  expect(
    listWarnings({ system: 'umlSystem', order: useCase, pay: 'umlUseCase' }, [
      'order > pay',
    ]),
  ).toEqual([['pay', 'structures.warnings.outsideSystem']]);
});
