import { waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/AppNavigator';
import { runInAsyncAct } from '../helpers/actScope';
import { createTestBundle } from '../helpers/bundles';
import { completeExport, openExport } from '../helpers/exportScreen';

const createObject = (id, objectType, parentId = 'Shop') => ({
  id,
  objectType,
  parentId,
  label: id,
});
const createFlow = (sourceId, targetId, edgeType = 'sequence') => ({
  id: `${sourceId}>${targetId}`,
  edgeType,
  sourceId,
  targetId,
});

const COLLABORATION = {
  type: 'bpmnCollaboration',
  objects: [
    createObject('Customer', 'bpmnPool', null),
    createObject('Shop', 'bpmnPool', null),
    createObject('Ordered', 'bpmnStartEvent'),
    createObject('Check', 'bpmnTask'),
    createObject('Pack', 'bpmnTask'),
    createObject('Ship', 'bpmnTask'),
    createObject('Shipped', 'bpmnEndEvent'),
  ],
  edges: [
    createFlow('Ordered', 'Check'),
    createFlow('Check', 'Pack'),
    createFlow('Pack', 'Ship'),
    createFlow('Ship', 'Shipped'),
    createFlow('Ship', 'Customer', 'message'),
  ],
};

test('a BPMN export reimports with the same task, event and flow counts', async () => {
  const { services, database } = await openExport({
    bundle: createTestBundle({ diagrams: [COLLABORATION] }),
  });
  await completeExport('BPMN 2.0');
  const [{ name, bytes }] = services.share.sharedFiles;

  await runInAsyncAct(() =>
    services.incomingFiles.emitFile({ name, content: bytes }),
  );

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe('ImportSummary'),
  );
  const { diagrams } = await database.readLibrary();
  const model = await database.readModel(
    diagrams.find(({ id }) => id !== 'diagram').id,
  );
  const types = Object.values(model.objects).map(
    ({ objectType }) => objectType,
  );
  expect({
    taskCount: types.filter(type => type === 'bpmnTask').length,
    eventCount: types.filter(type => type.endsWith('Event')).length,
    flowCount: Object.keys(model.edges).length,
  }).toEqual({ taskCount: 3, eventCount: 2, flowCount: 5 });
});
