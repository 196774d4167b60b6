import { resolveText } from '../../diagram/model/localizedText';
import { getEdgeType, getObjectType } from '../../diagram/notations/registry';

const MAX_NAME_LENGTH = 60;

function shortenText(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH).join('').trimEnd()}…`
    : characters.join('');
}

/** Returns a short name for an object or edge: its label or, without one, its type. */
export function getElementName(t, model, elementId, languageOrder) {
  const object = model.objects[elementId];
  const edge = model.edges[elementId];
  const nameKey = object
    ? getObjectType(model, object).getNameKey(object)
    : getEdgeType(model, edge).nameKey;
  const { text } = resolveText((object ?? edge).label, languageOrder);
  return shortenText(text) || t(nameKey);
}
