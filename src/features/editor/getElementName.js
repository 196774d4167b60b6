import { getText } from '../../diagram/model/localizedText';
import { findElement } from '../../diagram/model/queries';
import { getTypeNameKey } from '../../diagram/notations/registry';

const MAX_CHARACTER_COUNT = 60;

function shortenText(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > MAX_CHARACTER_COUNT
    ? `${characters.slice(0, MAX_CHARACTER_COUNT).join('').trimEnd()}…`
    : characters.join('');
}

/** Returns a short name for an object or edge: its label or, without one, its type. */
export function getElementName(t, model, elementId, languageOrder) {
  const element = findElement(model, elementId);
  const label = getText(element.label, languageOrder);
  return shortenText(label) || t(getTypeNameKey(model, element));
}
