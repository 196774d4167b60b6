import { resolveText } from '../model/localizedText';
import { listChildren } from '../model/queries';
import { getObjectType } from '../notations/registry';
import { getSwatchName } from '../shapes/paints';

// An edit replaces only the objects that it changes, so all others keep their measurement.
const measurementCache = new WeakMap();

/** Returns { object, objectType, shape, content, metrics }: all that is needed to size and draw `object`. */
export function measureObject(model, object, languageOrder) {
  const objectType = getObjectType(model, object);
  const shape = objectType.getShape(object, model);
  const swatchName = object.color
    ? getSwatchName(object.color)
    : objectType.getColor(object, model);
  const { text, isFallback } = resolveText(object.label, languageOrder);
  const direction = model.diagram.layoutDirection;
  const childCount = listChildren(model, object.id).length;

  const cached = measurementCache.get(object);
  if (
    cached?.shape === shape &&
    cached.content.swatchName === swatchName &&
    cached.content.text === text &&
    cached.content.isFallback === isFallback &&
    cached.content.direction === direction &&
    cached.content.childCount === childCount
  ) {
    return cached;
  }

  const content = {
    object,
    text,
    isFallback,
    direction,
    childCount,
    swatchName,
    fill: `${swatchName}.fill`,
    stroke: `${swatchName}.stroke`,
  };
  const measurement = {
    object,
    objectType,
    shape,
    content,
    metrics: shape.measure(content),
  };
  measurementCache.set(object, measurement);
  return measurement;
}
