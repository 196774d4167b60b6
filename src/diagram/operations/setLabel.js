import { updateElement } from '../model/draft';
import { setText } from '../model/localizedText';
import { findElement } from '../model/queries';

/** Sets the label of an object or edge in one language. Unchanged text makes no edit. */
export function setLabel(draft, elementId, language, text) {
  const { label } = findElement(draft, elementId);
  if ((label[language] ?? '') !== text.trim()) {
    updateElement(draft, elementId, { label: setText(label, language, text) });
  }
}
