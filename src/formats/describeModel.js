import { groupItems } from '../diagram/collections';
import { getText } from '../diagram/model/localizedText';
import {
  listChildren,
  listEdges,
  listOutgoingEdges,
} from '../diagram/model/queries';
import {
  getEdgeType,
  getNotation,
  getTypeNameKey,
  listVisibleFields,
} from '../diagram/notations/registry';
import { listAllInReadingOrder } from '../diagram/reading/listAllInReadingOrder';
import { mapInBatches } from '../diagram/runSteps';
import { formatAttributeValue } from './formatValues';

function getTypeName(object, { model, t }) {
  return t(getTypeNameKey(model, object));
}

/** An object without a label goes by its type. */
function getObjectName(objectId, context) {
  const object = context.model.objects[objectId];
  return object
    ? getText(object.label, context.languageOrder) ||
        getTypeName(object, context)
    : '';
}

function formatFieldValue(field, element, context) {
  const value = element.builtIn[field.key] ?? field.defaultValue;
  if (value === field.defaultValue) {
    return '';
  }
  switch (field.type) {
    case 'lines':
      return value.join('\n');
    case 'object':
      return getObjectName(value, context);
    case 'choice': {
      const option = field
        .listOptions(element, context.model)
        .find(candidate => candidate.value === value);
      return option ? context.t(option.nameKey) : value;
    }
    default:
      return formatAttributeValue(value, field.type, context);
  }
}

function describeElement(element, context) {
  const { model, languageOrder, t } = context;
  return {
    label: getText(element.label, languageOrder),
    description: getText(element.description, languageOrder),
    fields: listVisibleFields(model, element).flatMap(field => {
      const value = formatFieldValue(field, element, context);
      return value ? { type: field.type, name: t(field.nameKey), value } : [];
    }),
  };
}

function listSuccessors(object, context) {
  const { model, languageOrder } = context;
  if (getNotation(model.diagram.type).isTree) {
    return listChildren(model, object.id).map(({ id }) => ({
      name: '',
      value: getObjectName(id, context),
    }));
  }
  return listOutgoingEdges(model, object.id)
    .filter(edge => getEdgeType(model, edge).role !== 'attachment')
    .map(edge => ({
      name: getText(edge.label, languageOrder),
      value: getObjectName(edge.targetId, context),
    }));
}

function listAttributes({ objectType, attributes }, context) {
  return (context.definitionsByType.get(objectType) ?? [])
    .filter(({ id }) => (attributes[id] ?? '') !== '')
    .map(({ id, name, dataType }) => ({
      name: getText(name, context.languageOrder),
      value: formatAttributeValue(attributes[id], dataType, context),
    }));
}

function describeObject(object, context) {
  const { models, languageOrder, t } = context;
  const row = describeElement(object, context);
  const linkedModel =
    object.linkedDiagramId &&
    models.find(({ diagram }) => diagram.id === object.linkedDiagramId);
  if (linkedModel) {
    row.fields.push({
      type: 'text',
      name: t('exports.document.linkedDiagram'),
      value: getText(linkedModel.diagram.name, languageOrder),
    });
  }
  return {
    ...row,
    typeName: getTypeName(object, context),
    parentName: getObjectName(object.parentId, context),
    successors: listSuccessors(object, context),
    attributes: listAttributes(object, context),
  };
}

function describeEdge(edge, context) {
  const edgeType = getEdgeType(context.model, edge);
  return {
    ...describeElement(edge, context),
    typeName: context.t(edgeType.nameKey),
    sourceName: getObjectName(edge.sourceId, context),
    targetName: getObjectName(edge.targetId, context),
  };
}

/** Each row needs several of a few keys, and an i18next look-up is slow. */
function cacheTranslations(t) {
  const textsByKey = {};
  return key => (textsByKey[key] ??= t(key));
}

/**
 * Returns { name, notationName, objects, edges }: one model of `bundle` as the text that documents print.
 * `fields`, `attributes` and `successors` are [{ name, value }]; a field at its default value is left out.
 * `options` is { languageOrder, locale, t }.
 */
export function* describeModel(model, bundle, options) {
  const context = {
    ...options,
    t: cacheTranslations(options.t),
    model,
    models: bundle.models,
    definitionsByType: groupItems(
      bundle.attributeDefinitions,
      definition => definition.objectType,
    ),
  };
  return {
    name: getText(model.diagram.name, options.languageOrder),
    notationName: options.t(getNotation(model.diagram.type).nameKey),
    objects: yield* mapInBatches(listAllInReadingOrder(model), object =>
      describeObject(object, context),
    ),
    edges: yield* mapInBatches(listEdges(model), edge =>
      describeEdge(edge, context),
    ),
  };
}
