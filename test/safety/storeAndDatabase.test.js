import fc from 'fast-check';
import { NOTATIONS } from '../../src/diagram/notations/registry';
import { catchRefusal } from '../../src/diagram/operations/refusal';
import { selectCanUndo } from '../../src/features/editor/editorSelectors';
import {
  applyEdit,
  redoEdit,
  retrySave,
  undoEdit,
} from '../../src/features/editor/editorThunks';
import { createTestBundle } from '../helpers/bundles';
import { failWrites } from '../helpers/failWrites';
import { listModelDefects } from '../helpers/listModelDefects';
import {
  applyUserEdit,
  createNewModel,
  userEditArbitrary,
} from './randomUserEdits';
import { openStore, waitForWrites } from './storeTestKit';

const PARAMETERS = { seed: 1, numRuns: Number(process.env.RUN_COUNT ?? 2) };

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.oneof(
      { weight: 3, arbitrary: userEditArbitrary },
      { weight: 1, arbitrary: fc.constantFrom('undo', 'redo') },
    ),
    mergeKey: fc.constantFrom(null, 'typing'),
    isDiskFull: fc.boolean(),
  }),
  { minLength: 40, maxLength: 80 },
);

function runStep({ dispatch }, { action, mergeKey }) {
  if (action === 'undo') {
    dispatch(undoEdit('diagram'));
  } else if (action === 'redo') {
    dispatch(redoEdit('diagram'));
  } else {
    const editDraft = draft => applyUserEdit(draft, action);
    catchRefusal(() => dispatch(applyEdit('diagram', editDraft, { mergeKey })));
  }
}

/** The library, not the open model, holds the current `updatedAt`. */
async function expectDatabaseToEqualStore(context) {
  const { library } = context.getState();
  const model = context.getModel();
  const { updatedAt } = library.diagrams.diagram;
  expect(await context.readStoredModel()).toEqual({
    ...model,
    diagram: { ...model.diagram, updatedAt },
  });
  expect(await context.database.readLibrary()).toMatchObject({
    projects: [library.projects.project],
    diagrams: [library.diagrams.diagram],
  });
}

describe.each(NOTATIONS)(
  'random edits, undos and redos in $type',
  ({ type }) => {
    const assertProperty = checkSteps =>
      fc.assert(
        fc.asyncProperty(stepsArbitrary, async steps => {
          const bundle = {
            ...createTestBundle(),
            models: [createNewModel(type)],
          };
          await checkSteps(await openStore({ bundles: [bundle] }), steps);
        }),
        PARAMETERS,
      );

    test('store a whole model after each step', () =>
      assertProperty(async (context, steps) => {
        for (const step of steps) {
          runStep(context, step);

          await expectDatabaseToEqualStore(context);
          expect(listModelDefects(context.getModel())).toEqual([]);
        }
      }));

    test('return to the start when all are undone', () =>
      assertProperty(async (context, steps) => {
        const initialModel = context.getModel();
        steps.forEach(step => runStep(context, step));
        await context.dispatch(waitForWrites());

        while (selectCanUndo(context.getState(), 'diagram')) {
          context.dispatch(undoEdit('diagram'));
        }

        expect(context.getModel()).toEqual(initialModel);
        await expectDatabaseToEqualStore(context);
      }));

    test('are all stored by one retry when some writes failed', () =>
      assertProperty(async (context, steps) => {
        for (const step of steps) {
          const allowWrites = step.isDiskFull
            ? failWrites(context.connection)
            : null;
          runStep(context, step);
          await context.dispatch(waitForWrites());
          allowWrites?.();
        }

        await context.dispatch(retrySave());

        expect(await context.readSaveStatus()).toBe('saved');
        await expectDatabaseToEqualStore(context);
      }));
  },
);
