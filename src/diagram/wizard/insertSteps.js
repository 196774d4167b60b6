import { createObject } from '../model/entities';
import { getText } from '../model/localizedText';
import { isBranch, suggestBranchLabel } from '../operations/edges/branches';
import {
  getAcceptingParentId,
  getDefaultParentId,
  getInnermostLaneId,
} from '../operations/adding/placement';
import { getModelNotation, hasRole } from '../operations/roles';
import { findOrCreateLane } from '../operations/hierarchy/swimlanes';
import { findInsertionPoint, getDefaultParticipants } from './insertionPoint';
import { createStep, flattenSteps } from './steps';
import { connectTail, mergeTails } from './tails';
import { connectJumps, writeSequence } from './writeSequence';

/** Returns a Map from each `who` to the id of its lane, which is added if missing. */
function resolveLanes(draft, allSteps, anchor, { language }) {
  const names = new Set(allSteps.map(({ who }) => who).filter(Boolean));
  return new Map(
    [...names].map(name => {
      const options = { name, language, anchorId: anchor?.id };
      const lane = findOrCreateLane(draft, options);
      return [name, getInnermostLaneId(draft, lane.id)];
    }),
  );
}

/** Returns the parent of a start whose step names no lane. */
function getStartParentId(draft, { position, anchor }, laneIds) {
  if (position !== 'newFlow') {
    return draft.objects[anchor.id].parentId;
  }
  const { start } = getModelNotation(draft).wizard;
  const [firstLaneId] = laneIds.values();
  const parentId =
    anchor?.id ?? firstLaneId ?? getDefaultParentId(draft, start);
  return getAcceptingParentId(
    draft,
    createObject(start),
    getInnermostLaneId(draft, parentId),
  );
}

function createWriter(draft, steps, point, words) {
  const { wizard } = getModelNotation(draft);
  const allSteps = flattenSteps(steps);
  const laneIds = point.hasLanes
    ? resolveLanes(draft, allSteps, point.anchor, words)
    : new Map();
  return {
    draft,
    wizard,
    words,
    laneIds,
    parentId: getStartParentId(draft, point, laneIds),
    participants:
      wizard.participantKeys &&
      getDefaultParticipants(draft, point.anchor, words),
    targetIds: new Set(allSteps.map(({ targetId }) => targetId)),
    newIds: new Set(),
    entries: new Map(),
    jumps: [],
  };
}

function createTailAt(model, sourceId, words) {
  const notation = getModelNotation(model);
  const source = model.objects[sourceId];
  const { objectType } = notation.getSuccessorItem(model, source).fields;
  return {
    sourceId,
    label: '',
    lastKind: objectType === notation.wizard.task.objectType ? 'event' : 'task',
    lastLabel: getText(source.label, [words.language]),
  };
}

function listFirstTails({ draft, wizard, words }, { position, anchor, flows }) {
  if (position !== 'after' || flows.length > 0) {
    return flows.map(({ id, sourceId }) => ({
      ...createTailAt(draft, sourceId, words),
      edgeId: id,
    }));
  }
  const edge = { sourceId: anchor.id, edgeType: wizard.edgeType };
  const label = isBranch(draft, edge)
    ? suggestBranchLabel(draft, edge, words.answers, words.language)
    : '';
  return [{ ...createTailAt(draft, anchor.id, words), label }];
}

/** Drops a last, unlabeled End where the steps already lead to an end. */
export function omitRepeatedEnd(model, steps, successor) {
  const lastStep = steps.at(-1);
  const isRepeated =
    steps.length > 1 &&
    lastStep.kind === 'end' &&
    !lastStep.label &&
    successor &&
    hasRole(model, successor, 'end') &&
    flattenSteps(steps).every(({ targetId }) => targetId !== lastStep.id);
  return isRepeated ? steps.slice(0, -1) : steps;
}

/**
 * Adds `steps`, which must not be empty, at the insertion point of `selectedId`. Open paths lead to
 * the former successor or to a new end. Returns the ids of the new flow nodes.
 */
export function insertSteps(draft, { steps, selectedId, words }) {
  const point = findInsertionPoint(draft, selectedId);
  const { successor } = point;
  const writer = createWriter(draft, steps, point, words);
  const firstTails = listFirstTails(writer, point);
  const tails = writeSequence(
    writer,
    omitRepeatedEnd(draft, steps, successor),
    firstTails,
  );
  if (successor) {
    mergeTails(writer, tails, firstTails[0]?.lastKind).forEach(tail =>
      connectTail(writer, tail, successor.id),
    );
  } else if (tails.length > 0) {
    writeSequence(writer, [createStep({ kind: 'end' })], tails);
  }
  connectJumps(writer);
  return [...writer.newIds];
}
