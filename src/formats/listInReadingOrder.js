import { groupItems } from '../diagram/collections';
import {
  listChildren,
  listObjects,
  listOutgoingEdges,
} from '../diagram/model/queries';
import { getEdgeType, getNotation } from '../diagram/notations/registry';

/** Returns a Map from each object to those that a reader expects after it. */
function mapFollowers(model) {
  const isFlow = getNotation(model.diagram.type).layoutKind === 'flow';
  const boundariesByHostId = groupItems(
    listObjects(model),
    object => object.builtIn.hostId,
  );
  const listFlowFollowers = ({ id }) =>
    listOutgoingEdges(model, id)
      .filter(edge => getEdgeType(model, edge).role === 'flow')
      .map(edge => model.objects[edge.targetId])
      .concat(boundariesByHostId.get(id) ?? []);
  return new Map(
    listObjects(model).map(object => [
      object,
      isFlow ? listFlowFollowers(object) : listChildren(model, object.id),
    ]),
  );
}

/** Reverse postorder puts a merge after all its branches. It is iterative, since a flow can be thousands of steps long. */
function listReversePostorder(start, followers, visited) {
  const postorder = [];
  const stack = [];
  const visitObject = object => {
    if (!visited.has(object)) {
      visited.add(object);
      stack.push({ object, pending: [...followers.get(object)] });
    }
  };
  visitObject(start);
  while (stack.length > 0) {
    const { pending } = stack[stack.length - 1];
    if (pending.length > 0) {
      visitObject(pending.pop());
    } else {
      postorder.push(stack.pop().object);
    }
  }
  return postorder.reverse();
}

/** Returns all objects: a flow from its start to its end, and any other diagram parent by parent. */
export function listInReadingOrder(model) {
  const objects = listObjects(model);
  const followers = mapFollowers(model);
  const followingObjects = new Set([...followers.values()].flat());
  const starts = objects.filter(object => !followingObjects.has(object));
  const visited = new Set();
  // Objects on a cycle without a start are reached in the second pass.
  return [...starts, ...objects].flatMap(start =>
    listReversePostorder(start, followers, visited),
  );
}
