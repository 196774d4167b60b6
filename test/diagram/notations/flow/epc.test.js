import { epc } from '../../../../src/diagram/notations/flow/epc';
import { createFlowTestKit, drawObject } from './flowTestKit';

const { buildFlow, getRefusal, getSuccessorId, listWarnings } =
  createFlowTestKit(epc, 'controlFlow');

const createConnector = operator => ({
  objectType: 'epcConnector',
  builtIn: { operator },
});

describe('Add next', () => {
  const model = buildFlow(
    {
      event: 'epcEvent',
      and: createConnector('and'),
      task: 'epcFunction',
      xor: createConnector('xor'),
    },
    ['event > and > task > xor'],
  );

  test.each([
    ['a function after an event', 'event', 'epcFunction'],
    ['an event after a function', 'task', 'epcEvent'],
    [
      'a function after a connector that follows an event',
      'and',
      'epcFunction',
    ],
    ['an event after a connector that follows a function', 'xor', 'epcEvent'],
  ])('adds %s', (_, objectId, expected) => {
    expect(getSuccessorId(model, objectId)).toBe(expected);
  });
});

describe('connections', () => {
  const objects = {
    event: 'epcEvent',
    task: 'epcFunction',
    unit: 'epcOrganizationalUnit',
    system: 'epcItSystem',
    form: 'epcDocument',
  };
  const model = buildFlow(objects);

  test.each([
    ['controlFlow', 'event', 'task'],
    ['assignment', 'unit', 'task'],
    ['assignment', 'task', 'system'],
    ['informationFlow', 'form', 'task'],
    ['informationFlow', 'task', 'form'],
  ])('accepts only %s from %s to %s', (expected, sourceId, targetId) => {
    expect(
      Object.keys(epc.edgeTypes).filter(
        edgeType => !getRefusal(model, sourceId, targetId, edgeType),
      ),
    ).toEqual([expected]);
  });

  test.each([
    ['assignment', 'unit', 'event', 'flows.epc.refusals.assignment'],
    ['assignment', 'unit', 'system', 'flows.epc.refusals.assignment'],
    ['informationFlow', 'event', 'form', 'flows.epc.refusals.informationFlow'],
    ['controlFlow', 'task', 'form', 'flows.epc.refusals.informationFlow'],
  ])('rejects %s from %s to %s', (edgeType, sourceId, targetId, expected) => {
    expect(getRefusal(model, sourceId, targetId, edgeType)).toBe(expected);
  });

  test('does not block a flow between two events', () => {
    expect(
      getRefusal(
        buildFlow({ first: 'epcEvent', second: 'epcEvent' }),
        'first',
        'second',
      ),
    ).toBeNull();
  });

  test('lets a function write the document that it reads', () => {
    const kit = createFlowTestKit(epc, 'informationFlow');
    expect(
      kit.getRefusal(kit.buildFlow(objects, ['form > task']), 'task', 'form'),
    ).toBeNull();
  });

  test('rejects assigning a unit to the same function twice', () => {
    const kit = createFlowTestKit(epc, 'assignment');
    expect(
      kit.getRefusal(kit.buildFlow(objects, ['unit > task']), 'task', 'unit'),
    ).toBe('flows.refusals.alreadyConnected');
  });

  test('rejects putting one object inside another', () => {
    expect(
      epc.validateParent(model, model.objects.task, model.objects.unit),
    ).toBe('flows.epc.refusals.nesting');
  });
});

describe('warnings', () => {
  const twoFunctions = {
    event: 'epcEvent',
    first: 'epcFunction',
    second: 'epcFunction',
  };
  const listSplitWarnings = operator =>
    listWarnings({ ...twoFunctions, split: createConnector(operator) }, [
      'event > split > first',
      'split > second',
    ]);

  test('reports a function after a function', () => {
    expect(listWarnings(twoFunctions, ['event > first > second'])).toEqual([
      ['second', 'flows.epc.warnings.functionAfterFunction'],
    ]);
  });

  test('reports an event that follows events through a connector', () => {
    expect(
      listWarnings(
        {
          first: 'epcEvent',
          second: 'epcEvent',
          join: createConnector('or'),
          third: 'epcEvent',
        },
        ['first > join > third', 'second > join'],
      ),
    ).toEqual([['third', 'flows.epc.warnings.eventAfterEvent']]);
  });

  test.each(['xor', 'or'])('reports an %s split after an event', operator => {
    expect(listSplitWarnings(operator)).toEqual([
      ['split', 'flows.epc.warnings.decisionAfterEvent'],
    ]);
  });

  test('accepts an AND split after an event', () => {
    expect(listSplitWarnings('and')).toEqual([]);
  });

  test('reports a split without a connector', () => {
    expect(
      listWarnings(twoFunctions, ['event > first', 'event > second']),
    ).toEqual([['event', 'flows.epc.warnings.missingConnector']]);
  });

  test('reports a function that no event triggers', () => {
    expect(listWarnings({ task: 'epcFunction' })).toEqual([
      ['task', 'flows.epc.warnings.missingTrigger'],
    ]);
  });

  test('accepts a chain that begins with a process interface', () => {
    expect(
      listWarnings({ previous: 'epcProcessInterface', event: 'epcEvent' }, [
        'previous > event',
      ]),
    ).toEqual([]);
  });

  test('terminates on a cycle of connectors', () => {
    expect(
      listWarnings(
        {
          event: 'epcEvent',
          join: createConnector('xor'),
          split: createConnector('and'),
          task: 'epcFunction',
        },
        ['event > join > split > task', 'split > join'],
      ),
    ).toEqual([]);
  });
});

test('each operator has its own symbol', () => {
  const symbols = ['and', 'or', 'xor'].map(operator =>
    JSON.stringify(
      drawObject(buildFlow({ split: createConnector(operator) }), 'split')
        .primitives,
    ),
  );
  expect(new Set(symbols).size).toBe(3);
});
