// Rules that the process landscape and the business map share: top-level groups that hold tiles.
import { hasEdge } from '../flowRules';

export function validateGridParent(groupType, object, parent) {
  if (!parent) {
    return null;
  }
  if (parent.objectType !== groupType) {
    return 'structures.refusals.parentIsNotGroup';
  }
  return object.objectType === groupType
    ? 'structures.refusals.nestedGroup'
    : null;
}

export function validateGridConnection(model, source, target, edgeType) {
  if (source.id === target.id) {
    return 'flows.refusals.selfConnection';
  }
  if (source.parentId === target.id || target.parentId === source.id) {
    return 'structures.refusals.ownContainer';
  }
  return hasEdge(model, source, target, edgeType)
    ? 'flows.refusals.alreadyConnected'
    : null;
}
