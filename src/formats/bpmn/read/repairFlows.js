import { findChildren } from '../../xml/xmlTree';
import { indexRoots, listBpmnElements, removeChildren } from '../elements';
import { END_ATTRIBUTES } from '../elementTypes';

const PROCESS_FLOW_NAMES = ['sequenceFlow', 'association'];

/** Some tools write the flows of every process into the first one. */
function moveFlowsToEnds(processes) {
  const processesById = indexRoots(processes);
  for (const process of processes) {
    removeChildren(process, child => {
      const [sourceProcess, targetProcess] = END_ATTRIBUTES.map(name =>
        processesById.get(child.attributes[name]),
      );
      const isMisplaced =
        PROCESS_FLOW_NAMES.includes(child.name) &&
        sourceProcess !== undefined &&
        sourceProcess !== process &&
        sourceProcess === targetProcess;
      if (isMisplaced) {
        sourceProcess.children.push(child);
      }
      return isMisplaced;
    });
  }
}

/** A message flow or association that ends at a process means the pool of that process. */
function redirectProcessEnds(collaboration) {
  const poolIdsByProcessId = new Map(
    findChildren(collaboration, 'participant')
      .filter(({ attributes }) => attributes.processRef)
      .map(({ attributes }) => [attributes.processRef, attributes.id]),
  );
  for (const { attributes } of listBpmnElements([collaboration])) {
    for (const name of END_ATTRIBUTES) {
      if (poolIdsByProcessId.has(attributes[name])) {
        attributes[name] = poolIdsByProcessId.get(attributes[name]);
      }
    }
  }
}

/** Requires that the references under `definitions` are bare ids. */
export function repairFlows(definitions) {
  moveFlowsToEnds(findChildren(definitions, 'process'));
  findChildren(definitions, 'collaboration').forEach(redirectProcessEnds);
}
