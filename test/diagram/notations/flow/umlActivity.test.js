import { umlActivity } from '../../../../src/diagram/notations/flow/umlActivity';
import { createFlowTestKit, drawObject } from './flowTestKit';

const { buildFlow, getRefusal, listWarnings } = createFlowTestKit(
  umlActivity,
  'controlFlow',
);

describe('connections', () => {
  const model = buildFlow({
    initial: 'umlInitialNode',
    action: 'umlAction',
    order: 'umlObjectNode',
    final: 'umlActivityFinal',
    flowFinal: 'umlFlowFinal',
    note: 'umlActivityNote',
  });

  test.each([
    ['controlFlow', 'initial', 'action'],
    ['objectFlow', 'action', 'order'],
    ['objectFlow', 'order', 'action'],
    ['association', 'note', 'order'],
  ])('accepts %s from %s to %s', (edgeType, sourceId, targetId) => {
    expect(getRefusal(model, sourceId, targetId, edgeType)).toBeNull();
  });

  test.each([
    ['controlFlow', 'action', 'initial', 'flows.refusals.entersStart'],
    ['controlFlow', 'final', 'action', 'flows.refusals.leavesEnd'],
    ['objectFlow', 'flowFinal', 'order', 'flows.refusals.leavesEnd'],
    [
      'controlFlow',
      'action',
      'order',
      'flows.umlActivity.refusals.controlFlow',
    ],
    [
      'objectFlow',
      'initial',
      'action',
      'flows.umlActivity.refusals.objectFlow',
    ],
  ])('rejects %s from %s to %s', (edgeType, sourceId, targetId, expected) => {
    expect(getRefusal(model, sourceId, targetId, edgeType)).toBe(expected);
  });
});

describe('warnings', () => {
  const terminals = { initial: 'umlInitialNode', final: 'umlActivityFinal' };

  test('accepts a signal that is received without an incoming flow', () => {
    expect(
      listWarnings({ ...terminals, cancel: 'umlAcceptSignal' }, [
        'initial > final',
        'cancel > final',
      ]),
    ).toEqual([]);
  });

  test('accepts an object as a result', () => {
    expect(
      listWarnings(
        { ...terminals, action: 'umlAction', result: 'umlObjectNode' },
        ['initial > action > final', 'action > result'],
      ),
    ).toEqual([]);
  });

  test('reports an action without an incoming flow', () => {
    expect(
      listWarnings({ ...terminals, action: 'umlAction' }, [
        'initial > final',
        'action > final',
      ]),
    ).toEqual([['action', 'flows.warnings.unreachable']]);
  });
});

test.each([
  ['paid', '[paid]'],
  ['[paid]', '[paid]'],
  [' [ paid ] ', '[paid]'],
  ['items[0] > 1', '[items[0] > 1]'],
  ['[items[0] > 1]', '[items[0] > 1]'],
  ['', ''],
])('shows the guard "%s" as "%s"', (text, expected) => {
  expect(umlActivity.edgeTypes.controlFlow.formatLabel(text)).toBe(expected);
});

test.each([
  ['down', { width: 96, height: 6 }],
  ['right', { width: 6, height: 96 }],
])('a fork lies across a flow that runs %s', (direction, expected) => {
  expect(
    drawObject(buildFlow({ fork: 'umlFork' }, [], direction), 'fork').metrics,
  ).toMatchObject(expected);
});

test('an object shows its stereotype and state around its name', () => {
  const orders = {
    objectType: 'umlObjectNode',
    label: 'Orders',
    builtIn: { isDataStore: true, state: 'open' },
  };
  expect(drawObject(buildFlow({ orders }), 'orders').lines).toEqual([
    '«datastore»',
    'Orders',
    '[open]',
  ]);
});
