import { remapReferences } from '../../diagram/model/copy';
import { listEdges, listObjects } from '../../diagram/model/queries';
import { mapInBatches, runStepsAtOnce } from '../../diagram/runSteps';
import { mapInSteps } from '../steps';
import { indentChildren } from '../xml/indentChildren';
import {
  createXmlElement,
  serializeDocumentInSteps,
} from '../xml/serializeXml';
import { escapeText } from './escapeText';
import { FORMAT_VERSION, JSON_ELEMENT_NAMES, ROOT_NAME } from './fileSchema';
import { getPartElements } from './splitBundles';

/** Escapes `attributes` in place. */
function buildElement(name, attributes, children) {
  for (const key in attributes) {
    if (typeof attributes[key] === 'string') {
      attributes[key] = escapeText(attributes[key]);
    }
  }
  return createXmlElement(name, attributes, children);
}

function buildTexts(name, localizedText) {
  return Object.keys(localizedText).map(language =>
    buildElement(name, { language, text: localizedText[language] }),
  );
}

function buildJsonElement(name, json) {
  return createXmlElement(name, {}, [escapeText(JSON.stringify(json))]);
}

function buildJsonElements({ builtIn = {}, sourceData }) {
  return [
    Object.keys(builtIn).length > 0 && buildJsonElement('builtIn', builtIn),
    sourceData && buildJsonElement('sourceData', sourceData),
  ].filter(Boolean);
}

/** Numbers `entities`, so that equal content gives an equal file on every device. */
function assignFileIds(entities, prefix) {
  return new Map(entities.map(({ id }, index) => [id, prefix + (index + 1)]));
}

function buildContent({ label, description, builtIn, sourceData }, ids) {
  return buildTexts('label', label).concat(
    buildTexts('description', description),
    buildJsonElements({
      builtIn: remapReferences(builtIn, ids.objects),
      sourceData,
    }),
  );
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
  return buildElement(
    'object',
    attributes,
    buildContent(object, ids).concat(values),
  );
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

function* buildDiagram(model, projectIds) {
  const { id, name, type, layoutDirection, order, createdAt, updatedAt } =
    model.diagram;
  const ids = {
    ...projectIds,
    objects: assignFileIds(listObjects(model), 'o'),
    edges: assignFileIds(listEdges(model), 'e'),
  };
  const { objects, edges } = getPartElements(model);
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
    buildTexts('name', name).concat(
      buildJsonElements(model.diagram),
      yield* mapInBatches(objects, object => buildObject(object, ids)),
      yield* mapInBatches(edges, edge => buildEdge(edge, ids)),
    ),
  );
}

function buildDefinition(definition, ids) {
  const { id, name, options, objectType, dataType, required, order } =
    definition;
  return buildElement(
    'attributeDefinition',
    { id: ids.definitions.get(id), objectType, dataType, required, order },
    [
      ...buildTexts('name', name),
      ...options.map(text => buildElement('option', { text })),
    ],
  );
}

/** `bundle` may be a part from splitBundles. Its file ids are those of the whole project. */
function* buildProject(bundle, folderIds) {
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
    isContinuation: bundle.isContinuation,
    createdAt: project.createdAt,
    updatedAt: project.updatedAt,
  };
  return buildElement('project', attributes, [
    ...buildJsonElements(project),
    ...attributeDefinitions.map(definition => buildDefinition(definition, ids)),
    ...(yield* mapInSteps(models, model => buildDiagram(model, ids))),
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
  const { name, children } = element;
  if (children.length > 0 && !JSON_ELEMENT_NAMES.includes(name)) {
    const childLineStart = `${lineStart}  `;
    children.forEach(child => addLineBreaks(child, childLineStart));
    element.children = indentChildren(children, lineStart, childLineStart);
  }
}

/**
 * Returns the Laneway document of `bundles` and, for a backup, their `folders`.
 * A reference to a folder, diagram or attribute definition outside the file is left out.
 */
export function* exportLanewayInSteps({ folders = [], bundles }) {
  const folderIds = assignFileIds(folders, 'f');
  const root = buildElement(ROOT_NAME, { version: FORMAT_VERSION }, [
    ...folders.map(folder => buildFolder(folder, folderIds)),
    ...(yield* mapInSteps(bundles, bundle => buildProject(bundle, folderIds))),
  ]);
  addLineBreaks(root, '\n');
  return yield* serializeDocumentInSteps(root);
}

export function exportLaneway(content) {
  return runStepsAtOnce(exportLanewayInSteps(content));
}
