// Settles each object's lane, host and group: from the model where it says, else from the drawing.
import { groupItems } from '../../../diagram/collections';
import {
  isActivity,
  isFlowNode,
  isSwimlane,
} from '../../../diagram/notations/bpmn/predicates';
import { findChildren } from '../../xml/xmlTree';
import { readText } from '../elements';
import { describeSkipped } from './describeSkipped';

const hasType = objectType => node => node.object.objectType === objectType;

function listDrawnFrames(source, nodes, node) {
  return source.drawing
    .listFrameIds(node.figureId)
    .map(id => nodes.get(id))
    .filter(Boolean);
}

function assignDrawnLane(source, nodes, node) {
  const isAnywhere = node.scope.name === 'collaboration';
  const frame = listDrawnFrames(source, nodes, node).find(
    ({ object, scope, process }) =>
      object.objectType === 'bpmnLane'
        ? isAnywhere || scope === node.scope
        : isAnywhere && process,
  );
  node.object.parentId = frame?.object.id ?? node.object.parentId;
}

/** A nested lane follows its parent in `lanes`, so the innermost lane wins. */
function assignListedLanes(source, nodes, lanes) {
  const parentLaneIds = new Set(lanes.map(({ object }) => object.parentId));
  for (const lane of lanes) {
    for (const reference of findChildren(lane.element, 'flowNodeRef')) {
      const node = nodes.get(readText(reference));
      source.consumedElements.add(reference);
      if (!node || isSwimlane(node.object)) {
        continue;
      }
      const isDrawnInNestedLane =
        parentLaneIds.has(lane.object.id) &&
        listDrawnFrames(source, nodes, node).includes(lane);
      if (node.scope !== lane.scope) {
        node.isListedInLane = true;
      } else if (!isDrawnInNestedLane) {
        node.object.parentId = lane.object.id;
      }
    }
  }
}

function assignHost(source, nodes, node) {
  const { object, element, scope } = node;
  const host = nodes.get(element.attributes.attachedToRef);
  delete element.attributes.attachedToRef;
  if (host && isActivity(host.object) && host.scope === scope) {
    object.builtIn.hostId = host.object.id;
    object.parentId = host.object.parentId;
  } else {
    object.objectType = 'bpmnIntermediateEvent';
    object.builtIn = { eventDefinition: object.builtIn.eventDefinition };
    source.skipped.push(
      describeSkipped(element, 'exchange.skipped.missingHost'),
    );
  }
}

/** Data and annotations belong to no lane in BPMN, so they go next to something they connect to. */
function assignNeighborParents(connections) {
  const pairs = connections
    .flatMap(({ sourceNode, targetNode }) => [
      [sourceNode, targetNode],
      [targetNode, sourceNode],
    ])
    .filter(
      ([node, neighbor]) =>
        isFlowNode(neighbor.object) &&
        !isFlowNode(node.object) &&
        !isSwimlane(node.object) &&
        (node.scope === neighbor.scope || hasType('bpmnAnnotation')(node)),
    );
  for (const [{ object }, nodePairs] of groupItems(pairs, ([node]) => node)) {
    const parentIds = nodePairs.map(([, neighbor]) => neighbor.object.parentId);
    if (!parentIds.includes(object.parentId)) {
      object.parentId = parentIds[0];
    }
  }
}

function assignGroups(source, nodes, candidates) {
  const groups = [...nodes.values()].filter(hasType('bpmnGroup'));
  // A group may span pools, so only one in a subprocess has a parent.
  for (const { object, scope } of groups) {
    object.parentId = nodes.get(scope.attributes.id)?.object.id ?? null;
  }
  const groupsByValueId = groupItems(
    groups,
    ({ element }) => element.attributes.categoryValueRef,
  );
  for (const node of candidates) {
    const reference = findChildren(node.element, 'categoryValueRef').find(
      child => groupsByValueId.get(readText(child))?.length === 1,
    );
    if (reference) {
      source.consumedElements.add(reference);
      node.group = groupsByValueId.get(readText(reference))[0];
    } else if (!source.isOwnExport || !isFlowNode(node.object)) {
      node.group = listDrawnFrames(source, nodes, node).find(
        hasType('bpmnGroup'),
      );
    }
    if (node.group?.object.parentId && node.group.scope !== node.scope) {
      continue;
    }
    // The content of a grouped subprocess is inside the frame without being a member.
    if (
      node.group &&
      (reference || node.group !== nodes.get(node.scope.attributes.id)?.group)
    ) {
      node.object.builtIn.groupId = node.group.object.id;
    }
  }
}

export function assignContainers(source, nodes, connections) {
  const allNodes = [...nodes.values()];
  const contentNodes = allNodes.filter(
    ({ object }) => !isSwimlane(object) && object.objectType !== 'bpmnGroup',
  );
  contentNodes.forEach(node => assignDrawnLane(source, nodes, node));
  assignListedLanes(source, nodes, allNodes.filter(hasType('bpmnLane')));
  allNodes
    .filter(hasType('bpmnBoundaryEvent'))
    .forEach(node => assignHost(source, nodes, node));
  assignNeighborParents(connections);
  assignGroups(source, nodes, contentNodes);
}
