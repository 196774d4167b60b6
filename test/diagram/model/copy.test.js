import { copyBundle } from '../../../src/diagram/model/copy';
import { listObjects } from '../../../src/diagram/model/queries';
import { createTestBundle } from '../../helpers/bundles';

const copy = copyBundle(
  createTestBundle({
    attributeDefinitions: [
      {
        id: 'owner',
        objectType: 'bpmnTask',
        name: { en: 'Owner' },
        dataType: 'text',
      },
    ],
    diagrams: [
      {
        type: 'bpmnCollaboration',
        objects: [
          {
            id: 'task',
            objectType: 'bpmnTask',
            attributes: { owner: 'Ada' },
            linkedDiagramId: 'detail',
          },
          {
            id: 'timer',
            objectType: 'bpmnBoundaryEvent',
            builtIn: { hostId: 'task' },
          },
        ],
      },
      { id: 'detail' },
    ],
  }),
);
const [task, timer] = listObjects(copy.models[0]);

test('gives a copied object a new id', () => {
  expect(task.id).not.toBe('task');
});

test('attaches a copied boundary event to the copied host', () => {
  expect(timer.builtIn.hostId).toBe(task.id);
});

test('links a copied object to the copied diagram', () => {
  expect(task.linkedDiagramId).toBe(copy.models[1].diagram.id);
});

test('keys copied values by the copied definition', () => {
  expect(task.attributes).toEqual({ [copy.attributeDefinitions[0].id]: 'Ada' });
});
