import { groupItems } from '../../../diagram/collections';
import { createModel } from '../../../diagram/model/entities';
import {
  listAncestors,
  listEdges,
  listObjects,
} from '../../../diagram/model/queries';

/**
 * Returns a Map from null to the part of `model` that is visible, and from the id of each collapsed
 * subprocess to its content. An edge between two planes is in neither, since BPMN cannot draw it.
 */
export function splitIntoPlanes(model) {
  const planeIds = new Map(
    listObjects(model).map(({ id }) => [
      id,
      listAncestors(model, id).find(({ builtIn }) => builtIn.isCollapsed)?.id ??
        null,
    ]),
  );
  const objectsByPlaneId = groupItems(listObjects(model), ({ id }) =>
    planeIds.get(id),
  );
  const edgesByPlaneId = groupItems(
    listEdges(model).filter(
      edge => planeIds.get(edge.sourceId) === planeIds.get(edge.targetId),
    ),
    edge => planeIds.get(edge.sourceId),
  );
  const isolateObject = object => {
    const keepInPlane = id =>
      planeIds.get(id) === planeIds.get(object.id) ? id : null;
    const { hostId, groupId } = object.builtIn;
    return {
      ...object,
      parentId: keepInPlane(object.parentId),
      builtIn: {
        ...object.builtIn,
        hostId: keepInPlane(hostId),
        groupId: keepInPlane(groupId),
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
