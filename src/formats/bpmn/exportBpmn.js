import { getLanguageOrder } from '../../diagram/model/localizedText';
import { compareOrder, listObjects } from '../../diagram/model/queries';
import { visitInBatches } from '../../diagram/runSteps';
import { mapInSteps, runUntilAborted } from '../steps';
import { indentChildren } from '../xml/indentChildren';
import { serializeDocumentInSteps } from '../xml/serializeXml';
import { isElement } from '../xml/xmlTree';
import { conformElement } from './contentModels';
import { createIdAllocator } from './createIdAllocator';
import {
  isBpmnElement,
  listBpmnElements,
  MIXED_CONTENT_NAMES,
} from './elements';
import { listElementNames } from './elementTypes';
import { removeDanglingReferences } from './references';
import { buildDrawings } from './write/buildDrawings';
import { mergeDiagrams } from './write/mergeDiagrams';
import { writeDiagram } from './write/writeDiagram';
import {
  addExtensions,
  buildAttributeDefinitions,
} from './write/writeExtensions';

/** Returns the collaborations to export: all, or that of `diagramId` followed by those it calls. */
function selectModels(models, diagramId) {
  const collaborations = models
    .filter(({ diagram }) => diagram.type === 'bpmnCollaboration')
    .sort((a, b) => compareOrder(a.diagram, b.diagram));
  if (!diagramId) {
    return collaborations;
  }
  const modelsById = new Map(
    collaborations.map(model => [model.diagram.id, model]),
  );
  // Iterating a Set also visits what is added on the way.
  const selectedIds = new Set(modelsById.has(diagramId) ? [diagramId] : []);
  for (const id of selectedIds) {
    listObjects(modelsById.get(id))
      .filter(
        object =>
          object.objectType === 'bpmnCallActivity' &&
          modelsById.has(object.linkedDiagramId),
      )
      .forEach(object => selectedIds.add(object.linkedDiagramId));
  }
  return [...selectedIds].map(id => modelsById.get(id));
}

function assignAttributeKeys(attributeDefinitions) {
  return new Map(
    attributeDefinitions
      .filter(({ objectType }) => listElementNames(objectType).length > 0)
      .sort(compareOrder)
      .map((definition, index) => [
        definition.id,
        { key: `attribute${index + 1}`, definition },
      ]),
  );
}

/** Puts BPMN elements on lines of their own. Text and the inside of extensions stay as they are. */
function indentElement(element, lineStart) {
  const { name, children } = element;
  if (
    children.length > 0 &&
    children.every(isElement) &&
    !MIXED_CONTENT_NAMES.includes(name)
  ) {
    const childLineStart = `${lineStart}  `;
    children
      .filter(isBpmnElement)
      .forEach(child => indentElement(child, childLineStart));
    element.children = indentChildren(children, lineStart, childLineStart);
  }
}

/** Returns { definitions, diagrams }: the document without its drawings, and the results of writeDiagram. */
function* writeDefinitions(
  { project, attributeDefinitions, models },
  languageOrder,
  allocateId,
) {
  const attributeKeys = assignAttributeKeys(attributeDefinitions);
  const diagrams = yield* mapInSteps(models, model =>
    writeDiagram(model, { languageOrder, attributeKeys }),
  );
  addExtensions(
    diagrams[0].planeRoot,
    buildAttributeDefinitions(attributeKeys, languageOrder),
  );
  const { definitions, namespaces } = yield* mergeDiagrams(
    diagrams,
    allocateId,
  );
  Object.assign(definitions.attributes, {
    name: definitions.attributes.name ?? project.name,
    'laneway:language': languageOrder[0],
    'laneway:languages': getLanguageOrder(project).join(' '),
  });
  yield* removeDanglingReferences(definitions, namespaces);
  return { definitions, diagrams };
}

function* serializeDefinitions(definitions) {
  yield* visitInBatches(listBpmnElements([definitions]), conformElement);
  indentElement(definitions, '\n');
  return yield* serializeDocumentInSteps(definitions);
}

/**
 * Resolves to one BPMN 2.0 document with the collaborations of `bundle`, or with the diagram of
 * `diagramId` and those it calls. Names and documentation are in `languageOrder`.
 * Rejects once `signal` is aborted.
 */
export async function exportBpmn(
  bundle,
  { languageOrder, diagramId = null, signal },
) {
  const models = selectModels(bundle.models, diagramId);
  if (models.length === 0) {
    throw new Error(
      `bundle has no bpmnCollaboration for diagramId ${diagramId}`,
    );
  }
  const allocateId = createIdAllocator();
  const { definitions, diagrams } = await runUntilAborted(
    writeDefinitions({ ...bundle, models }, languageOrder, allocateId),
    signal,
  );
  for (const diagram of diagrams) {
    const drawings = await buildDrawings(diagram, allocateId, signal);
    drawings.forEach(drawing => definitions.children.push(drawing));
  }
  return runUntilAborted(serializeDefinitions(definitions), signal);
}
