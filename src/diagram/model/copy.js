import { createId, createModel } from './entities';
import { listEdges, listObjects } from './queries';

/** The keys of an object's `builtIn` that hold the id of another object in its diagram. */
export const OBJECT_REFERENCE_KEYS = ['hostId', 'groupId'];

function createIdMap(ids) {
  return new Map(ids.map(id => [id, createId()]));
}

/** Returns `builtIn` with each object reference that `objectIds` contains replaced. */
export function remapReferences(builtIn, objectIds) {
  const result = { ...builtIn };
  for (const key of OBJECT_REFERENCE_KEYS) {
    if (objectIds.has(builtIn[key])) {
      result[key] = objectIds.get(builtIn[key]);
    }
  }
  return result;
}

function remapAttributes(attributes, definitionIds) {
  return Object.fromEntries(
    Object.entries(attributes)
      .filter(([definitionId]) => definitionIds.has(definitionId))
      .map(([definitionId, value]) => [definitionIds.get(definitionId), value]),
  );
}

/**
 * Copies `model` into `projectId` with new ids. `diagramIds` and `definitionIds` map old ids
 * to new ones; a link or attribute value whose id is not in its map is dropped.
 */
export function copyModel(
  model,
  { projectId, diagramId, diagramIds, definitionIds },
) {
  const objectIds = createIdMap(Object.keys(model.objects));
  const objects = listObjects(model).map(object => ({
    ...object,
    id: objectIds.get(object.id),
    diagramId,
    parentId: objectIds.get(object.parentId) ?? null,
    linkedDiagramId: diagramIds.get(object.linkedDiagramId) ?? null,
    builtIn: remapReferences(object.builtIn, objectIds),
    attributes: remapAttributes(object.attributes, definitionIds),
  }));
  const edges = listEdges(model).map(edge => ({
    ...edge,
    id: createId(),
    diagramId,
    sourceId: objectIds.get(edge.sourceId),
    targetId: objectIds.get(edge.targetId),
  }));
  return createModel(
    { ...model.diagram, id: diagramId, projectId },
    objects,
    edges,
  );
}

/** Copies a whole project with new ids. `projectChanges` overrides fields of the project. */
export function copyBundle(
  { project, attributeDefinitions, models },
  projectChanges,
) {
  const projectId = createId();
  const diagramIds = createIdMap(models.map(model => model.diagram.id));
  const definitionIds = createIdMap(attributeDefinitions.map(({ id }) => id));
  return {
    project: { ...project, ...projectChanges, id: projectId },
    attributeDefinitions: attributeDefinitions.map(definition => ({
      ...definition,
      id: definitionIds.get(definition.id),
      projectId,
    })),
    models: models.map(model =>
      copyModel(model, {
        projectId,
        diagramId: diagramIds.get(model.diagram.id),
        diagramIds,
        definitionIds,
      }),
    ),
  };
}
