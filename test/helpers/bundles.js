import { buildModel } from '../../src/diagram/model/buildModel';
import {
  createAttributeDefinition,
  createProject,
} from '../../src/diagram/model/entities';
import { getNotation } from '../../src/diagram/notations/registry';

/** Builds a model in the format of buildModel. It is a flow chart named "Returns" with the id 'diagram' by default. */
export function createTestModel({ type = 'flowChart', ...fields } = {}) {
  return buildModel({
    id: 'diagram',
    projectId: 'project',
    name: 'Returns',
    type,
    layoutDirection: getNotation(type).defaultDirection,
    ...fields,
  });
}

/** Returns { objects, edges } of a linear flow chart. Each step's id is its label. */
export function createStepChain(labels) {
  return {
    objects: labels.map(label => ({
      id: label,
      objectType: 'flowStep',
      label,
    })),
    edges: labels.slice(1).map((label, index) => ({
      id: `${labels[index]}>${label}`,
      edgeType: 'flow',
      sourceId: labels[index],
      targetId: label,
    })),
  };
}

/** Builds a project named "Order to cash" with the id 'project'. `diagrams` holds arguments of createTestModel. */
export function createTestBundle({
  diagrams = [],
  attributeDefinitions = [],
  ...fields
} = {}) {
  const project = createProject({
    id: 'project',
    name: 'Order to cash',
    languages: ['en'],
    ...fields,
  });
  const projectId = project.id;
  return {
    project,
    attributeDefinitions: attributeDefinitions.map((definition, order) =>
      createAttributeDefinition({ projectId, order, ...definition }),
    ),
    models: diagrams.map((diagram, order) =>
      createTestModel({ projectId, order, ...diagram }),
    ),
  };
}
