// A node is { object, element, scope, figureId }: a new object, the element it came from, the process,
// subprocess or collaboration element that held it, and the id under which the file draws it.
import { createObject } from '../../../diagram/model/entities';
import { createXmlElement } from '../../xml/serializeXml';
import { findChildren } from '../../xml/xmlTree';
import { OBJECT_FIELDS_BY_NAME, PARAMETER_NAMES } from '../elementTypes';
import { readObjectFields } from './readFields';
import { describeSkipped } from './describeSkipped';

function listLanes(element) {
  return [
    ...findChildren(element, 'laneSet'),
    ...findChildren(element, 'childLaneSet'),
  ].flatMap(laneSet => findChildren(laneSet, 'lane'));
}

/** Returns a Map from element id to node, for everything that `plan` puts in one diagram. */
export function readNodes(source, plan, diagramId) {
  const { figuresById } = source.drawing;
  const { dataObjects, dataStoresByProcess } = source.directData;
  const nodes = new Map();

  function addNode(element, scope, parentId, figureId = element.attributes.id) {
    const object = createObject({
      ...readObjectFields(source, element),
      diagramId,
      parentId,
      order: nodes.size,
    });
    const node = { object, element, scope, figureId };
    nodes.set(figureId, node);
    source.consumedElements.add(element);
    return node;
  }

  function addLanes(owner, scope, parentId) {
    for (const lane of listLanes(owner)) {
      addLanes(lane, scope, addNode(lane, scope, parentId).object.id);
    }
  }

  function addDataReference({ name, attributes: { id } }, scope, parentId) {
    const reference = createXmlElement(`${name}Reference`, {
      id: source.allocateId(`${id}_reference`),
      [`${name}Ref`]: id,
    });
    addNode(reference, scope, parentId, id);
  }

  function addContent(scope, parentId) {
    for (const element of scope.children) {
      if (dataObjects.has(element)) {
        addDataReference(element, scope, parentId);
      } else if (
        OBJECT_FIELDS_BY_NAME.has(element.name) &&
        element.name !== 'participant'
      ) {
        const { object } = addNode(element, scope, parentId);
        if (object.objectType === 'bpmnSubprocess') {
          addContent(element, object.id);
          listLanes(element).forEach(lane =>
            source.skipped.push(
              describeSkipped(lane, 'exchange.skipped.subprocessLane'),
            ),
          );
        }
      }
    }
  }

  function addProcess(process, parentId) {
    source.consumedElements.add(process);
    addLanes(process, process, parentId);
    addContent(process, parentId);
    dataStoresByProcess
      .get(process)
      ?.forEach(dataStore => addDataReference(dataStore, process, parentId));
    findChildren(process, 'ioSpecification')
      .flatMap(specification => specification.children)
      .filter(
        ({ name, attributes }) =>
          PARAMETER_NAMES.includes(name) &&
          (figuresById.size === 0 || figuresById.has(attributes.id)),
      )
      .forEach(parameter => addNode(parameter, process, parentId));
  }

  for (const { participant, process } of plan.pools) {
    const node = addNode(participant, plan.collaboration, null);
    if (process) {
      node.process = process;
      addProcess(process, node.object.id);
    }
  }
  if (plan.process) {
    addProcess(plan.process, null);
  }
  if (plan.collaboration) {
    source.consumedElements.add(plan.collaboration);
    addContent(plan.collaboration, null);
  }
  // Some tools write a boundary event inside the subprocess that it is attached to.
  for (const node of nodes.values()) {
    node.scope =
      nodes.get(node.element.attributes.attachedToRef)?.scope ?? node.scope;
  }
  return nodes;
}
