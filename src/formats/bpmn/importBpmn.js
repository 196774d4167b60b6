import { groupItems } from '../../diagram/collections';
import {
  createId,
  createModel,
  createProject,
} from '../../diagram/model/entities';
import { fitName } from '../../diagram/model/names';
import { ImportError } from '../ImportError';
import { assertObjectCount } from '../limits';
import { mapInSteps } from '../steps';
import { findChild, findChildren } from '../xml/xmlTree';
import { createIdAllocator } from './createIdAllocator';
import { indexElements, indexRoots, removeChildren } from './elements';
import { EXPORTER_NAME, MODEL_NAMESPACE } from './namespaces';
import { assignSourceData } from './read/assignSourceData';
import { describeSkipped } from './read/describeSkipped';
import { findDirectData } from './read/findDirectData';
import { normalizeNamespaces } from './read/normalizeNamespaces';
import { hasObjects, planDiagrams } from './read/planDiagrams';
import { readDiagram } from './read/readDiagram';
import { readDrawing } from './read/readDrawing';
import {
  findExtensions,
  readAttributeDefinitions,
  readLanguages,
} from './read/readExtensions';
import { repairDocument } from './read/repairDocument';
import { indexEdgesByEnd, removeDanglingReferences } from './references';

const CONVERSATION_NAMES = [
  'conversation',
  'subConversation',
  'callConversation',
];
const OPTIONAL_FIGURE_NAMES = [
  'message',
  'dataInput',
  'dataOutput',
  'dataInputAssociation',
  'dataOutputAssociation',
];
const DEFAULT_PROJECT_NAME = 'BPMN';

export function isBpmnRoot({ namespace, localName }) {
  return namespace === MODEL_NAMESPACE && localName === 'definitions';
}

function assertDiagramKind(definitions) {
  if (findChildren(definitions, 'process').some(hasObjects)) {
    return;
  }
  const collaborations = findChildren(definitions, 'collaboration');
  const isConversation = collaboration =>
    CONVERSATION_NAMES.some(name => findChild(collaboration, name));
  if (
    collaborations.some(
      collaboration =>
        hasObjects(collaboration) && !isConversation(collaboration),
    )
  ) {
    return;
  }
  if (findChild(definitions, 'choreography')) {
    throw new ImportError(
      'exchange.errors.onlyChoreography',
      'definitions contain only a choreography',
    );
  }
  if (collaborations.some(isConversation)) {
    throw new ImportError(
      'exchange.errors.onlyConversation',
      'definitions contain only a conversation',
    );
  }
}

/** Returns the repaired document with its indices, and the state that the readers share. */
function* createSource(root, fallbackLanguage) {
  const { definitions, namespaces } = normalizeNamespaces(root);
  yield;
  assertDiagramKind(definitions);
  const skipped = [];
  yield* repairDocument(definitions, namespaces, skipped);

  const isDrawing = ({ name }) => name === 'bpmndi:BPMNDiagram';
  const roots = definitions.children.filter(child => !isDrawing(child));
  const elementsById = indexElements(roots);
  const drawing = readDrawing(definitions, elementsById);
  removeChildren(definitions, isDrawing);
  yield;
  const source = {
    ...readLanguages(definitions, fallbackLanguage),
    projectId: createId(),
    isOwnExport: definitions.attributes.exporter === EXPORTER_NAME,
    definitions,
    namespaces,
    drawing,
    elementsById,
    allocateId: createIdAllocator(elementsById.keys()),
    rootsById: indexRoots(roots),
    edgesByEndId: indexEdgesByEnd([...elementsById.values()]),
    callersByProcessId: groupItems(
      elementsById.values(),
      ({ attributes }) => attributes.calledElement,
    ),
    // Elements that became part of the model, or were skipped, and so stay out of `sourceData`.
    consumedElements: new Set(),
    skipped,
  };
  return {
    ...source,
    definitionsByKey: readAttributeDefinitions(source),
    directData: findDirectData(source),
  };
}

function linkDiagrams(contents) {
  const diagramIds = new Map(
    contents.flatMap(({ roots, diagram }) =>
      roots.map(({ attributes }) => [attributes.id, diagram.id]),
    ),
  );
  for (const node of contents.flatMap(({ nodes }) => nodes)) {
    const { object, element } = node;
    const isOtherDiagram = id =>
      diagramIds.has(id) && diagramIds.get(id) !== object.diagramId;
    const { calledElement, processRef } = element.attributes;
    const linkedId = findExtensions(element, 'laneway:link')[0]?.attributes
      .element;
    object.linkedDiagramId =
      diagramIds.get(
        [calledElement, linkedId, processRef].find(isOtherDiagram),
      ) ?? null;
    if (isOtherDiagram(calledElement)) {
      node.calledProcessId = calledElement;
      delete element.attributes.calledElement;
    }
  }
}

/** Reports what the file draws, but the model only preserves. Other elements that are not shown have their own rows. */
function reportUnshownFigures({
  drawing,
  elementsById,
  consumedElements,
  skipped,
}) {
  for (const id of drawing.figuresById.keys()) {
    const element = elementsById.get(id);
    if (
      OPTIONAL_FIGURE_NAMES.includes(element.name) &&
      !consumedElements.has(element)
    ) {
      skipped.push(describeSkipped(element, 'exchange.skipped.notShown'));
    }
  }
}

/** Converts the root element of parseXmlInSteps to the result of importFile. */
export function* importBpmn(root, { fileName, language }) {
  const source = yield* createSource(root, language);
  const plans = planDiagrams(source);
  if (plans.length === 0) {
    throw new ImportError(
      'exchange.errors.noProcess',
      'definitions contain no process or collaboration with content',
    );
  }
  const name =
    fitName((fileName ?? '').replace(/(\.(bpmn\d*|xml|txt))+$/i, '')) ||
    fitName(source.definitions.attributes.name ?? '') ||
    DEFAULT_PROJECT_NAME;
  const contents = yield* mapInSteps(plans, (plan, order) =>
    readDiagram(source, plan, {
      order,
      fallbackName: order === 0 ? name : fitName(name, ` ${order + 1}`),
    }),
  );
  assertObjectCount(
    contents.reduce((count, { nodes }) => count + nodes.length, 0),
  );
  linkDiagrams(contents);
  reportUnshownFigures(source);
  for (const element of yield* removeDanglingReferences(
    source.definitions,
    source.namespaces,
  )) {
    source.skipped.push(
      describeSkipped(element, 'exchange.skipped.danglingReference'),
    );
  }
  yield* assignSourceData(source, contents);

  const bundle = {
    project: createProject({
      id: source.projectId,
      name,
      languages: [...source.languages],
    }),
    attributeDefinitions: [...source.definitionsByKey.values()],
    models: contents.map(({ diagram, nodes, connections }) =>
      createModel(
        diagram,
        nodes.map(({ object }) => object),
        connections.map(({ edge }) => edge),
      ),
    ),
  };
  return { folders: [], bundles: [bundle], skipped: source.skipped };
}
