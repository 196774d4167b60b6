import { BPMN_NOTATIONS } from './bpmn';
import { FLOW_NOTATIONS } from './flow';
import { STRUCTURE_NOTATIONS } from './structure';

export const NOTATIONS = [
  ...BPMN_NOTATIONS,
  ...FLOW_NOTATIONS,
  ...STRUCTURE_NOTATIONS,
];

/** The groups of the Diagram Type Picker, in order. */
export const NOTATION_GROUPS = [
  'bpmn',
  'flowChart',
  'uml',
  'epc',
  'nodesEdges',
  'mindMap',
  'businessMap',
  'clinicalPathway',
];

const notationsByType = new Map(
  NOTATIONS.map(notation => [notation.type, notation]),
);

export function getNotation(diagramType) {
  const notation = notationsByType.get(diagramType);
  if (!notation) {
    throw new Error(`Unknown diagramType: ${diagramType}`);
  }
  return notation;
}

export function getObjectType(model, object) {
  return getNotation(model.diagram.type).objectTypes[object.objectType];
}

export function getEdgeType(model, edge) {
  return getNotation(model.diagram.type).edgeTypes[edge.edgeType];
}

/** An element is an object or an edge. */
export function getElementType(model, element) {
  return element.objectType
    ? getObjectType(model, element)
    : getEdgeType(model, element);
}

/** Returns the translation key of an element's type, or of its variant, such as "User task". */
export function getTypeNameKey(model, element) {
  const { getNameKey, nameKey } = getElementType(model, element);
  return getNameKey?.(element) ?? nameKey;
}

/** Returns the built-in fields that apply to `element` with its current values. */
export function listVisibleFields(model, element) {
  return getElementType(model, element).fields.filter(
    field => field.isVisible?.(element, model) ?? true,
  );
}
