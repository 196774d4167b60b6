// Random valid models, built from nothing but a notation's palette, fields and rules.
import fc from 'fast-check';
import { addEdge, addObject } from '../../src/diagram/model/draft';
import { createEdge, createObject } from '../../src/diagram/model/entities';
import { editModel } from '../../src/diagram/model/patches';
import { listObjects } from '../../src/diagram/model/queries';
import { createInitialModel } from '../../src/diagram/notations/createInitialModel';

const TEXTS = [
  '',
  'Pay',
  'Check order',
  '0..*',
  'Send the invoice to the customer',
  '注文を確認する',
  'Lieferantenrahmenvertragsprüfung',
  'Compare the delivery note with the purchase order and report every difference to the buyer in charge',
];
const ARROW_HEADS = ['filled', 'none', 'open', 'diamond'];

const arbitraryIndex = fc.noBias(fc.nat({ max: 9999 }));
const arbitraryElement = fc.record({
  text: fc.constantFrom(...TEXTS),
  itemIndex: arbitraryIndex,
  // An object's parent and shape, or an edge's source and target.
  firstIndex: arbitraryIndex,
  secondIndex: arbitraryIndex,
  fieldIndices: fc.array(arbitraryIndex, { maxLength: 6 }),
});

function getItem(items, index) {
  return items[index % items.length];
}

/** Returns the first accepted item from `index` on, wrapping around. */
function findItem(items, index, isAccepted) {
  const start = index % items.length;
  return [...items.slice(start), ...items.slice(0, start)].find(isAccepted);
}

const FIELD_VALUES = {
  text: () => TEXTS.slice(0, 5),
  lines: () => [[], TEXTS.slice(1, 3), TEXTS.slice(1)],
  boolean: () => [false, true],
  choice: (field, element, model) =>
    field.listOptions(element, model).map(option => option.value),
  object: (field, element, model) =>
    field.listCandidates(element, model).map(object => object.id),
};

/** Returns `element` with a value for as many of `fields` as there are `fieldIndices`. */
function assignFields(model, element, fields, fieldIndices) {
  const result = { ...element, builtIn: { ...element.builtIn } };
  fields.slice(0, fieldIndices.length).forEach((field, index) => {
    const isEditable =
      !(field.key in result.builtIn) &&
      (field.isVisible?.(result, model) ?? true);
    const values = isEditable
      ? FIELD_VALUES[field.type](field, result, model)
      : [];
    if (values.length > 0) {
      result.builtIn[field.key] = getItem(values, fieldIndices[index]);
    }
  });
  return result;
}

/** Returns `object` with an accepted parent or host, or null if `model` has none. */
function attachObject(notation, model, object, index) {
  const { role, fields } = notation.objectTypes[object.objectType];
  if (role === 'boundary') {
    const hostField = fields.find(field => field.key === 'hostId');
    const host = getItem(hostField.listCandidates(object, model), index);
    return host
      ? {
          ...object,
          parentId: host.parentId,
          builtIn: { ...object.builtIn, hostId: host.id },
        }
      : null;
  }
  const parents = listObjects(model).filter(
    ({ objectType }) =>
      notation.isTree || notation.objectTypes[objectType].isContainer,
  );
  const parent = findItem(
    [null, ...parents],
    index,
    candidate => !notation.validateParent(model, object, candidate),
  );
  return parent === undefined
    ? null
    : { ...object, parentId: parent?.id ?? null };
}

function createLabel(text) {
  return text ? { en: text } : {};
}

function addRandomObject(notation, draft, choices, id) {
  const { fields } = getItem(
    notation.listPaletteItems(draft),
    choices.itemIndex,
  );
  const objectType = notation.objectTypes[fields.objectType];
  const object = createObject({
    ...fields,
    id,
    label: createLabel(choices.text),
  });
  if (objectType.hasIcon && choices.secondIndex % 3 === 1) {
    object.iconId = 'accountGroup';
  }
  if (objectType.isCollapsible && choices.secondIndex % 16 === 15) {
    object.builtIn = { ...object.builtIn, isCollapsed: true };
  }
  const attachedObject = attachObject(
    notation,
    draft,
    object,
    choices.firstIndex,
  );
  if (attachedObject) {
    addObject(
      draft,
      assignFields(
        draft,
        attachedObject,
        objectType.fields,
        choices.fieldIndices,
      ),
    );
  }
}

function addRandomEdge(notation, draft, choices, id) {
  const objects = listObjects(draft);
  const items = notation.listEdgeItems(draft);
  const source = getItem(objects, choices.firstIndex);
  const findEdgeItem = target =>
    findItem(
      items,
      choices.itemIndex,
      ({ fields }) =>
        !notation.validateConnection(draft, source, target, fields.edgeType),
    );
  const target = findItem(objects, choices.secondIndex, findEdgeItem);
  if (target) {
    const edge = createEdge({
      ...findEdgeItem(target).fields,
      id,
      sourceId: source.id,
      targetId: target.id,
      label: createLabel(choices.itemIndex % 5 < 2 ? choices.text : ''),
      arrowHead: getItem(ARROW_HEADS, choices.itemIndex),
    });
    const { fields } = notation.edgeTypes[edge.edgeType];
    addEdge(draft, assignFields(draft, edge, fields, choices.fieldIndices));
  }
}

function buildRandomModel(
  notation,
  { layoutDirection, templateIndex, objects, edges },
) {
  const initialModel = createInitialModel(
    {
      projectId: 'project',
      type: notation.type,
      name: { en: 'Diagram' },
      layoutDirection,
      templateId: getItem(notation.templates, templateIndex)?.id,
    },
    key => ({ en: key }),
  );
  return editModel(initialModel, draft => {
    objects.forEach((choices, index) =>
      addRandomObject(notation, draft, choices, `object${index}`),
    );
    edges.forEach((choices, index) =>
      addRandomEdge(notation, draft, choices, `edge${index}`),
    );
  }).model;
}

/**
 * Returns a fast-check arbitrary of models that `notation` accepts, in both directions. The counts are
 * attempts: an object without a valid parent, or an edge without a valid target, is left out.
 */
export function createModelArbitrary(
  notation,
  {
    minObjectCount = 0,
    maxObjectCount = 16,
    maxEdgeCount = maxObjectCount,
  } = {},
) {
  return fc
    .record({
      layoutDirection: fc.constantFrom('right', 'down'),
      templateIndex: arbitraryIndex,
      objects: fc.array(arbitraryElement, {
        minLength: minObjectCount,
        maxLength: maxObjectCount,
        size: 'max',
      }),
      edges: fc.array(arbitraryElement, {
        maxLength: maxEdgeCount,
        size: 'max',
      }),
    })
    .map(choices => buildRandomModel(notation, choices));
}
