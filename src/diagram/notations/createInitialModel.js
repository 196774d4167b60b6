import { createDiagram, createModel } from '../model/entities';
import { editModel } from '../model/patches';
import { getNotation } from './registry';

/**
 * Returns the model of a new diagram. `localizeKey(translationKey)` gives the LocalizedText
 * for the labels of a template. `fields` requires `projectId`, `type` and `name`.
 */
export function createInitialModel(
  { templateId = null, ...fields },
  localizeKey,
) {
  const notation = getNotation(fields.type);
  const diagram = createDiagram({
    layoutDirection: notation.defaultDirection,
    builtIn: templateId ? { templateId } : {},
    ...fields,
  });
  return editModel(createModel(diagram), draft =>
    notation.addInitialContent(draft, localizeKey),
  ).model;
}
