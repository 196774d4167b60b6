import {
  listAncestors,
  listOutgoingEdges,
} from '../../../diagram/model/queries';
import {
  getAssociationDirection,
  getFlowType,
} from '../../../diagram/notations/bpmn/sharedTypes';
import { createXmlElement } from '../../xml/serializeXml';
import { findChild, findChildren } from '../../xml/xmlTree';
import { readText, removeChildren } from '../elements';
import { ASSOCIATION_DIRECTIONS } from '../elementTypes';
import { appendChild, appendReference } from './editElements';
import { getContainerElement } from './nestObjects';
import { writeCommonFields } from './writeCommonFields';

// The name by which bpmn-js recognizes a property that exists only as an association's target.
const PLACEHOLDER_NAME = '__targetRef_placeholder';

function writeEnds(target, edge, { attributes }) {
  attributes.sourceRef = target.getElementId(edge.sourceId);
  attributes.targetRef = target.getElementId(edge.targetId);
}

function writeCondition(element, condition) {
  const expression =
    findChild(element, 'conditionExpression') ??
    appendChild(
      element,
      createXmlElement('conditionExpression', {
        'xsi:type': 'tFormalExpression',
      }),
    );
  if (readText(expression) !== condition) {
    expression.children = [condition];
  }
}

function writeSequenceFlow(
  target,
  roots,
  edge,
  { element, isDefault: wasDefault },
) {
  const { id } = element.attributes;
  const flowType = getFlowType(edge, target.model);
  if (flowType === 'conditional') {
    writeCondition(element, edge.builtIn.condition ?? '');
  } else if (!(flowType === 'default' && wasDefault)) {
    removeChildren(element, child => child.name === 'conditionExpression');
  }
  if (flowType === 'default') {
    target.getElement(edge.sourceId).attributes.default ??= id;
  }
  writeEnds(target, edge, element);
  appendReference(target.getElement(edge.sourceId), 'outgoing', id);
  appendReference(target.getElement(edge.targetId), 'incoming', id);
  appendChild(
    getContainerElement(target, roots, target.model.objects[edge.sourceId]),
    element,
  );
}

function writeMessageFlow(target, roots, edge, { element }) {
  writeEnds(target, edge, element);
  appendChild(roots.collaboration, element);
}

/** Returns { attributeName, flow } while an imported association still ends at the source of the flow that it annotates. */
function findAnnotatedFlow(target, edge, { attributes }) {
  return Object.entries({ sourceRef: edge.sourceId, targetRef: edge.targetId })
    .filter(
      ([attributeName, objectId]) =>
        attributes[attributeName] &&
        attributes[attributeName] !== target.getElementId(objectId),
    )
    .map(([attributeName, objectId]) => ({
      attributeName,
      flow: listOutgoingEdges(target.model, objectId).find(
        ({ id }) => target.getElementId(id) === attributes[attributeName],
      ),
    }))
    .find(
      ({ flow }) => flow && target.getElement(flow.id).name.endsWith('Flow'),
    );
}

function writeAssociation(target, roots, edge, part) {
  const { model } = target;
  const { element } = part;
  part.annotatedFlow = findAnnotatedFlow(target, edge, element);
  writeEnds(target, edge, element);
  const flowElement =
    part.annotatedFlow && target.getElement(part.annotatedFlow.flow.id);
  if (flowElement) {
    element.attributes[part.annotatedFlow.attributeName] =
      flowElement.attributes.id;
  }
  const direction =
    edge.edgeType === 'association'
      ? getAssociationDirection(edge, model)
      : 'one';
  element.attributes.associationDirection = ASSOCIATION_DIRECTIONS[direction];

  const listContainers = objectId =>
    [model.objects[objectId], ...listAncestors(model, objectId)].map(object =>
      getContainerElement(target, roots, object),
    );
  const targetContainers =
    flowElement?.name === 'messageFlow' ? [] : listContainers(edge.targetId);
  const commonContainer = listContainers(edge.sourceId).find(container =>
    targetContainers.includes(container),
  );
  appendChild(commonContainer ?? roots.planeRoot, element);
}

/** A data association is a child of its activity or event, and joins the data to one of that owner's parameters. */
function writeDataAssociation(target, roots, edge, { element }) {
  const isInput = element.name === 'dataInputAssociation';
  const [dataEnd, ownerEnd] = isInput
    ? ['sourceRef', 'targetRef']
    : ['targetRef', 'sourceRef'];
  const owner = target.parts.get(isInput ? edge.targetId : edge.sourceId);
  const parameterIds = findChildren(element, ownerEnd)
    .map(reference => owner.newIds.get(readText(reference)))
    .filter(Boolean);
  if (isInput && parameterIds.length === 0) {
    const property = appendChild(
      owner.element,
      target.createElement('property', element, { name: PLACEHOLDER_NAME }),
    );
    parameterIds.push(property.attributes.id);
  }
  // Further sources of an input stay; they follow the drawn one, which an import reads first.
  removeChildren(
    element,
    ({ name }) => name === ownerEnd || name === 'targetRef',
  );
  element.children.unshift(
    createXmlElement(dataEnd, {}, [
      target.getElementId(isInput ? edge.sourceId : edge.targetId),
    ]),
  );
  parameterIds.forEach(id => appendReference(element, ownerEnd, id));
  appendChild(owner.element, element);
}

const EDGE_WRITERS = {
  sequenceFlow: writeSequenceFlow,
  messageFlow: writeMessageFlow,
  association: writeAssociation,
  dataInputAssociation: writeDataAssociation,
  dataOutputAssociation: writeDataAssociation,
};

export function writeEdge(target, roots, edge) {
  const part = target.parts.get(edge.id);
  writeCommonFields(target, edge);
  EDGE_WRITERS[part.element.name](target, roots, edge, part);
}
