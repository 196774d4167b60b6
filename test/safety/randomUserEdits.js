// Adds the edits of the label bar, header and inspector to the structural ones of randomEdits.
import fc from 'fast-check';
import { updateDiagram, updateElement } from '../../src/diagram/model/draft';
import { listEdges, listObjects } from '../../src/diagram/model/queries';
import { createInitialModel } from '../../src/diagram/notations/createInitialModel';
import { getElementType } from '../../src/diagram/notations/registry';
import {
  canCollapse,
  setCollapsed,
} from '../../src/diagram/operations/hierarchy/collapse';
import { setLabel } from '../../src/diagram/operations/setLabel';
import {
  applyRandomEdit,
  randomEditArbitrary,
} from '../diagram/operations/randomEdits';

const TEXTS = [
  '',
  'Check order',
  '007',
  `<a b="c">&'`,
  '注文 🚀',
  'a\nb\0\ud800',
];

const pickItem = (items, index) => items[index % items.length];

function listFieldValues(model, element, field) {
  switch (field.type) {
    case 'choice':
      return field.listOptions(element, model).map(({ value }) => value);
    case 'object':
      return field.listCandidates(element, model).map(({ id }) => id);
    case 'boolean':
      return [true, false];
    case 'lines':
      return [[], TEXTS.filter(Boolean)];
    default:
      return TEXTS;
  }
}

function setBuiltInField(draft, element, fieldIndex, valueIndex) {
  const fields = getElementType(draft, element).fields.filter(
    ({ isVisible }) => isVisible?.(element, draft) ?? true,
  );
  const field = pickItem(fields, fieldIndex);
  const value =
    field && pickItem(listFieldValues(draft, element, field), valueIndex);
  if (value !== undefined) {
    updateElement(draft, element.id, {
      builtIn: { ...element.builtIn, [field.key]: value },
    });
  }
}

const ELEMENT_EDITS = {
  setBuiltInField,
  setLabel: (draft, { id }, languageIndex, textIndex) =>
    setLabel(
      draft,
      id,
      pickItem(['en', 'de'], languageIndex),
      pickItem(TEXTS, textIndex),
    ),
  toggleCollapsed: (draft, element) =>
    element.objectType &&
    canCollapse(draft, element) &&
    setCollapsed(draft, element.id, !element.builtIn.isCollapsed),
  setDirection: (draft, element, index) =>
    updateDiagram(draft, {
      layoutDirection: pickItem(['down', 'right'], index),
    }),
};

export const userEditArbitrary = fc.oneof(
  { weight: 2, arbitrary: randomEditArbitrary },
  {
    weight: 1,
    arbitrary: fc
      .tuple(
        randomEditArbitrary,
        fc.constantFrom(...Object.keys(ELEMENT_EDITS)),
      )
      .map(([edit, name]) => ({ ...edit, name })),
  },
);

/** Applies a value of userEditArbitrary. It may throw a RefusalError. */
export function applyUserEdit(draft, edit) {
  const editElement = ELEMENT_EDITS[edit.name];
  const [elementIndex, ...indices] = edit.indices;
  const element = pickItem(
    [...listObjects(draft), ...listEdges(draft)],
    elementIndex,
  );
  if (!editElement) {
    applyRandomEdit(draft, edit);
  } else if (element) {
    editElement(draft, element, ...indices);
  }
}

/** Returns a diagram as the Type Picker creates it, in 'project'. */
export function createNewModel(type) {
  return createInitialModel(
    { id: 'diagram', projectId: 'project', type, name: { en: 'Test' } },
    key => ({ en: key }),
  );
}
