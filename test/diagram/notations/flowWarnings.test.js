import { listFlowWarnings } from '../../../src/diagram/notations/flowWarnings';
import { createFlowTestKit } from './flow/flowTestKit';
import { roleNotation } from './flow/roleNotation';

const { buildFlow, listWarnings } = createFlowTestKit(roleNotation, 'flow');

describe('unreachable objects', () => {
  test('reports only the first object of a detached chain', () => {
    expect(
      listWarnings({ start: 'start', second: 'step', first: 'step' }, [
        'first > second',
      ]),
    ).toEqual([['first', 'flows.warnings.unreachable']]);
  });

  test('reports a detached cycle once', () => {
    expect(
      listWarnings({ start: 'start', first: 'step', second: 'step' }, [
        'first > second > first',
      ]),
    ).toEqual([['first', 'flows.warnings.unreachable']]);
  });

  test('reports nothing while the flow has no start', () => {
    expect(listWarnings({ first: 'step', second: 'step' })).toEqual([]);
  });

  test('reaches a boundary event through its host', () => {
    const timer = { objectType: 'boundary', builtIn: { hostId: 'host' } };
    expect(
      listWarnings({ start: 'start', host: 'step', timer, handler: 'step' }, [
        'start > host',
        'timer > handler',
      ]),
    ).toEqual([]);
  });

  test('follows a chain of 20,000 steps without overflowing the stack', () => {
    const ids = Array.from({ length: 20000 }, (_, index) => `step${index}`);
    const steps = Object.fromEntries(ids.map(id => [id, 'step']));
    expect(
      listWarnings({ start: 'start', ...steps }, [
        ['start', ...ids].join(' > '),
      ]),
    ).toEqual([]);
  });
});

describe('dead ends', () => {
  test('reports nothing while the flow has no end', () => {
    expect(
      listWarnings({ start: 'start', step: 'step' }, ['start > step']),
    ).toEqual([]);
  });

  test('reports a step without a successor, in whichever lane the end is', () => {
    const end = { objectType: 'end', parentId: 'lane' };
    expect(
      listWarnings({ lane: 'lane', start: 'start', step: 'step', end }, [
        'start > step',
        'start > end',
      ]),
    ).toEqual([['step', 'flows.warnings.deadEnd']]);
  });

  test.each(['pool', 'subprocess'])(
    'judges the content of a %s by its own start and end',
    containerType => {
      const objects = {
        container: containerType,
        start: { objectType: 'start', parentId: 'container' },
        end: { objectType: 'end', parentId: 'container' },
        outerStep: 'step',
      };
      expect(listWarnings(objects, ['start > end'])).toEqual([]);
    },
  );
});

describe('branches', () => {
  const steps = { first: 'step', second: 'step' };

  test.each(['decision', 'parallel'])(
    'reports a %s node with one branch',
    split => {
      expect(
        listWarnings({ ...steps, split }, ['first > split > second']),
      ).toEqual([['split', 'flows.warnings.tooFewBranches']]);
    },
  );

  test('does not also call a decision without branches a dead end', () => {
    expect(listWarnings({ split: 'decision', end: 'end' })).toEqual([
      ['split', 'flows.warnings.tooFewBranches'],
    ]);
  });

  test('accepts a merge', () => {
    expect(
      listWarnings({ ...steps, merge: 'decision' }, [
        'first > merge',
        'second > merge',
      ]),
    ).toEqual([]);
  });

  test('reports the unlabeled branch of a decision', () => {
    expect(
      listWarnings({ ...steps, split: 'decision' }, [
        'split > first: Yes',
        'split > second',
      ]),
    ).toEqual([['split > second', 'flows.warnings.unlabeledBranch']]);
  });

  test('accepts unlabeled parallel branches', () => {
    expect(
      listWarnings({ ...steps, split: 'parallel' }, [
        'split > first',
        'split > second',
      ]),
    ).toEqual([]);
  });

  test('accepts an unlabeled branch that needsBranchLabel exempts', () => {
    const model = buildFlow({ ...steps, split: 'decision' }, [
      'split > first: Yes',
      'split > second',
    ]);
    const needsBranchLabel = edge => edge.targetId !== 'second';
    expect(listFlowWarnings(roleNotation, model, { needsBranchLabel })).toEqual(
      [],
    );
  });
});
