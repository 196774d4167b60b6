import { createFlowTestKit } from './flow/flowTestKit';
import { roleNotation } from './flow/roleNotation';

const { buildFlow, getRefusal } = createFlowTestKit(roleNotation, 'flow');
const model = buildFlow(
  {
    start: 'start',
    first: 'step',
    second: 'step',
    decision: 'decision',
    end: 'end',
    note: 'attachment',
    timer: { objectType: 'boundary', builtIn: { hostId: 'first' } },
    lane: 'lane',
    laneStep: { objectType: 'step', parentId: 'lane' },
    subprocess: 'subprocess',
    innerStep: { objectType: 'step', parentId: 'subprocess' },
  },
  ['first > second', 'decision > end'],
);

describe('validateFlowConnection', () => {
  test.each([
    ['back to an earlier step', 'second', 'first'],
    ['into a lane', 'first', 'laneStep'],
    ['out of a boundary event', 'timer', 'end'],
    ['that repeats a branch of a decision', 'decision', 'end'],
  ])('accepts a flow %s', (_, sourceId, targetId) => {
    expect(getRefusal(model, sourceId, targetId)).toBeNull();
  });

  test.each([
    ['into a start', 'first', 'start', 'flows.refusals.entersStart'],
    ['out of an end', 'end', 'first', 'flows.refusals.leavesEnd'],
    [
      'into a boundary event',
      'second',
      'timer',
      'flows.refusals.entersBoundary',
    ],
    ['to a note', 'first', 'note', 'flows.refusals.flowJoinsSteps'],
    ['to a lane', 'first', 'lane', 'flows.refusals.flowJoinsSteps'],
    [
      'to a step inside a subprocess',
      'first',
      'innerStep',
      'flows.refusals.leavesScope',
    ],
    ['that exists', 'first', 'second', 'flows.refusals.alreadyConnected'],
  ])('rejects a flow %s', (_, sourceId, targetId, expected) => {
    expect(getRefusal(model, sourceId, targetId)).toBe(expected);
  });

  test('accepts an association between a step and a note', () => {
    expect(getRefusal(model, 'first', 'note', 'association')).toBeNull();
  });

  test.each([
    ['two steps', 'first', 'second', 'flows.refusals.associationNeedsNote'],
    ['a note and itself', 'note', 'note', 'flows.refusals.selfConnection'],
    ['a note and a lane', 'note', 'lane', 'flows.refusals.laneConnection'],
  ])('rejects an association between %s', (_, sourceId, targetId, expected) => {
    expect(getRefusal(model, sourceId, targetId, 'association')).toBe(expected);
  });

  test('rejects an association that exists in the other direction', () => {
    const kit = createFlowTestKit(roleNotation, 'association');
    const annotatedModel = kit.buildFlow({ step: 'step', note: 'attachment' }, [
      'step > note',
    ]);
    expect(kit.getRefusal(annotatedModel, 'note', 'step')).toBe(
      'flows.refusals.alreadyConnected',
    );
  });
});

describe('validateLaneParent', () => {
  const { first, second, lane } = model.objects;

  test.each([
    ['accepts a step in a lane', first, lane, null],
    ['accepts a step outside the lanes', first, null, null],
    [
      'rejects a step in a step',
      first,
      second,
      'flows.refusals.parentIsNotLane',
    ],
    [
      'rejects a lane in a lane',
      { objectType: 'lane' },
      lane,
      'flows.refusals.nestedLane',
    ],
  ])('%s', (_, object, parent, expected) => {
    expect(roleNotation.validateParent(model, object, parent)).toBe(expected);
  });
});
