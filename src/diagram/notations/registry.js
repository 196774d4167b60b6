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
