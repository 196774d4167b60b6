import fc from 'fast-check';
import { EXAMPLES } from '../../../src/diagram/examples';
import { listEdges, listObjects } from '../../../src/diagram/model/queries';
import { getNotation } from '../../../src/diagram/notations/registry';
import { validateEdge } from '../../../src/diagram/operations/edges/connect';
import { omitEdge } from '../../../src/diagram/operations/edges/refitEdges';
import { catchRefusal } from '../../../src/diagram/operations/refusal';
import { findInsertionPoint } from '../../../src/diagram/wizard/insertionPoint';
import { listRows } from '../../../src/diagram/wizard/stepRows';
import { isOpenSequence } from '../../../src/diagram/wizard/steps';
import { createTestModel } from '../../helpers/bundles';
import { listModelDefects } from '../../helpers/listModelDefects';
import { createArbitrarySteps, FLOW_TYPES } from './arbitrarySteps';
import { applySteps } from './wizardTestKit';

const OPTIONS = { seed: 5, numRuns: Number(process.env.RUN_COUNT ?? 60) };
function listRuleViolations(model) {
  return [
    ...listModelDefects(model),
    ...listEdges(model).map(edge =>
      validateEdge(omitEdge(model, edge.id), edge),
    ),
  ].filter(Boolean);
}

function listLostLabels(model, steps) {
  const texts = [...listObjects(model), ...listEdges(model)]
    .map(({ label }) => label.en)
    .join();
  return listRows(steps)
    .map(({ step, branch }) => (branch ?? step).label)
    .filter(label => !texts.includes(label));
}

describe.each(FLOW_TYPES)('random steps in %s', type => {
  const notation = getNotation(type);
  const arbitrarySteps = createArbitrarySteps(notation);
  const emptyModel = createTestModel({ type });
  const example = createTestModel(
    EXAMPLES.find(diagram => diagram.type === type),
  );
  const objectIds = Object.keys(example.objects);

  test('form a new flow that is valid and has no warnings', () => {
    fc.assert(
      fc.property(arbitrarySteps, steps => {
        const model = applySteps(emptyModel, steps);
        expect(listRuleViolations(model)).toEqual([]);
        expect(notation.listWarnings(model)).toEqual([]);
      }),
      OPTIONS,
    );
  });

  test('keep every label and branch label', () => {
    fc.assert(
      fc.property(arbitrarySteps, steps => {
        expect(listLostLabels(applySteps(emptyModel, steps), steps)).toEqual(
          [],
        );
      }),
      OPTIONS,
    );
  });

  test('add no warning between two objects of the example', () => {
    const anchorIds = objectIds.filter(
      id => findInsertionPoint(example, id).successor,
    );
    fc.assert(
      fc.property(
        arbitrarySteps.filter(isOpenSequence),
        fc.constantFrom(...anchorIds),
        (steps, anchorId) => {
          expect(
            notation.listWarnings(applySteps(example, steps, anchorId)),
          ).toEqual([]);
        },
      ),
      OPTIONS,
    );
  });

  test('are refused or break no rule, whatever is selected', () => {
    fc.assert(
      fc.property(
        arbitrarySteps,
        fc.constantFrom(...objectIds),
        (steps, selectedId) => {
          const { result } = catchRefusal(() =>
            applySteps(example, steps, selectedId),
          );
          fc.pre(result !== null);
          expect(listRuleViolations(result)).toEqual([]);
        },
      ),
      OPTIONS,
    );
  });
});
