// A connection is { edge, element, sourceNode, targetNode }.
import { createEdge } from '../../../diagram/model/entities';
import { isData, isFlowNode } from '../../../diagram/notations/bpmn/predicates';
import { findChild, findChildren } from '../../xml/xmlTree';
import { listBpmnElements, readText } from '../elements';
import {
  ASSOCIATION_DIRECTIONS,
  EDGE_TYPES_BY_NAME,
  END_ATTRIBUTES,
} from '../elementTypes';
import { readCommonFields } from './readFields';
import { describeSkipped } from './describeSkipped';

function readSequenceFields(element, sourceNode) {
  const expression = findChild(element, 'conditionExpression');
  const isDefault =
    sourceNode.element.attributes.default === element.attributes.id;
  const plainType = expression ? 'conditional' : 'normal';
  return {
    flowType: isDefault ? 'default' : plainType,
    condition: readText(expression),
  };
}

function readAssociationFields({ attributes }) {
  const direction = Object.keys(ASSOCIATION_DIRECTIONS).find(
    key => key === attributes.associationDirection?.toLowerCase(),
  );
  return { direction: direction ?? 'none' };
}

const BUILT_IN_READERS = {
  sequence: readSequenceFields,
  association: readAssociationFields,
};

/** An edge joins objects only, so an association with a flow is shown at that flow's source. */
function findEndNode({ elementsById }, nodes, element, id) {
  const endElement = elementsById.get(id);
  const isFlowEnd =
    element.name === 'association' && endElement?.name.endsWith('Flow');
  return nodes.get(isFlowEnd ? endElement.attributes.sourceRef : id);
}

function canConnect(element, endNodes) {
  return endNodes.every(
    node =>
      node && (element.name !== 'sequenceFlow' || isFlowNode(node.object)),
  );
}

/** Whether the file draws edges and both `endNodes`, but not `element`. */
function isOmittedFromDrawing({ hasEdges, figuresById }, element, endNodes) {
  return (
    hasEdges &&
    !figuresById.has(element.attributes.id) &&
    endNodes.every(node => figuresById.has(node.figureId))
  );
}

/** Returns the connections under `roots` that join two of `nodes`. */
export function readConnections(source, roots, nodes) {
  const connections = [];

  function addConnection(element, sourceNode, targetNode) {
    const edgeType = EDGE_TYPES_BY_NAME.get(element.name);
    const edge = createEdge({
      ...readCommonFields(source, element),
      diagramId: sourceNode.object.diagramId,
      sourceId: sourceNode.object.id,
      targetId: targetNode.object.id,
      edgeType,
      builtIn: BUILT_IN_READERS[edgeType]?.(element, sourceNode) ?? {},
      order: connections.length,
    });
    connections.push({ edge, element, sourceNode, targetNode });
    source.consumedElements.add(element);
  }

  /** A flow whose ends exist but cannot be joined in this diagram stays in its container's source. */
  function readFlow(element) {
    const ends = END_ATTRIBUTES.map(name =>
      findEndNode(source, nodes, element, element.attributes[name]),
    );
    const hasBothEnds = END_ATTRIBUTES.every(name =>
      source.elementsById.has(element.attributes[name]),
    );
    if (canConnect(element, ends)) {
      addConnection(element, ...ends);
    } else if (hasBothEnds) {
      source.skipped.push(
        describeSkipped(element, 'exchange.skipped.invalidEnd'),
      );
    } else {
      source.skipped.push(
        describeSkipped(element, 'exchange.skipped.missingEnd'),
      );
      source.consumedElements.add(element);
      END_ATTRIBUTES.forEach(name => delete element.attributes[name]);
    }
  }

  /** An association that the drawing omits, or one with a process variable, stays in its activity's source. */
  function readDataAssociation(element, ownerNode) {
    const isInput = element.name === 'dataInputAssociation';
    const reference = findChildren(
      element,
      isInput ? 'sourceRef' : 'targetRef',
    ).find(
      child =>
        nodes.has(readText(child)) && isData(nodes.get(readText(child)).object),
    );
    const dataNode = reference && nodes.get(readText(reference));
    if (
      dataNode &&
      !isOmittedFromDrawing(source.drawing, element, [dataNode, ownerNode])
    ) {
      source.consumedElements.add(reference);
      addConnection(
        element,
        ...(isInput ? [dataNode, ownerNode] : [ownerNode, dataNode]),
      );
    }
  }

  const isDataAssociation = ({ name }) =>
    EDGE_TYPES_BY_NAME.get(name) === 'dataAssociation';
  listBpmnElements(roots)
    .filter(
      element =>
        EDGE_TYPES_BY_NAME.has(element.name) && !isDataAssociation(element),
    )
    .forEach(readFlow);
  for (const node of nodes.values()) {
    node.element.children
      .filter(isDataAssociation)
      .forEach(element => readDataAssociation(element, node));
  }
  return connections;
}
