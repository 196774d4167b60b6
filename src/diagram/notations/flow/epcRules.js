import { hasEdge, validateFlowConnection } from '../flowRules';
import {
  buildFlowGraph,
  createWarning,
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

/** Returns the nodes that follow a node satisfying `isOrigin`, directly or through connectors. */
function findSuccessors(graph, isOrigin) {
  const successors = new Set();
  const stack = graph.nodes.filter(isOrigin);
  while (stack.length > 0) {
    for (const target of graph.listOutgoing(stack.pop()).map(graph.getTarget)) {
      if (isConnector(target) && !successors.has(target)) {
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
    ? [...findSuccessors(buildFlowGraph(notation, model), isEvent)].some(
        ({ id }) => id === object.id,
      )
    : !isFunction(object);
  return isAfterEvent ? 'epcFunction' : 'epcEvent';
}

export function listEpcWarnings(notation, model) {
  const graph = buildFlowGraph(notation, model);
  const eventSuccessors = findSuccessors(graph, isEvent);
  const functionSuccessors = findSuccessors(graph, isFunction);
  const isSplit = node => graph.listOutgoing(node).length > 1;
  const isJoin = node => graph.listIncoming(node).length > 1;
  const predicatesByMessageKey = {
    'flows.epc.warnings.eventAfterEvent': node =>
      isEvent(node) && eventSuccessors.has(node),
    'flows.epc.warnings.functionAfterFunction': node =>
      isFunction(node) && functionSuccessors.has(node),
    'flows.epc.warnings.decisionAfterEvent': node =>
      isConnector(node) &&
      node.builtIn.operator !== 'and' &&
      isSplit(node) &&
      eventSuccessors.has(node),
    'flows.epc.warnings.missingConnector': node =>
      !isConnector(node) && (isSplit(node) || isJoin(node)),
    'flows.epc.warnings.missingTrigger': node =>
      node.objectType === 'epcFunction' &&
      graph.listIncoming(node).length === 0,
  };
  return [
    ...Object.entries(predicatesByMessageKey).flatMap(
      ([messageKey, predicate]) =>
        graph.nodes
          .filter(predicate)
          .map(node => createWarning(node, messageKey)),
    ),
    ...listFlowWarnings(notation, model),
  ];
}
