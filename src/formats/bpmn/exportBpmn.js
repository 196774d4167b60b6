import { getLanguageOrder } from '../../diagram/model/localizedText';
import { compareOrder, listObjects } from '../../diagram/model/queries';
import { serializeXmlDocument } from '../xml/serializeXml';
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
function indentElement(element, indentation) {
  const { name, children } = element;
  if (
    children.length > 0 &&
    children.every(isElement) &&
    !MIXED_CONTENT_NAMES.includes(name)
  ) {
    children
      .filter(isBpmnElement)
      .forEach(child => indentElement(child, `${indentation}  `));
    element.children = [
      ...children.flatMap(child => [`${indentation}  `, child]),
      indentation,
    ];
  }
}

/**
 * Resolves to one BPMN 2.0 document with the collaborations of `bundle`, or with the diagram of
 * `diagramId` and those it calls. Names and documentation are in `languageOrder`.
 */
export async function exportBpmn(
  { project, attributeDefinitions, models },
  { languageOrder, diagramId = null },
) {
  const selectedModels = selectModels(models, diagramId);
  if (selectedModels.length === 0) {
    throw new Error(
      `bundle has no bpmnCollaboration for diagramId ${diagramId}`,
    );
  }
  const attributeKeys = assignAttributeKeys(attributeDefinitions);
  const diagrams = selectedModels.map(model =>
    writeDiagram(model, { languageOrder, attributeKeys }),
  );
  addExtensions(
    diagrams[0].planeRoot,
    buildAttributeDefinitions(attributeKeys, languageOrder),
  );

  const allocateId = createIdAllocator();
  const { definitions, namespaces } = mergeDiagrams(diagrams, allocateId);
  Object.assign(definitions.attributes, {
    name: definitions.attributes.name ?? project.name,
    'laneway:language': languageOrder[0],
    'laneway:languages': getLanguageOrder(project).join(' '),
  });
  removeDanglingReferences(definitions, namespaces);
  for (const { target, planeRoot } of diagrams) {
    const drawings = await buildDrawings(target, planeRoot, allocateId);
    drawings.forEach(drawing => definitions.children.push(drawing));
  }
  listBpmnElements([definitions]).forEach(conformElement);
  indentElement(definitions, '\n');
  return serializeXmlDocument(definitions);
}
