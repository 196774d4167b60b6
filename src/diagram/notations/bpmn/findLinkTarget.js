import { listAncestors, listObjects } from '../../model/queries';
import { foldText } from '../../text/foldText';
import { isLinkEvent } from './collaborationRules';
import { isLane } from './predicates';

/** Returns the catching link event that has the name and the process of a throwing one, or undefined. */
export function findLinkTarget(event, model) {
  if (!isLinkEvent(event, { isThrowing: true })) {
    return undefined;
  }
  const listNames = ({ label }) =>
    Object.values(label).map(text => foldText(text));
  const findProcess = ({ id }) =>
    listAncestors(model, id).find(ancestor => !isLane(ancestor));
  return listObjects(model).find(
    other =>
      isLinkEvent(other, { isThrowing: false }) &&
      findProcess(other) === findProcess(event) &&
      listNames(other).some(name => listNames(event).includes(name)),
  );
}
