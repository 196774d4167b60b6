import { groupItems } from '../../../diagram/collections';
import { findChildren, listChildElements } from '../../xml/xmlTree';
import { indexRoots, removeChildren } from '../elements';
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

/** An edge that ends at a process, or a shape that draws one, means the pool of that process. */
function redirectToPools(collaboration, planes) {
  const poolIdsByProcessId = new Map(
    findChildren(collaboration, 'participant')
      .filter(({ attributes }) => attributes.processRef)
      .map(({ attributes }) => [attributes.processRef, attributes.id]),
  );
  for (const { attributes } of [collaboration, ...planes].flatMap(
    listChildElements,
  )) {
    for (const name of [...END_ATTRIBUTES, 'bpmnElement']) {
      if (poolIdsByProcessId.has(attributes[name])) {
        attributes[name] = poolIdsByProcessId.get(attributes[name]);
      }
    }
  }
}

/** Requires that the references under `definitions` are bare ids. */
export function repairReferences(definitions) {
  moveFlowsToEnds(findChildren(definitions, 'process'));
  const planesByRootId = groupItems(
    findChildren(definitions, 'bpmndi:BPMNDiagram').flatMap(diagram =>
      findChildren(diagram, 'bpmndi:BPMNPlane'),
    ),
    ({ attributes }) => attributes.bpmnElement,
  );
  for (const collaboration of findChildren(definitions, 'collaboration')) {
    redirectToPools(
      collaboration,
      planesByRootId.get(collaboration.attributes.id) ?? [],
    );
  }
}
