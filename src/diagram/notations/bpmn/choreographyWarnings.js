import {
  buildFlowGraph,
  createWarning,
  listFlowWarnings,
} from '../flowWarnings';
import { needsBranchLabel } from './sharedTypes';

export function isChoreographyActivity({ objectType }) {
  return objectType === 'choreographyTask' || objectType === 'subChoreography';
}

/** Returns [initiator, recipient]; a missing one is ''. */
export function listParticipants({ builtIn }) {
  return [builtIn.initiator, builtIn.recipient].map(name => name?.trim() ?? '');
}

const listParticipantKeys = activity =>
  listParticipants(activity).map(name => name.toLowerCase());

/**
 * Returns a Map from a node's id to the participants of every activity that directly precedes it,
 * looking through gateways and events. Each list only shrinks, so a node is revisited at most twice.
 */
function findInformedParticipants(graph) {
  const informedById = new Map();
  const pending = graph.nodes
    .filter(
      node =>
        isChoreographyActivity(node) && listParticipants(node).every(Boolean),
    )
    .map(node => ({ node, participants: listParticipantKeys(node) }));
  while (pending.length > 0) {
    const { node, participants } = pending.pop();
    for (const successor of graph.listOutgoing(node).map(graph.getTarget)) {
      const previous = informedById.get(successor.id);
      const informed = (previous ?? participants).filter(name =>
        participants.includes(name),
      );
      informedById.set(successor.id, informed);
      if (
        informed.length !== previous?.length &&
        !isChoreographyActivity(successor)
      ) {
        pending.push({ node: successor, participants: informed });
      }
    }
  }
  return informedById;
}

function validateParticipants(activity, informedParticipants) {
  const [initiator, recipient] = listParticipantKeys(activity);
  if (!initiator || !recipient) {
    return 'bpmn.warnings.missingParticipant';
  }
  if (initiator === recipient) {
    return 'bpmn.warnings.sameParticipant';
  }
  return informedParticipants && !informedParticipants.includes(initiator)
    ? 'bpmn.warnings.initiatorNotInvolved'
    : null;
}

export function listChoreographyWarnings(notation, model) {
  const graph = buildFlowGraph(notation, model);
  const informedById = findInformedParticipants(graph);
  const participantWarnings = graph.nodes
    .filter(isChoreographyActivity)
    .flatMap(activity => {
      const messageKey = validateParticipants(
        activity,
        informedById.get(activity.id),
      );
      return messageKey
        ? [
            createWarning(activity, messageKey, {
              participant: listParticipants(activity)[0],
            }),
          ]
        : [];
    });
  return [
    ...listFlowWarnings(notation, model, { needsBranchLabel }),
    ...participantWarnings,
  ];
}
