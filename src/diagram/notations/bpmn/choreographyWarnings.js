import {
  createWarning,
  listFlowVertices,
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
 * Returns a Map from a vertex to the participants of every activity that directly precedes it,
 * looking through gateways and events. Each list only shrinks, so a vertex is revisited at most twice.
 */
function findInformedParticipants(vertices) {
  const informedByVertex = new Map();
  const pending = vertices
    .filter(
      ({ object }) =>
        isChoreographyActivity(object) &&
        listParticipants(object).every(Boolean),
    )
    .map(vertex => ({
      vertex,
      participants: listParticipantKeys(vertex.object),
    }));
  while (pending.length > 0) {
    const { vertex, participants } = pending.pop();
    for (const successor of vertex.successors) {
      const previous = informedByVertex.get(successor);
      const informed = (previous ?? participants).filter(name =>
        participants.includes(name),
      );
      informedByVertex.set(successor, informed);
      if (
        informed.length !== previous?.length &&
        !isChoreographyActivity(successor.object)
      ) {
        pending.push({ vertex: successor, participants: informed });
      }
    }
  }
  return informedByVertex;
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
  const vertices = listFlowVertices(notation, model);
  const informedByVertex = findInformedParticipants(vertices);
  const participantWarnings = vertices
    .filter(({ object }) => isChoreographyActivity(object))
    .flatMap(vertex => {
      const activity = vertex.object;
      const messageKey = validateParticipants(
        activity,
        informedByVertex.get(vertex),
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
    ...listFlowWarnings(notation, model, { vertices, needsBranchLabel }),
    ...participantWarnings,
  ];
}
