import { listChildren } from '../../model/queries';
import { getScopeId, hasEdge, validateFlowConnection } from '../flowRules';
import {
  getEventDefinition,
  isCompensationBoundary,
  isThrowingEvent,
} from './eventDefinitions';
import {
  isActivity,
  isAnnotation,
  isData,
  isEvent,
  isEventSubprocess,
  isFlowNode,
  isGateway,
  isGroup,
  isLane,
  isPool,
  isProcessParameter,
  isSubprocess,
  isSwimlane,
} from './predicates';
import { getGatewayType } from './sharedTypes';

const MESSAGE_DEFINITIONS = ['message', 'multiple', 'parallelMultiple'];

/** `object` need not be in `model`. */
export function listSelfAndAncestors(model, object) {
  const objects = [];
  for (
    let current = object;
    current;
    current = model.objects[current.parentId]
  ) {
    objects.push(current);
  }
  return objects;
}

/** Objects outside every pool count as one implicit pool. */
function isInSamePool(model, a, b) {
  const getPoolId = object =>
    listSelfAndAncestors(model, object).find(isPool)?.id;
  return getPoolId(a) === getPoolId(b);
}

export function isLinkEvent(object, { isThrowing }) {
  return (
    object.objectType === 'bpmnIntermediateEvent' &&
    getEventDefinition(object) === 'link' &&
    isThrowingEvent(object) === isThrowing
  );
}

export function isCompensation(object) {
  return (
    isCompensationBoundary(object) ||
    (isActivity(object) && Boolean(object.builtIn.isForCompensation))
  );
}

export function isEventBasedGateway(object) {
  return isGateway(object) && getGatewayType(object) === 'eventBased';
}

function canFollowEventBasedGateway(object) {
  return object.objectType === 'bpmnTask'
    ? object.builtIn.taskType === 'receive'
    : object.objectType === 'bpmnIntermediateEvent' && !isThrowingEvent(object);
}

/** The sequence flow rules that depend on built-in fields, which can change after connecting. */
export function validateSequenceVariants(source, target) {
  if (isEventSubprocess(source) || isEventSubprocess(target)) {
    return 'bpmn.refusals.eventSubprocessFlow';
  }
  if (isCompensation(source) || isCompensation(target)) {
    return 'bpmn.refusals.compensationFlow';
  }
  if (
    isLinkEvent(source, { isThrowing: true }) ||
    isLinkEvent(target, { isThrowing: false })
  ) {
    return 'bpmn.refusals.linkFlow';
  }
  if (isEventBasedGateway(source) && !canFollowEventBasedGateway(target)) {
    return 'bpmn.refusals.eventGatewayTarget';
  }
  return null;
}

function validateSequenceFlow(notation, model, source, target) {
  if (
    isFlowNode(source) &&
    isFlowNode(target) &&
    !isInSamePool(model, source, target)
  ) {
    return 'bpmn.refusals.sequenceCrossesPools';
  }
  return (
    validateFlowConnection(notation, model, source, target, 'sequence') ??
    validateSequenceVariants(source, target)
  );
}

/** An event without a definition may be connected first; a warning then asks for the definition. */
function canExchangeMessage(object, { isSending }) {
  if (!isEvent(object)) {
    return isPool(object) || isActivity(object);
  }
  const definition = getEventDefinition(object);
  if (definition === 'none' && object.objectType === 'bpmnIntermediateEvent') {
    return true;
  }
  return (
    isThrowingEvent(object) === isSending &&
    (definition === 'none' || MESSAGE_DEFINITIONS.includes(definition))
  );
}

export function validateMessageEnds(model, source, target) {
  if (isInSamePool(model, source, target)) {
    return 'bpmn.refusals.messageInsidePool';
  }
  if (!canExchangeMessage(source, { isSending: true })) {
    return 'bpmn.refusals.cannotSend';
  }
  return canExchangeMessage(target, { isSending: false })
    ? null
    : 'bpmn.refusals.cannotReceive';
}

/** The data association rules that the XML schema also imposes. */
export function validateDataEnds(source, target) {
  const isInput = isData(source);
  const [data, node] = isInput ? [source, target] : [target, source];
  if (!isData(data) || !(isActivity(node) || isEvent(node))) {
    return 'bpmn.refusals.dataNeedsActivity';
  }
  return isEvent(node) && isThrowingEvent(node) !== isInput
    ? 'bpmn.refusals.dataDirection'
    : null;
}

function validateDataAccess(notation, model, source, target) {
  const [data, node] = isData(source) ? [source, target] : [target, source];
  if (
    isProcessParameter(data) &&
    (data.builtIn.dataKind === 'input') !== (data === source)
  ) {
    return 'bpmn.refusals.parameterDirection';
  }
  const scopeId = getScopeId(notation, model, data);
  const isInScope =
    scopeId === null ||
    listSelfAndAncestors(model, node).some(({ id }) => id === scopeId);
  if (data.objectType === 'bpmnDataObject' && !isInScope) {
    return 'bpmn.refusals.dataOutOfScope';
  }
  return hasEdge(model, source, target, 'dataAssociation')
    ? 'flows.refusals.alreadyConnected'
    : null;
}

function validateAssociation(notation, model, source, target) {
  if (
    isCompensationBoundary(source) &&
    isActivity(target) &&
    source.builtIn.hostId !== target.id
  ) {
    return hasEdge(model, source, target, 'association')
      ? 'flows.refusals.alreadyConnected'
      : null;
  }
  return isAnnotation(source) || isAnnotation(target)
    ? validateFlowConnection(notation, model, source, target, 'association')
    : 'bpmn.refusals.associationNeedsAnnotation';
}

export function validateConnection(notation, model, source, target, edgeType) {
  switch (edgeType) {
    case 'sequence':
      return validateSequenceFlow(notation, model, source, target);
    case 'message':
      return validateMessageEnds(model, source, target);
    case 'dataAssociation':
      return (
        validateDataEnds(source, target) ??
        validateDataAccess(notation, model, source, target)
      );
    default:
      return validateAssociation(notation, model, source, target);
  }
}

export function validateParent(model, object, parent) {
  if (!parent) {
    return null;
  }
  if (isPool(object)) {
    return 'bpmn.refusals.nestedPool';
  }
  // Only an import puts a group in a subprocess, together with its members.
  if (isGroup(object) && object.parentId !== parent.id) {
    return 'bpmn.refusals.groupHasNoParent';
  }
  if (isSwimlane(parent)) {
    const isBlackBox =
      isPool(parent) &&
      parent.builtIn.isBlackBox &&
      listChildren(model, parent.id).length === 0;
    return isBlackBox ? 'bpmn.refusals.blackBox' : null;
  }
  if (!isSubprocess(parent)) {
    return 'bpmn.refusals.notContainer';
  }
  if (isLane(object)) {
    return 'bpmn.refusals.laneInSubprocess';
  }
  return isProcessParameter(object)
    ? 'bpmn.refusals.parameterInSubprocess'
    : null;
}
