import {
  addEdge,
  createDraft,
  updateObject,
} from '../../../src/diagram/model/draft';
import {
  listObjects,
  listOutgoingEdges,
} from '../../../src/diagram/model/queries';
import { createStepChain, createTestModel } from '../../helpers/bundles';

const LABELS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];

const createChainDraft = () =>
  createDraft(createTestModel(createStepChain(LABELS)));
const listAllTargetIds = model =>
  LABELS.map(id =>
    listOutgoingEdges(model, id)
      .map(({ targetId }) => targetId)
      .join(''),
  );

test('lists objects by order after one is moved', () => {
  const draft = createChainDraft();
  updateObject(draft, 'A', { order: 2.5 });
  expect(
    listObjects(draft)
      .map(({ id }) => id)
      .join(''),
  ).toBe('BCADEFG');
});

test('lists an edge that was added after earlier look-ups', () => {
  const draft = createChainDraft();
  addEdge(draft, { edgeType: 'flow', sourceId: 'A', targetId: 'C' });
  listAllTargetIds(draft);
  addEdge(draft, { edgeType: 'flow', sourceId: 'F', targetId: 'A' });
  expect(listAllTargetIds(draft)).toEqual(['BC', 'C', 'D', 'E', 'F', 'GA', '']);
});
