import { mapValues } from '../collections';
import { listReadingOrder } from './buildOutline';

function expandObject(object) {
  return object.builtIn.isCollapsed
    ? { ...object, builtIn: { ...object.builtIn, isCollapsed: false } }
    : object;
}

/** Returns the objects in the order of the outline, including those inside collapsed ones. */
export function listAllInReadingOrder(model) {
  const objects = mapValues(model.objects, expandObject);
  return listReadingOrder({ ...model, objects }).map(id => model.objects[id]);
}
