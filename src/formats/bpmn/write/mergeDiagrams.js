import { listObjects } from '../../../diagram/model/queries';
import { createXmlElement } from '../../xml/serializeXml';
import { findChild } from '../../xml/xmlTree';
import { indexElements } from '../elements';
import {
  EXPORTER_NAME,
  MODEL_NAMESPACE,
  RESERVED_NAMESPACES,
} from '../namespaces';
import { claimIds } from './claimIds';
import { addExtensions } from './writeExtensions';

const DEFAULT_ATTRIBUTES = {
  id: 'Definitions',
  targetNamespace: 'urn:laneway:models',
};

/** A prefix that an earlier diagram binds to another URI is declared again on this diagram's root elements. */
function mergeNamespaces(namespaces, target, roots) {
  for (const [prefix, uri] of Object.entries(target.namespaces)) {
    if (!namespaces.has(prefix)) {
      namespaces.set(prefix, uri);
    } else if (namespaces.get(prefix) !== uri) {
      target.namespaceDeclarations[`xmlns:${prefix}`] = uri;
    }
  }
  for (const { attributes } of roots) {
    Object.assign(attributes, target.namespaceDeclarations);
  }
}

/** Returns all root elements. Equal messages, errors and the like are written once; other repeated ids are replaced. */
function* mergeRoots(diagrams, namespaces, allocateId) {
  const elementIndicesByContent = new Map();
  const rootLists = [];
  for (const diagram of diagrams) {
    const knownIds = new Map();
    const newRoots = [];
    for (const root of diagram.target.sharedRoots) {
      const content = JSON.stringify(root);
      if (elementIndicesByContent.has(content)) {
        elementIndicesByContent
          .get(content)
          .forEach((element, id) => knownIds.set(id, element.attributes.id));
      } else {
        elementIndicesByContent.set(content, indexElements([root]));
        newRoots.push(root);
      }
    }
    const roots = [...newRoots, ...diagram.ownRoots];
    diagram.newIds = claimIds(roots, allocateId, knownIds);
    mergeNamespaces(namespaces, diagram.target, roots);
    rootLists.push(roots);
    yield;
  }
  return rootLists.flat();
}

function findCalledProcess({ processes, newIds }, importedId) {
  return (
    processes.find(
      ({ attributes }) => attributes.id === newIds.get(importedId),
    ) ??
    processes.find(process => findChild(process, 'startEvent')) ??
    processes[0]
  );
}

function writeLinks(diagrams) {
  const diagramsById = new Map(
    diagrams.map(diagram => [diagram.target.model.diagram.id, diagram]),
  );
  for (const { target } of diagrams) {
    for (const { id, linkedDiagramId } of listObjects(target.model)) {
      const linkedDiagram = diagramsById.get(linkedDiagramId);
      const { element, calledProcessId } = target.parts.get(id);
      if (
        element.name === 'callActivity' &&
        linkedDiagram?.processes.length > 0
      ) {
        element.attributes.calledElement = findCalledProcess(
          linkedDiagram,
          calledProcessId,
        ).attributes.id;
      } else if (linkedDiagram) {
        addExtensions(element, [
          createXmlElement('laneway:link', {
            element: linkedDiagram.planeRoot.attributes.id,
          }),
        ]);
      }
    }
  }
}

/** Joins the results of writeDiagram into one <definitions>. Returns { definitions, namespaces }. */
export function* mergeDiagrams(diagrams, allocateId) {
  const imported = diagrams.find(({ target }) => target.definitionAttributes)
    ?.target.definitionAttributes;
  const attributes = {
    ...DEFAULT_ATTRIBUTES,
    ...imported,
    exporter: EXPORTER_NAME,
    exporterVersion: null,
  };
  attributes.id = allocateId(attributes.id);
  const namespaces = new Map(Object.entries(RESERVED_NAMESPACES));
  const roots = yield* mergeRoots(diagrams, namespaces, allocateId);
  writeLinks(diagrams);
  const declarations = Object.fromEntries(
    [...namespaces].map(([prefix, uri]) => [`xmlns:${prefix}`, uri]),
  );
  return {
    definitions: createXmlElement(
      'definitions',
      { xmlns: MODEL_NAMESPACE, ...declarations, ...attributes },
      roots,
    ),
    namespaces: Object.fromEntries(namespaces),
  };
}
