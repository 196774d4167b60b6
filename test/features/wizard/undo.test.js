import fc from 'fast-check';
import { getNotation } from '../../../src/diagram/notations/registry';
import { insertSteps } from '../../../src/diagram/wizard/insertSteps';
import {
  selectCanUndo,
  selectModel,
} from '../../../src/features/editor/editorSelectors';
import {
  applyEdit,
  openDiagram,
  undoEdit,
} from '../../../src/features/editor/editorThunks';
import {
  createArbitrarySteps,
  FLOW_TYPES,
} from '../../diagram/wizard/arbitrarySteps';
import { WORDS } from '../../diagram/wizard/wizardTestKit';
import { createTestBundle } from '../../helpers/bundles';
import { createTestStore } from '../../helpers/createTestServices';

test.each(FLOW_TYPES)('random steps in %s are one undo step', async type => {
  const { store } = await createTestStore({
    bundles: [createTestBundle({ diagrams: [{ type }] })],
  });
  await store.dispatch(openDiagram('diagram'));
  fc.assert(
    fc.property(createArbitrarySteps(getNotation(type)), steps => {
      store.dispatch(
        applyEdit('diagram', draft =>
          insertSteps(draft, { steps, words: WORDS }),
        ),
      );
      store.dispatch(undoEdit('diagram'));
      expect(selectModel(store.getState(), 'diagram').objects).toEqual({});
      expect(selectCanUndo(store.getState(), 'diagram')).toBe(false);
    }),
    { seed: 5, numRuns: 10 },
  );
});
