import { groupItems } from '../../../diagram/collections';
import { createModel } from '../../../diagram/model/entities';
import {
  listAncestors,
  listEdges,
  listObjects,
} from '../../../diagram/model/queries';

/** An edge cannot join two planes, so a subprocess whose border one crosses is written expanded. */
function findCollapsedIds(model) {
  const collapsedIds = new Set(
    listObjects(model)
      .filter(({ builtIn }) => builtIn.isCollapsed)
      .map(({ id }) => id),
  );
  for (const { sourceId, targetId } of listEdges(model)) {
    if (model.objects[sourceId].parentId === model.objects[targetId].parentId) {
      continue;
    }
    const ancestorLists = [
      listAncestors(model, sourceId),
      listAncestors(model, targetId),
    ];
    ancestorLists
      .flat()
      .filter(
        ancestor =>
          !ancestorLists.every(ancestors => ancestors.includes(ancestor)),
      )
      .forEach(({ id }) => collapsedIds.delete(id));
  }
  return collapsedIds;
}

/** Returns a Map from null to the visible part of `model`, and from the id of each collapsed subprocess to its content. */
export function splitIntoPlanes(model) {
  if (!listObjects(model).some(({ builtIn }) => builtIn.isCollapsed)) {
    return new Map([[null, model]]);
  }
  const collapsedIds = findCollapsedIds(model);
  const planeIds = new Map(
    listObjects(model).map(({ id }) => [
      id,
      listAncestors(model, id).find(ancestor => collapsedIds.has(ancestor.id))
        ?.id ?? null,
    ]),
  );
  const objectsByPlaneId = groupItems(listObjects(model), ({ id }) =>
    planeIds.get(id),
  );
  const edgesByPlaneId = groupItems(listEdges(model), edge =>
    planeIds.get(edge.sourceId),
  );
  const isolateObject = object => {
    const keepInPlane = id =>
      planeIds.get(id) === planeIds.get(object.id) ? id : null;
    return {
      ...object,
      parentId: keepInPlane(object.parentId),
      builtIn: {
        ...object.builtIn,
        isCollapsed: collapsedIds.has(object.id),
        hostId: keepInPlane(object.builtIn.hostId),
        groupId: keepInPlane(object.builtIn.groupId),
      },
    };
  };
  return new Map(
    [...new Set([null, ...objectsByPlaneId.keys()])].map(planeId => [
      planeId,
      createModel(
        model.diagram,
        objectsByPlaneId.get(planeId)?.map(isolateObject),
        edgesByPlaneId.get(planeId),
      ),
    ]),
  );
}
