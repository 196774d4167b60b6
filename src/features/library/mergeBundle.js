import {
  insertRow,
  listModelInsertions,
  updateRow,
} from '../../database/changes';
import { copyModel } from '../../diagram/model/copy';
import { createId, getTimestamp } from '../../diagram/model/entities';
import {
  getNextOrder,
  selectAttributeDefinitions,
  selectProject,
  selectProjectDiagrams,
} from './librarySelectors';

const mergeLists = (first, second) => [...new Set([...first, ...second])];

function isSameAttribute(a, b) {
  return (
    a.objectType === b.objectType &&
    a.dataType === b.dataType &&
    Object.values(a.name).some(name => Object.values(b.name).includes(name))
  );
}

/** Returns { changes, definitionIds }. Each of `definitions` reuses an equal one of the project, or is added. */
function mergeDefinitions(state, projectId, definitions) {
  let candidates = selectAttributeDefinitions(state, projectId);
  let order = getNextOrder(state.library.attributeDefinitions, projectId);
  const definitionIds = new Map();
  const changes = [];
  for (const definition of definitions) {
    const match = candidates.find(other => isSameAttribute(definition, other));
    const id = match?.id ?? createId();
    definitionIds.set(definition.id, id);
    // Two attributes of one name must not share a definition, or one's values would be lost.
    candidates = candidates.filter(other => other !== match);
    changes.push(
      match
        ? updateRow('attributeDefinitions', id, {
            name: { ...definition.name, ...match.name },
            options: mergeLists(match.options, definition.options),
          })
        : insertRow('attributeDefinitions', {
            ...definition,
            id,
            projectId,
            order: order++,
          }),
    );
  }
  return { changes, definitionIds };
}

/**
 * Returns { changes, models }: the changes that add copies of a bundle's diagrams to the existing
 * project `projectId`, together with their attribute definitions and languages, and those copies.
 */
export function mergeBundle(state, projectId, bundle) {
  const timestamp = getTimestamp();
  const firstOrder = getNextOrder(state.library.diagrams, projectId);
  const { changes: definitionChanges, definitionIds } = mergeDefinitions(
    state,
    projectId,
    bundle.attributeDefinitions,
  );
  const diagramIds = new Map([
    ...selectProjectDiagrams(state, projectId).map(({ id }) => [id, id]),
    ...bundle.models.map(({ diagram }) => [diagram.id, createId()]),
  ]);
  const models = bundle.models.map((model, index) => {
    const diagram = {
      ...model.diagram,
      order: firstOrder + index,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    const diagramId = diagramIds.get(diagram.id);
    return copyModel(
      { ...model, diagram },
      { projectId, diagramId, diagramIds, definitionIds },
    );
  });
  const languages = mergeLists(
    selectProject(state, projectId).languages,
    bundle.project.languages,
  );
  const changes = [
    updateRow('projects', projectId, { languages, updatedAt: timestamp }),
    ...definitionChanges,
    ...models.flatMap(listModelInsertions),
  ];
  return { changes, models };
}
