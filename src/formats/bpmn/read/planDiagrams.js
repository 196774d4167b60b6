// Decides which collaborations and processes share a diagram. A plan is
// { collaboration, pools: [{ participant, process }], process }; its own `process` has no pool.
import { groupItems } from '../../../diagram/collections';
import { createXmlElement } from '../../xml/serializeXml';
import { findChildren } from '../../xml/xmlTree';
import { listBpmnElements } from '../elements';
import { OBJECT_ELEMENT_NAMES } from '../elementTypes';

export function hasObjects(element) {
  return listBpmnElements([element]).some(({ name }) =>
    OBJECT_ELEMENT_NAMES.includes(name),
  );
}

/** Returns the plane on which the outermost content of `element` is drawn, or undefined. */
function findContentPlane(element, { figuresById }) {
  const drawn = [
    ...element.children,
    ...listBpmnElements(element.children),
  ].find(({ attributes }) => figuresById.has(attributes.id));
  return figuresById.get(drawn?.attributes.id)?.plane;
}

/**
 * Omits each participant that has no content, no edge and no visible shape beside drawn pools,
 * such as Bizagi's "Main Process" and Bonita's actors. It stays in the collaboration's source.
 */
function listVisibleParticipants(source, collaboration) {
  const { drawing, elementsById, edgesByEndId } = source;
  const participants = findChildren(collaboration, 'participant');
  const isDrawn = ({ attributes }) =>
    drawing.figuresById.get(attributes.id)?.bounds;
  const isUsed = ({ attributes: { id, processRef } }) =>
    edgesByEndId.has(id) ||
    (elementsById.has(processRef) && hasObjects(elementsById.get(processRef)));
  return participants.some(isDrawn)
    ? participants.filter(
        participant => isDrawn(participant) || isUsed(participant),
      )
    : participants;
}

/** A process that several pools refer to goes to the pool that is drawn around it. */
function assignPoolProcesses(plans, unassignedProcesses, getPlane) {
  const candidates = groupItems(
    plans.flatMap(plan => plan.pools.map(pool => ({ plan, pool }))),
    ({ pool }) => pool.participant.attributes.processRef,
  );
  for (const process of [...unassignedProcesses]) {
    const options = candidates.get(process.attributes.id);
    if (options) {
      const plane = getPlane(process);
      const { pool } =
        options.find(({ plan }) => plan.plane === plane) ?? options[0];
      pool.process = process;
      unassignedProcesses.delete(process);
    }
  }
}

/** A diagram has one process outside its pools, so each further one is given a pool. */
function addProcess(plan, process, allocateId) {
  if (plan.process) {
    const { id, name = '' } = process.attributes;
    const participant = createXmlElement('participant', {
      id: allocateId(`${id}_participant`),
      name,
      processRef: id,
    });
    plan.pools.push({ participant, process });
  } else {
    plan.process = process;
  }
}

function assignMessagePartners(
  { rootsById, allocateId },
  plan,
  unassignedProcesses,
) {
  for (const { attributes } of findChildren(
    plan.collaboration,
    'messageFlow',
  )) {
    for (const id of [attributes.sourceRef, attributes.targetRef]) {
      if (unassignedProcesses.delete(rootsById.get(id))) {
        addProcess(plan, rootsById.get(id), allocateId);
      }
    }
  }
}

/** Returns the plans, each with its `plane`, in the order of the file's diagrams; called processes last. */
export function planDiagrams(source) {
  const { definitions, drawing, callersByProcessId } = source;
  const planesByRootId = groupItems(drawing.planes, plane => plane.rootId);
  const getOwnPlane = root => planesByRootId.get(root.attributes.id)?.[0];
  const getPlane = root => getOwnPlane(root) ?? findContentPlane(root, drawing);
  const isVisible = root => hasObjects(root) || getPlane(root);
  const isCalled = process => callersByProcessId.has(process.attributes.id);

  const plans = findChildren(definitions, 'collaboration')
    .filter(
      collaboration =>
        isVisible(collaboration) ||
        findChildren(collaboration, 'messageFlow').length > 0,
    )
    .map(collaboration => ({
      collaboration,
      pools: listVisibleParticipants(source, collaboration).map(
        participant => ({
          participant,
          process: null,
        }),
      ),
      process: null,
      plane: getPlane(collaboration),
    }));
  const unassignedProcesses = new Set(findChildren(definitions, 'process'));
  assignPoolProcesses(plans, unassignedProcesses, getPlane);
  plans.forEach(plan =>
    assignMessagePartners(source, plan, unassignedProcesses),
  );

  const plansByPlane = new Map(plans.map(plan => [plan.plane, plan]));
  for (const process of [...unassignedProcesses].filter(isVisible)) {
    const plane = getPlane(process);
    const host = plane && plansByPlane.get(plane);
    if (host && !host.process && !isCalled(process)) {
      host.process = process;
    } else {
      plans.push({
        collaboration: null,
        pools: [],
        process,
        plane: host || isCalled(process) ? getOwnPlane(process) : plane,
      });
    }
  }

  const planeIndices = new Map(
    drawing.planes.map((plane, index) => [plane, index]),
  );
  const getRank = ({ collaboration, process, plane }) =>
    !collaboration && isCalled(process)
      ? planeIndices.size + 1
      : (planeIndices.get(plane) ?? planeIndices.size);
  return plans.sort((a, b) => getRank(a) - getRank(b));
}
