import { createBpmnModel } from '../notations/bpmn/bpmnModels';

export const GATEWAY = ['bpmnGateway'];
export const PARALLEL_GATEWAY = ['bpmnGateway', { gatewayType: 'parallel' }];

/** Each of `paths`, such as 'a b c', is a chain of sequence flows. An id that `objects` lacks is a task. */
export function createProcess(paths, objects = {}, otherEdges = []) {
  const idLists = paths.map(path => path.split(' '));
  const tasks = Object.fromEntries(
    idLists.flat().map(id => [id, ['bpmnTask']]),
  );
  const edges = idLists.flatMap(ids =>
    ids.slice(1).map((id, index) => [ids[index], id]),
  );
  return createBpmnModel('bpmnCollaboration', { ...tasks, ...objects }, [
    ...edges,
    ...otherEdges,
  ]);
}
