import { groupItems } from '../../collections';
import { listEdges, listObjects } from '../../model/queries';
import { isInSameScope } from '../flowRules';
import { createWarning, listFlowWarnings } from '../flowWarnings';
import {
  isCompensation,
  isLinkEvent,
  validateDataEnds,
  validateMessageEnds,
  validateSequenceVariants,
} from './collaborationRules';
import {
  getEventDefinition,
  isNonInterrupting,
  listAllowedDefinitions,
  startsEventSubprocess,
} from './eventDefinitions';
import { isBoundaryEvent, isEvent, isEventSubprocess } from './predicates';
import { getFlowType, needsBranchLabel } from './sharedTypes';

function validateEvent(model, event, messageEndIds) {
  const definition = getEventDefinition(event);
  const owner =
    model.objects[
      isBoundaryEvent(event) ? event.builtIn.hostId : event.parentId
    ];
  if (isBoundaryEvent(event) && !owner) {
    return 'bpmn.warnings.missingHost';
  }
  if (definition === 'none' && startsEventSubprocess(event, model)) {
    return 'bpmn.warnings.missingTrigger';
  }
  const canContinue =
    isBoundaryEvent(event) || startsEventSubprocess(event, model);
  if (
    !listAllowedDefinitions(event, model).includes(definition) ||
    (isNonInterrupting(event) && !canContinue)
  ) {
    return 'bpmn.warnings.eventNotAllowed';
  }
  if (
    definition === 'cancel' &&
    owner?.builtIn.subprocessType !== 'transaction'
  ) {
    return 'bpmn.warnings.cancelOutsideTransaction';
  }
  return definition === 'none' && messageEndIds.has(event.id)
    ? 'bpmn.warnings.messageEventNeeded'
    : null;
}

function validateDefaultFlows(defaultFlows) {
  return defaultFlows?.length > 1 ? 'bpmn.warnings.severalDefaults' : null;
}

/** An edge that was valid when drawn can break when an end is moved or its type is changed. */
function validateExistingEdge(notation, model, edge) {
  const source = model.objects[edge.sourceId];
  const target = model.objects[edge.targetId];
  switch (edge.edgeType) {
    case 'sequence':
      return isInSameScope(notation, model, source, target)
        ? validateSequenceVariants(source, target)
        : 'flows.refusals.leavesScope';
    case 'message':
      return validateMessageEnds(model, source, target);
    case 'dataAssociation':
      return validateDataEnds(source, target);
    default:
      return null;
  }
}

export function listCollaborationWarnings(notation, model) {
  const isOutsideFlow = object =>
    isEventSubprocess(object) ||
    isCompensation(object) ||
    model.objects[object.parentId]?.builtIn.subprocessType === 'adHoc';
  const warnings = listFlowWarnings(notation, model, {
    isEntry: object =>
      isOutsideFlow(object) || isLinkEvent(object, { isThrowing: false }),
    isExit: object =>
      isOutsideFlow(object) || isLinkEvent(object, { isThrowing: true }),
    needsBranchLabel,
  });
  const edges = listEdges(model);
  const messageEndIds = new Set(
    edges
      .filter(({ edgeType }) => edgeType === 'message')
      .flatMap(({ sourceId, targetId }) => [sourceId, targetId]),
  );
  const defaultFlowsBySourceId = groupItems(
    edges.filter(
      edge =>
        edge.edgeType === 'sequence' && getFlowType(edge, model) === 'default',
    ),
    ({ sourceId }) => sourceId,
  );
  const addWarning = (element, messageKey) =>
    messageKey && warnings.push(createWarning(element, messageKey));
  for (const object of listObjects(model)) {
    addWarning(
      object,
      isEvent(object)
        ? validateEvent(model, object, messageEndIds)
        : validateDefaultFlows(defaultFlowsBySourceId.get(object.id)),
    );
  }
  for (const edge of edges) {
    addWarning(edge, validateExistingEdge(notation, model, edge));
  }
  return warnings;
}
