// Some tools write an element where the schema does not allow it. Moving it keeps it in the model.
import { groupItems } from '../../../diagram/collections';
import { visitInBatches } from '../../../diagram/runSteps';
import { createXmlElement } from '../../xml/serializeXml';
import { splitName } from '../../xml/xmlNames';
import { findChild, isElement } from '../../xml/xmlTree';
import { isAllowedChild } from '../contentModels';
import { listBpmnElements, removeChildren } from '../elements';
import { isEventDefinition } from '../elementTypes';

function isVendorElement({ name, attributes }) {
  const { prefix } = splitName(name);
  return prefix ? prefix !== 'bpmndi' : Boolean(attributes.xmlns);
}

/** Returns the name of the element that `child` must move to, or undefined if it stays in `parent`. */
function findDestinationName(parent, child) {
  if (isVendorElement(child)) {
    const isExtensible =
      isAllowedChild(parent.name, 'extensionElements') ||
      isEventDefinition(parent);
    return isExtensible ? 'extensionElements' : undefined;
  }
  if (isAllowedChild(parent.name, child.name)) {
    return undefined;
  }
  if (child.name === 'lane') {
    return ['laneSet', 'childLaneSet'].find(name =>
      isAllowedChild(parent.name, name),
    );
  }
  const isContainer =
    parent.name === 'definitions' || isAllowedChild(parent.name, 'association');
  return isContainer && !isAllowedChild('task', child.name)
    ? ['definitions', 'process', 'collaboration'].find(name =>
        isAllowedChild(name, child.name),
      )
    : undefined;
}

function findOrCreateDestination(definitions, parent, name) {
  if (name === 'definitions') {
    return definitions;
  }
  const owner = isAllowedChild('definitions', name) ? definitions : parent;
  if (!findChild(owner, name)) {
    owner.children.push(createXmlElement(name));
  }
  return findChild(owner, name);
}

function moveChildren(definitions, parent, children) {
  const childrenByDestination = groupItems(children, child =>
    findDestinationName(parent, child),
  );
  for (const [name, movedChildren] of childrenByDestination) {
    const destination = findOrCreateDestination(definitions, parent, name);
    destination.children = destination.children.concat(movedChildren);
  }
}

/** Moves each misplaced element under `definitions` to the first container of the kind that allows it. */
export function* relocateElements(definitions) {
  yield* visitInBatches(listBpmnElements([definitions]), parent => {
    const isMisplaced = child =>
      isElement(child) && findDestinationName(parent, child) !== undefined;
    if (parent.children.some(isMisplaced)) {
      const children = parent.children.filter(isMisplaced);
      removeChildren(parent, isMisplaced);
      moveChildren(definitions, parent, children);
    }
  });
}
