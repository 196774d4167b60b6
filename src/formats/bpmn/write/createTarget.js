// A target is the state of one diagram's export. For each object and edge it holds a part:
// the parsed `sourceData`, with an `element` of the right name and ids that are unique in the diagram.
import { listEdges, listObjects } from '../../../diagram/model/queries';
import { bpmnCollaboration } from '../../../diagram/notations/bpmn/bpmnCollaboration';
import {
  validateDataEnds,
  validateMessageEnds,
} from '../../../diagram/notations/bpmn/collaborationRules';
import {
  canCatchAndThrow,
  getEventDefinition,
  isThrowingEvent,
} from '../../../diagram/notations/bpmn/eventDefinitions';
import {
  isActivity,
  isBoundaryEvent,
  isData,
  isFlowNode,
} from '../../../diagram/notations/bpmn/predicates';
import { getScopeId } from '../../../diagram/notations/flowRules';
import { visitInBatches } from '../../../diagram/runSteps';
import { createXmlElement } from '../../xml/serializeXml';
import { conformElement } from '../contentModels';
import { createIdAllocator } from '../createIdAllocator';
import { indexElements, isBpmnElement } from '../elements';
import {
  getElementName,
  listElementNames,
  readEventDefinition,
} from '../elementTypes';
import { claimIds } from './claimIds';
import { parseSourceData } from './parseSourceData';

const ID_SUFFIX_LENGTH = 8;

/** Returns a readable id that is the same at every export, such as `UserTask_1b9d6bcd`. */
export function deriveId(elementName, entityId) {
  return `${elementName[0].toUpperCase()}${elementName.slice(1)}_${entityId.slice(0, ID_SUFFIX_LENGTH)}`;
}

export function findHost(model, object) {
  const host = isBoundaryEvent(object) && model.objects[object.builtIn.hostId];
  return host && isActivity(host) ? host : null;
}

/** Returns the id of the pool or subprocess whose element holds `object`, or null. */
export function getContainerId(model, object) {
  return getScopeId(
    bpmnCollaboration,
    model,
    findHost(model, object) ?? object,
  );
}

function getObjectElementName(
  { model, elementsById },
  object,
  { element: sourceElement },
) {
  if (isBoundaryEvent(object) && !findHost(model, object)) {
    return 'intermediateCatchEvent';
  }
  if (object.objectType !== 'bpmnIntermediateEvent') {
    return getElementName(object);
  }
  // An imported event that BPMN does not allow, such as a catch event without a definition, stays as it came.
  const isUnchanged =
    listElementNames(object.objectType).includes(sourceElement?.name) &&
    !canCatchAndThrow(object) &&
    readEventDefinition(sourceElement, elementsById) ===
      getEventDefinition(object);
  return isUnchanged
    ? sourceElement.name
    : getElementName({
        ...object,
        builtIn: { isThrowing: isThrowingEvent(object) },
      });
}

/** An edge that its ends no longer allow becomes the nearest kind that BPMN can express, unless it was imported so. */
function getEdgeElementName({ model }, edge, { isAcrossScopes }) {
  const source = model.objects[edge.sourceId];
  const target = model.objects[edge.targetId];
  if (
    edge.edgeType === 'sequence' &&
    isFlowNode(source) &&
    isFlowNode(target)
  ) {
    if (
      isAcrossScopes ||
      getContainerId(model, source) === getContainerId(model, target)
    ) {
      return 'sequenceFlow';
    }
    return validateMessageEnds(model, source, target)
      ? 'association'
      : 'messageFlow';
  }
  if (
    edge.edgeType === 'dataAssociation' &&
    !validateDataEnds(source, target)
  ) {
    return isData(source) ? 'dataInputAssociation' : 'dataOutputAssociation';
  }
  return edge.edgeType === 'message' ? 'messageFlow' : 'association';
}

function addPart(target, entity, getName) {
  const sourceData = parseSourceData(entity);
  const name = getName(target, entity, sourceData);
  const element = createXmlElement(
    name,
    { id: deriveId(name, entity.id), ...sourceData.element?.attributes },
    sourceData.element?.children,
  );
  conformElement(element);
  const roots = [element, sourceData.process].filter(Boolean);
  const newIds = claimIds(roots, target.allocateId);
  indexElements(roots).forEach((claimed, id) =>
    target.elementsById.set(id, claimed),
  );
  target.parts.set(entity.id, { ...sourceData, element, newIds });
}

export function* createTarget(model, { languageOrder, attributeKeys }) {
  const {
    definitions,
    namespaces = {},
    collaboration,
    process,
    figureAttributes,
  } = parseSourceData(model.diagram);
  const sharedRoots = definitions?.children.filter(isBpmnElement) ?? [];
  const roots = [...sharedRoots, collaboration, process].filter(Boolean);
  const allocateId = createIdAllocator();
  claimIds(roots, allocateId);
  const target = {
    model,
    languageOrder,
    attributeKeys,
    allocateId,
    namespaces,
    namespaceDeclarations: {},
    definitionAttributes: definitions?.attributes,
    sharedRoots,
    collaboration,
    poollessProcess: process,
    planeAttributes: figureAttributes,
    elementsById: indexElements(roots),
    parts: new Map(),
    getElement: entityId => target.parts.get(entityId).element,
    getElementId: entityId => target.getElement(entityId).attributes.id,
    /** Creates an element that belongs to `owner`, with an id derived from the owner's. */
    createElement: (name, owner, attributes, children) =>
      createXmlElement(
        name,
        { id: allocateId(`${owner.attributes.id}_${name}`), ...attributes },
        children,
      ),
  };
  yield* visitInBatches(listObjects(model), object =>
    addPart(target, object, getObjectElementName),
  );
  yield* visitInBatches(listEdges(model), edge =>
    addPart(target, edge, getEdgeElementName),
  );
  return target;
}
