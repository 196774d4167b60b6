import { getText } from '../../../diagram/model/localizedText';
import {
  listAncestors,
  listChildren,
  listEdges,
  listObjects,
} from '../../../diagram/model/queries';
import { isArtifact, isPool } from '../../../diagram/notations/bpmn/predicates';
import { createXmlElement } from '../../xml/serializeXml';
import { deriveId } from './createTarget';

/** The imported process without a pool follows its objects into a pool that was added around them. */
function findWrappingPoolId({ model, parts }) {
  const firstObject = listObjects(model).find(
    object => parts.get(object.id).isPoolless && !isArtifact(object),
  );
  const pool = firstObject && listAncestors(model, firstObject.id).find(isPool);
  return pool && !parts.get(pool.id).process ? pool.id : null;
}

function createRoot({ allocateId }, name, entityId, attributes) {
  return createXmlElement(name, {
    id: allocateId(deriveId(name, entityId)),
    ...attributes,
  });
}

function createProcess(target, entityId, label) {
  return createRoot(target, 'process', entityId, {
    name: getText(label, target.languageOrder) || null,
    isExecutable: 'false',
  });
}

function hasOwnProcess({ model, parts }, pool) {
  const { element, process } = parts.get(pool.id);
  const refersToOtherDiagram = !process && element.attributes.processRef;
  return (
    listChildren(model, pool.id).length > 0 ||
    !(pool.builtIn.isBlackBox || refersToOtherDiagram)
  );
}

/**
 * Returns { collaboration, processesByPoolId, planeRoot }. The key null holds the process of the
 * objects outside every pool. `planeRoot` is the element that the diagram's main plane shows.
 */
export function createRoots(target) {
  const { model, parts, poollessProcess } = target;
  const { diagram } = model;
  const pools = listObjects(model).filter(isPool);
  const processesByPoolId = new Map(
    poollessProcess ? [[findWrappingPoolId(target), poollessProcess]] : [],
  );
  for (const pool of pools) {
    const { element, process } = parts.get(pool.id);
    if (hasOwnProcess(target, pool)) {
      processesByPoolId.set(
        pool.id,
        process ??
          processesByPoolId.get(pool.id) ??
          createProcess(target, pool.id, pool.label),
      );
      element.attributes.processRef = processesByPoolId.get(
        pool.id,
      ).attributes.id;
    }
  }

  const needsCollaboration =
    pools.length > 0 ||
    listEdges(model).some(edge => edge.edgeType === 'message');
  const hasPoollessContent = listChildren(model, null).some(
    object => !isPool(object) && !isArtifact(object),
  );
  if (
    !processesByPoolId.has(null) &&
    (hasPoollessContent || !needsCollaboration)
  ) {
    processesByPoolId.set(
      null,
      createProcess(target, diagram.id, diagram.name),
    );
  }
  const collaboration =
    target.collaboration ??
    (needsCollaboration
      ? createRoot(target, 'collaboration', diagram.id)
      : null);
  return {
    collaboration,
    processesByPoolId,
    planeRoot: needsCollaboration ? collaboration : processesByPoolId.get(null),
  };
}
