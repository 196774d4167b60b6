// Puts each object's element where BPMN expects it: in the collaboration, a process, a lane or a subprocess.
import { groupItems } from '../../../diagram/collections';
import { listAncestors, listObjects } from '../../../diagram/model/queries';
import {
  isArtifact,
  isFlowNode,
  isLane,
  isPool,
  isProcessParameter,
  isSubprocess,
} from '../../../diagram/notations/bpmn/predicates';
import { visitInBatches } from '../../../diagram/runSteps';
import { findChildren } from '../../xml/xmlTree';
import { readText } from '../elements';
import { findHost, getContainerId } from './createTarget';
import {
  appendChild,
  appendReference,
  findOrAppendChild,
} from './editElements';

/** Returns the process, subprocess or collaboration element that holds `object`. */
export function getContainerElement(target, roots, object) {
  const containerId = getContainerId(target.model, object);
  if (
    isPool(object) ||
    (isArtifact(object) &&
      object.parentId === null &&
      !target.parts.get(object.id).isPoolless)
  ) {
    return roots.planeRoot;
  }
  return (
    roots.processesByPoolId.get(containerId) ??
    (containerId ? target.getElement(containerId) : roots.planeRoot)
  );
}

function nestLanes(target, roots, lanes) {
  for (const [parentId, siblings] of groupItems(lanes, lane => lane.parentId)) {
    const parent = target.model.objects[parentId];
    const laneSet =
      parent && isLane(parent)
        ? findOrAppendChild(target, target.getElement(parentId), 'childLaneSet')
        : findOrAppendChild(
            target,
            getContainerElement(target, roots, siblings[0]),
            'laneSet',
          );
    siblings.forEach(lane => appendChild(laneSet, target.getElement(lane.id)));
  }
}

function nestParameters(target, roots, parameters) {
  const getPoolId = ({ id }) =>
    listAncestors(target.model, id).find(isPool)?.id ?? null;
  for (const [poolId, poolParameters] of groupItems(parameters, getPoolId)) {
    const specification = findOrAppendChild(
      target,
      roots.processesByPoolId.get(poolId),
      'ioSpecification',
    );
    const sets = {
      dataInput: findOrAppendChild(target, specification, 'inputSet'),
      dataOutput: findOrAppendChild(target, specification, 'outputSet'),
    };
    const elementNamesById = new Map(
      poolParameters.map(({ id }) => [
        target.getElementId(id),
        target.getElement(id).name,
      ]),
    );
    const listedIds = new Set();
    for (const [elementName, { name: setName }] of Object.entries(sets)) {
      for (const set of findChildren(specification, setName)) {
        // A parameter that changed between input and output leaves its former sets.
        set.children = set.children.filter(
          child =>
            (elementNamesById.get(readText(child)) ?? elementName) ===
            elementName,
        );
        set.children.forEach(child => listedIds.add(readText(child)));
      }
    }
    for (const { id } of poolParameters) {
      const element = appendChild(specification, target.getElement(id));
      if (!listedIds.has(element.attributes.id)) {
        appendReference(
          sets[element.name],
          `${element.name}Refs`,
          element.attributes.id,
        );
      }
    }
  }
}

function writeMemberships(target, object) {
  const { model, parts } = target;
  const { element, isListedInLane } = parts.get(object.id);
  const host = findHost(model, object);
  const ancestors = listAncestors(model, (host ?? object).id);
  if (host) {
    element.attributes.attachedToRef = target.getElementId(host.id);
  }
  if (isFlowNode(object) && (isListedInLane || !ancestors.some(isSubprocess))) {
    ancestors
      .filter(isLane)
      .forEach(lane =>
        appendReference(
          target.getElement(lane.id),
          'flowNodeRef',
          element.attributes.id,
        ),
      );
  }
  const categoryValueId = parts.get(object.builtIn.groupId)?.element.attributes
    .categoryValueRef;
  if (categoryValueId) {
    appendReference(element, 'categoryValueRef', categoryValueId);
  }
}

export function* nestObjects(target, roots) {
  const objects = listObjects(target.model);
  nestLanes(target, roots, objects.filter(isLane));
  nestParameters(target, roots, objects.filter(isProcessParameter));
  const poollessProcess = roots.processesByPoolId.get(null);
  if (poollessProcess && poollessProcess !== roots.planeRoot) {
    // bpmn-js draws a process that no pool refers to only if it has a lane set.
    findOrAppendChild(target, poollessProcess, 'laneSet');
  }
  const contentObjects = objects.filter(
    object => !isLane(object) && !isProcessParameter(object),
  );
  yield* visitInBatches(contentObjects, object => {
    const { element, newDataObject } = target.parts.get(object.id);
    const container = getContainerElement(target, roots, object);
    if (newDataObject) {
      appendChild(container, newDataObject);
    }
    appendChild(container, element);
    writeMemberships(target, object);
  });
}
