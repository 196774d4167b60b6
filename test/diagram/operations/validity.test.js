import fc from 'fast-check';
import { listEdges, listObjects } from '../../../src/diagram/model/queries';
import { createInitialModel } from '../../../src/diagram/notations/createInitialModel';
import { NOTATIONS } from '../../../src/diagram/notations/registry';
import { validateEdge } from '../../../src/diagram/operations/edges/connect';
import { validateContainment } from '../../../src/diagram/operations/adding/placement';
import { omitEdge } from '../../../src/diagram/operations/edges/refitEdges';
import { catchRefusal } from '../../../src/diagram/operations/refusal';
import { listModelDefects } from '../../helpers/listModelDefects';
import { applyOperation } from './operationTestKit';
import { applyRandomEdit, randomEditArbitrary } from './randomEdits';

function listRuleViolations(model) {
  return [
    ...listObjects(model).map(object =>
      validateContainment(model, object, object.parentId),
    ),
    ...listEdges(model).map(edge =>
      validateEdge(omitEdge(model, edge.id), edge),
    ),
  ].filter(Boolean);
}

test.each(NOTATIONS.map(({ type }) => type))(
  'random operations keep a %s valid',
  type => {
    const editsArbitrary = fc.array(randomEditArbitrary, {
      maxLength: 80,
      size: 'max',
    });
    fc.assert(
      fc.property(editsArbitrary, edits => {
        let model = createInitialModel(
          { projectId: 'project', type, name: { en: 'Test' } },
          key => ({ en: key }),
        );
        for (const edit of edits) {
          model =
            catchRefusal(() => applyOperation(model, applyRandomEdit, edit))
              .result ?? model;
          expect([
            ...listModelDefects(model),
            ...listRuleViolations(model),
          ]).toEqual([]);
        }
      }),
      { seed: 1, numRuns: 15 },
    );
  },
);
