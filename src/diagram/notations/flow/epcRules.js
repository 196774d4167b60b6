import { hasEdge, validateFlowConnection } from '../flowRules';
import {
  createWarning,
  listFlowVertices,
  listFlowWarnings,
} from '../flowWarnings';

// What each edge type of role `attachment` may join to a function.
const ATTACHMENT_RULES = {
  assignment: {
    objectTypes: ['epcOrganizationalUnit', 'epcPosition', 'epcItSystem'],
    isDirected: false,
    refusalKey: 'flows.epc.refusals.assignment',
  },
  informationFlow: {
    objectTypes: ['epcDocument', 'epcInformationObject'],
    isDirected: true,
    refusalKey: 'flows.epc.refusals.informationFlow',
  },
};

const isEvent = ({ objectType }) => objectType === 'epcEvent';
const isConnector = ({ objectType }) => objectType === 'epcConnector';
const isFunction = ({ objectType }) =>
  objectType === 'epcFunction' || objectType === 'epcProcessInterface';

function findAttachmentRule({ objectType }) {
  return Object.values(ATTACHMENT_RULES).find(rule =>
    rule.objectTypes.includes(objectType),
  );
}

export function validateEpcConnection(
  notation,
  model,
  source,
  target,
  edgeType,
) {
  const rule = findAttachmentRule(source) ?? findAttachmentRule(target);
  if (!rule) {
    return (
      ATTACHMENT_RULES[edgeType]?.refusalKey ??
      validateFlowConnection(notation, model, source, target, edgeType)
    );
  }
  if (
    rule !== ATTACHMENT_RULES[edgeType] ||
    ![source, target].some(isFunction)
  ) {
    return rule.refusalKey;
  }
  const isDuplicate =
    hasEdge(model, source, target, edgeType) ||
    (!rule.isDirected && hasEdge(model, target, source, edgeType));
  return isDuplicate ? 'flows.refusals.alreadyConnected' : null;
}

/** Returns the vertices that follow an object satisfying `isOrigin`, directly or through connectors. */
function findSuccessors(vertices, isOrigin) {
  const successors = new Set();
  const stack = vertices.filter(({ object }) => isOrigin(object));
  while (stack.length > 0) {
    for (const target of stack.pop().successors) {
      if (isConnector(target.object) && !successors.has(target)) {
        stack.push(target);
      }
      successors.add(target);
    }
  }
  return successors;
}

/** Returns the object type that keeps events and functions alternating after `object`. */
export function getAlternatingType(notation, model, object) {
  const isAfterEvent = isConnector(object)
    ? [...findSuccessors(listFlowVertices(notation, model), isEvent)].some(
        vertex => vertex.object.id === object.id,
      )
    : !isFunction(object);
  return isAfterEvent ? 'epcFunction' : 'epcEvent';
}

export function listEpcWarnings(notation, model) {
  const vertices = listFlowVertices(notation, model);
  const eventSuccessors = findSuccessors(vertices, isEvent);
  const functionSuccessors = findSuccessors(vertices, isFunction);
  const isSplit = vertex => vertex.outgoingEdges.length > 1;
  const predicatesByMessageKey = {
    'flows.epc.warnings.eventAfterEvent': vertex =>
      isEvent(vertex.object) && eventSuccessors.has(vertex),
    'flows.epc.warnings.functionAfterFunction': vertex =>
      isFunction(vertex.object) && functionSuccessors.has(vertex),
    'flows.epc.warnings.decisionAfterEvent': vertex =>
      isConnector(vertex.object) &&
      vertex.object.builtIn.operator !== 'and' &&
      isSplit(vertex) &&
      eventSuccessors.has(vertex),
    'flows.epc.warnings.missingConnector': vertex =>
      !isConnector(vertex.object) &&
      (isSplit(vertex) || vertex.incomingCount > 1),
    'flows.epc.warnings.missingTrigger': ({ object, incomingCount }) =>
      object.objectType === 'epcFunction' && incomingCount === 0,
  };
  return [
    ...Object.entries(predicatesByMessageKey).flatMap(
      ([messageKey, predicate]) =>
        vertices
          .filter(predicate)
          .map(({ object }) => createWarning(object, messageKey)),
    ),
    ...listFlowWarnings(notation, model, { vertices }),
  ];
}
