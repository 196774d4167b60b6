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
import { getNotation } from '../../diagram/notations/registry';
import { mapInBatches } from '../../diagram/runSteps';
import { ImportError } from '../ImportError';
import { mapInSteps } from '../steps';
import { ATTRIBUTE_VALUE_SCHEMAS } from '../valueSchemas';
import { splitName } from '../xml/xmlNames';
import { getTextContent, isElement } from '../xml/xmlTree';
import { assertBundle, assertValue } from './assertBundle';
import {
  assertForest,
  assertReference,
  indexUniqueIds,
} from './assertReferences';
import { unescapeText } from './escapeText';
import {
  fileSchema,
  FORMAT_VERSION,
  JSON_ELEMENT_NAMES,
  ROOT_NAME,
} from './fileSchema';
import { flattenDeepLevels } from './flattenDeepLevels';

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
  const record = {};
  for (const name in attributes) {
    if (!splitName(name).prefix) {
      record[name] = readText(attributes[name]);
    }
  }
  children.forEach(child => {
    if (isElement(child)) {
      const key = child.localName;
      assertValue(key !== '__proto__', localName);
      if (!Array.isArray(record[key])) {
        record[key] = [];
      }
      record[key].push(readRecord(child));
    } else {
      assertValue(!child.trim(), localName);
    }
  });
  return record;
}

/** Formats the path of a zod issue, as in "project 1 › diagram 3 › type". */
function formatLocation({ path, keys = [] }) {
  return [...path, ...keys.slice(0, 1)].reduce((location, segment) =>
    typeof segment === 'number'
      ? `${location} ${segment + 1}`
      : `${location} › ${segment}`,
  );
}

/** Converts the root element of parseXmlInSteps to validated { folder, project } records. */
export function* parseRecords(root) {
  const { version } = root.attributes;
  if (Number(version) > FORMAT_VERSION) {
    throw new ImportError(
      'exports.fileErrors.newerVersion',
      `version ${version} exceeds ${FORMAT_VERSION}`,
    );
  }
  const record = readRecord(root);
  yield;
  const { data, error } = fileSchema.safeParse(record);
  yield;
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

function* readModel({ object: objects, edge: edges, ...fields }, context) {
  indexUniqueIds(
    [...objects, ...edges],
    `${context.project.name} › ${fields.id}`,
  );
  return createModel(
    createDiagram(ensureName(fields, context.project)),
    yield* mapInBatches(objects, object => readObject(object, context)),
    yield* mapInBatches(edges, ({ type, ...edge }) => ({
      ...edge,
      edgeType: type,
    })),
  );
}

function* readBundle(record, skipped) {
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
  const models = yield* mapInSteps(diagrams, diagram =>
    readModel(diagram, { project, definitionsById, skipped }),
  );
  return { project, attributeDefinitions, models };
}

function reportFlattening(skipped, name, elementType) {
  skipped.push({ name, elementType, reasonKey: 'exchange.skipped.tooDeep' });
}

/** A mind map or organizational chart keeps any depth, since its layout does not recurse. */
function flattenDeepContainers({ project, models }, skipped) {
  for (const { diagram, objects } of models) {
    if (
      !getNotation(diagram.type).isTree &&
      flattenDeepLevels(Object.values(objects))
    ) {
      reportFlattening(
        skipped,
        getText(diagram.name, project.languages),
        'diagram',
      );
    }
  }
}

/** Converts the result of parseRecords to the result of importFile. */
export function* importRecords({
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
  if (flattenDeepLevels(folders)) {
    reportFlattening(skipped, '', 'folder');
  }
  const bundles = [];
  for (const record of projectRecords) {
    assertReference(record.folderId, folderIds, record.name);
    const bundle = yield* readBundle(record, skipped);
    assertBundle(bundle);
    flattenDeepContainers(bundle, skipped);
    yield;
    bundles.push(
      copyBundle(bundle, { folderId: getFolderId(record.folderId) }),
    );
    yield;
  }
  return { format: 'laneway', folders, bundles, skipped };
}

export function* importLaneway(root) {
  return yield* importRecords(yield* parseRecords(root));
}
