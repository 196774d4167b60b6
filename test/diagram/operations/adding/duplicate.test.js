import { editModel } from '../../../../src/diagram/model/patches';
import { duplicateObject } from '../../../../src/diagram/operations/adding/duplicate';
import { listBoundaryObjects } from '../../../../src/diagram/operations/roles';
import {
  buildDiagram,
  COLLABORATION,
  formatEdges,
  listChildIds,
  MIND_MAP,
  SUBPROCESS_FLOW,
} from '../operationTestKit';

function applyDuplication(model, objectId) {
  return editModel(model, draft => duplicateObject(draft, objectId));
}

test('copies the content and only the edges inside it', () => {
  const { model, result } = applyDuplication(SUBPROCESS_FLOW, 'subprocess');
  const [firstId, secondId] = listChildIds(model, result.id);
  expect(formatEdges(model)).toEqual([
    'a > subprocess',
    'x > y',
    `${firstId} > ${secondId}`,
  ]);
});

test('gives the copy boundary events of its own', () => {
  const { model, result } = applyDuplication(COLLABORATION, 'a');
  expect(listBoundaryObjects(model, result)).toHaveLength(1);
});

test('puts the copy directly after the original', () => {
  const { model, result } = applyDuplication(MIND_MAP, 'a');
  expect(listChildIds(model, 'root')).toEqual(['a', result.id, 'b']);
});

test('keeps the label and drops the imported id', () => {
  const model = buildDiagram('bpmnCollaboration', {
    a: {
      objectType: 'bpmnTask',
      label: 'Check',
      sourceData: { element: { attributes: { id: 'Task_1' } } },
    },
  });
  expect(applyDuplication(model, 'a').result).toMatchObject({
    label: { en: 'Check' },
    sourceData: null,
  });
});

test('refuses a second root of a mind map', () => {
  expect(() => applyDuplication(MIND_MAP, 'root')).toThrow('secondRoot');
});
