import { groupItems } from '../../diagram/collections';
import { copyBundle } from '../../diagram/model/copy';
import {
  createAttributeDefinition,
  createDiagram,
  createFolder,
  createId,
  createModel,
  createProject,
} from '../../diagram/model/entities';
import { getText } from '../../diagram/model/localizedText';
import { ImportError } from '../ImportError';
import { getTextContent, isElement, listChildElements } from '../xml/xmlTree';
import { assertBundle, assertValue } from './assertBundle';
import {
  assertForest,
  assertReference,
  indexUniqueIds,
} from './assertReferences';
import { unescapeText } from './escapeText';
import {
  ATTRIBUTE_VALUE_SCHEMAS,
  fileSchema,
  FORMAT_VERSION,
  JSON_ELEMENT_NAMES,
  ROOT_NAME,
} from './fileSchema';

export const LANEWAY_OBJECT_NAMES = ['object'];

export function isLanewayRoot(root) {
  return root.localName === ROOT_NAME;
}

// The writer escapes U+FFFD, so a literal one stands for bytes that could not be decoded.
function readText(text) {
  if (text.includes('\ufffd')) {
    throw new ImportError(
      'exports.fileErrors.wrongEncoding',
      'text is not in the declared encoding',
    );
  }
  return unescapeText(text);
}

/** Converts `element` to the input of fileSchema. Prefixed attributes belong to XML tools and are ignored. */
function readRecord(element) {
  const { localName, attributes, children } = element;
  if (JSON_ELEMENT_NAMES.includes(localName)) {
    return readText(getTextContent(element));
  }
  assertValue(
    children.every(child => isElement(child) || !child.trim()),
    localName,
  );
  const childrenByName = groupItems(
    listChildElements(element),
    child => child.localName,
  );
  return Object.fromEntries([
    ...Object.entries(attributes)
      .filter(([name]) => !name.includes(':'))
      .map(([name, value]) => [name, readText(value)]),
    ...[...childrenByName].map(([name, group]) => [
      name,
      group.map(readRecord),
    ]),
  ]);
}

/** Formats the path of a zod issue, as in "project 1 › diagram 3 › type". */
function formatLocation({ path, keys = [] }) {
  return [...path, ...keys.slice(0, 1)].reduce((location, segment) =>
    typeof segment === 'number'
      ? `${location} ${segment + 1}`
      : `${location} › ${segment}`,
  );
}

/** Converts the root element of parseXml to validated { folder, project } records. */
export function parseRecords(root) {
  const { version } = root.attributes;
  if (Number(version) > FORMAT_VERSION) {
    throw new ImportError(
      'exports.fileErrors.newerVersion',
      `version ${version} exceeds ${FORMAT_VERSION}`,
    );
  }
  const { data, error } = fileSchema.safeParse(readRecord(root));
  assertValue(!error, error && formatLocation(error.issues[0]));
  return data;
}

/** A value that does not fit its data type is reported in `skipped`, so that it cannot block a whole backup. */
function readObject({ type, attribute, ...fields }, context) {
  const { project, definitionsById, skipped } = context;
  const attributes = {};
  for (const { definitionId, value } of attribute) {
    assertReference(definitionId, definitionsById, project.name);
    const { dataType, name } = definitionsById.get(definitionId);
    const result = ATTRIBUTE_VALUE_SCHEMAS[dataType].safeParse(value);
    if (result.success) {
      attributes[definitionId] = result.data;
    } else {
      skipped.push({
        name: `${getText(name, project.languages)}: ${value}`,
        elementType: 'attribute',
        reasonKey: 'exchange.skipped.invalidValue',
      });
    }
  }
  return { ...fields, objectType: type, attributes };
}

/** A diagram or attribute definition without a name goes by its id in the file. */
function ensureName(record, { defaultLanguage }) {
  const hasName = Object.keys(record.name).length > 0;
  return hasName
    ? record
    : { ...record, name: { [defaultLanguage]: record.id } };
}

function readModel({ object: objects, edge: edges, ...fields }, context) {
  indexUniqueIds(
    [...objects, ...edges],
    `${context.project.name} › ${fields.id}`,
  );
  return createModel(
    createDiagram(ensureName(fields, context.project)),
    objects.map(object => readObject(object, context)),
    edges.map(({ type, ...edge }) => ({ ...edge, edgeType: type })),
  );
}

function readBundle(record, skipped) {
  const {
    attributeDefinition,
    diagram: diagrams,
    isContinuation,
    ...fields
  } = record;
  const project = createProject(fields);
  const attributeDefinitions = attributeDefinition.map(
    ({ option, ...definition }) =>
      createAttributeDefinition({
        ...ensureName(definition, project),
        options: option.map(({ text }) => text),
      }),
  );
  const definitionsById = indexUniqueIds(attributeDefinitions, project.name);
  indexUniqueIds(diagrams, project.name);
  const models = diagrams.map(diagram =>
    readModel(diagram, { project, definitionsById, skipped }),
  );
  return { project, attributeDefinitions, models };
}

/** Converts the result of parseRecords to the result of importFile. */
export function importRecords({
  folder: folderRecords,
  project: projectRecords,
}) {
  assertForest(indexUniqueIds(folderRecords, 'folder'), 'folder');
  const folderIds = new Map(folderRecords.map(({ id }) => [id, createId()]));
  const getFolderId = fileId => folderIds.get(fileId) ?? null;
  const folders = folderRecords.map(record =>
    createFolder({
      ...record,
      id: getFolderId(record.id),
      parentId: getFolderId(record.parentId),
    }),
  );
  const skipped = [];
  const bundles = projectRecords.map(record => {
    assertReference(record.folderId, folderIds, record.name);
    const bundle = readBundle(record, skipped);
    assertBundle(bundle);
    return copyBundle(bundle, { folderId: getFolderId(record.folderId) });
  });
  return { format: 'laneway', folders, bundles, skipped };
}

export function importLaneway(root) {
  return importRecords(parseRecords(root));
}
