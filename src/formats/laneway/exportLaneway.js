import { mapValues } from '../../diagram/collections';
import { remapReferences } from '../../diagram/model/copy';
import { listEdges, listObjects } from '../../diagram/model/queries';
import { createXmlElement, serializeXmlDocument } from '../xml/serializeXml';
import { escapeText } from './escapeText';
import { FORMAT_VERSION, JSON_ELEMENT_NAMES, ROOT_NAME } from './fileSchema';

function buildElement(name, attributes, children = []) {
  const escapedAttributes = mapValues(attributes, value =>
    typeof value === 'string' ? escapeText(value) : value,
  );
  return createXmlElement(name, escapedAttributes, children.flat());
}

function buildTexts(name, localizedText) {
  return Object.entries(localizedText).map(([language, text]) =>
    buildElement(name, { language, text }),
  );
}

function buildJsonElements({ builtIn = {}, sourceData }) {
  const hasBuiltIn = Object.keys(builtIn).length > 0;
  return Object.entries({ builtIn: hasBuiltIn && builtIn, sourceData })
    .filter(([, json]) => json)
    .map(([name, json]) =>
      buildElement(name, {}, [escapeText(JSON.stringify(json))]),
    );
}

/** Numbers `entities`, so that equal content gives an equal file on every device. */
function assignFileIds(entities, prefix) {
  return new Map(entities.map(({ id }, index) => [id, prefix + (index + 1)]));
}

function buildContent({ label, description, builtIn, sourceData }, ids) {
  return [
    ...buildTexts('label', label),
    ...buildTexts('description', description),
    ...buildJsonElements({
      builtIn: remapReferences(builtIn, ids.objects),
      sourceData,
    }),
  ];
}

function buildObject(object, ids) {
  const { order, shape, color, iconId } = object;
  const values = [...ids.definitions]
    .filter(([id]) => (object.attributes[id] ?? null) !== null)
    .map(([id, definitionId]) =>
      buildElement('attribute', { definitionId, value: object.attributes[id] }),
    );
  const attributes = {
    id: ids.objects.get(object.id),
    type: object.objectType,
    order,
    parentId: ids.objects.get(object.parentId),
    linkedDiagramId: ids.diagrams.get(object.linkedDiagramId),
    shape,
    color,
    iconId,
  };
  return buildElement('object', attributes, [
    buildContent(object, ids),
    values,
  ]);
}

function buildEdge(edge, ids) {
  const attributes = {
    id: ids.edges.get(edge.id),
    type: edge.edgeType,
    order: edge.order,
    sourceId: ids.objects.get(edge.sourceId),
    targetId: ids.objects.get(edge.targetId),
    arrowHead: edge.arrowHead,
    color: edge.color,
  };
  return buildElement('edge', attributes, buildContent(edge, ids));
}

function buildDiagram(model, projectIds) {
  const { id, name, type, layoutDirection, order, createdAt, updatedAt } =
    model.diagram;
  const ids = {
    ...projectIds,
    objects: assignFileIds(listObjects(model), 'o'),
    edges: assignFileIds(listEdges(model), 'e'),
  };
  return buildElement(
    'diagram',
    {
      id: ids.diagrams.get(id),
      type,
      layoutDirection,
      order,
      createdAt,
      updatedAt,
    },
    [
      buildTexts('name', name),
      buildJsonElements(model.diagram),
      listObjects(model).map(object => buildObject(object, ids)),
      listEdges(model).map(edge => buildEdge(edge, ids)),
    ],
  );
}

function buildDefinition(definition, ids) {
  const { id, name, options, objectType, dataType, required, order } =
    definition;
  return buildElement(
    'attributeDefinition',
    { id: ids.definitions.get(id), objectType, dataType, required, order },
    [
      buildTexts('name', name),
      options.map(text => buildElement('option', { text })),
    ],
  );
}

/** `bundle.allModels` is set when `bundle.models` is only this file's share of the project. */
function buildProject(bundle, folderIds) {
  const { project, attributeDefinitions, models, allModels = models } = bundle;
  const ids = {
    definitions: assignFileIds(attributeDefinitions, 'a'),
    diagrams: assignFileIds(
      allModels.map(({ diagram }) => diagram),
      'd',
    ),
  };
  const attributes = {
    name: project.name,
    folderId: folderIds.get(project.folderId),
    languages: project.languages.join(' '),
    defaultLanguage: project.defaultLanguage,
    isContinuation: models[0] === allModels[0] ? null : true,
    createdAt: project.createdAt,
    updatedAt: project.updatedAt,
  };
  return buildElement('project', attributes, [
    buildJsonElements(project),
    attributeDefinitions.map(definition => buildDefinition(definition, ids)),
    models.map(model => buildDiagram(model, ids)),
  ]);
}

function buildFolder({ id, parentId, name, createdAt, updatedAt }, folderIds) {
  return buildElement('folder', {
    id: folderIds.get(id),
    parentId: folderIds.get(parentId),
    name,
    createdAt,
    updatedAt,
  });
}

function addLineBreaks(element, lineStart) {
  if (
    element.children.length === 0 ||
    JSON_ELEMENT_NAMES.includes(element.name)
  ) {
    return element;
  }
  const childLineStart = `${lineStart}  `;
  const children = element.children.flatMap(child => [
    childLineStart,
    addLineBreaks(child, childLineStart),
  ]);
  return { ...element, children: [...children, lineStart] };
}

/**
 * Returns the Laneway document of `bundles` and, for a backup, their `folders`.
 * A reference to a folder, diagram or attribute definition outside the file is left out.
 */
export function exportLaneway({ folders = [], bundles }) {
  const folderIds = assignFileIds(folders, 'f');
  const root = buildElement(ROOT_NAME, { version: FORMAT_VERSION }, [
    folders.map(folder => buildFolder(folder, folderIds)),
    bundles.map(bundle => buildProject(bundle, folderIds)),
  ]);
  return serializeXmlDocument(addLineBreaks(root, '\n'));
}
