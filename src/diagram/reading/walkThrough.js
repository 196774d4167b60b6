// A walk-through is the list of the moves made so far. A move has:
// - kind: 'next', or the choice that it stands for: 'start', 'branch' or 'boundary'
// - objectId: the object that it shows, or null for the end
// - edgeId: the edge that it follows, or null
// - pendingEdgeIds: the parallel branches that are still to be shown
import { hasRole, listIncidentEdges } from '../operations/roles';
import { listReadingOrder } from './buildOutline';
import { getReadingGraph } from './getReadingGraph';
import { createMove, listFlowMoves, listStartMoves } from './listFlowMoves';

/** A flow is walked along its edges, so it cannot start at a lane or a note. */
export function canWalkFrom(model, elementId) {
  const object = model.objects[elementId];
  return (
    Boolean(object) &&
    !(
      getReadingGraph(model).hasExits &&
      hasRole(model, object, 'pool', 'lane', 'attachment', 'overlay')
    )
  );
}

function createFlowRoute(model) {
  return {
    totalCount: null,
    firstMoves: listStartMoves(model, null),
    listMoves: move => listFlowMoves(model, move),
    getStepNumber: history => history.length,
  };
}

function createListRoute(model) {
  const ids = listReadingOrder(model);
  const getNumber = ({ objectId }) => ids.indexOf(objectId) + 1;
  return {
    totalCount: ids.length,
    firstMoves: [createMove('next', ids[0] ?? null)],
    listMoves: move => [createMove('next', ids[getNumber(move)] ?? null)],
    getStepNumber: history => getNumber(history[history.length - 1]),
  };
}

/** The object, its relations with their notes and data, and the options that `moves` offer. */
function listEmphasizedIds(model, object, moves) {
  const relations = listIncidentEdges(model, [object]).filter(
    ({ id }) => !getReadingGraph(model).exitIds.has(id),
  );
  return [
    object.id,
    ...relations.map(({ id }) => id),
    ...relations
      .flatMap(({ sourceId, targetId }) => [sourceId, targetId])
      .filter(id => hasRole(model, model.objects[id], 'attachment')),
    ...moves
      .filter(({ kind }) => kind !== 'next')
      .map(({ edgeId, objectId }) => edgeId ?? objectId),
  ];
}

/** The visited objects and their exits, without the branches that were not chosen. */
function listPathIds(model, history) {
  const { listExits } = getReadingGraph(model);
  return history.slice(0, -1).flatMap(({ objectId }, index) => {
    const { kind, edgeId } = history[index + 1];
    const exitIds = listExits(objectId).map(({ id }) => id);
    return [
      objectId,
      ...exitIds.filter(id => kind === 'next' || id === edgeId),
    ];
  });
}

/**
 * Returns where `madeMoves` lead in `model`, skipping objects that were since deleted or hidden:
 * { phase, history, objectId, moves, emphasizedIds, canGoBack, stepNumber, totalCount }. `phase` is 'start'
 * while a start has to be chosen, 'step' or 'end'. `emphasizedIds` is null when nothing is dimmed, and
 * `totalCount` is null in a flow, where choices decide it.
 */
export function resolveWalk(model, madeMoves) {
  const { visibleIds, hasExits } = getReadingGraph(model);
  const route = hasExits ? createFlowRoute(model) : createListRoute(model);
  const { firstMoves, totalCount } = route;
  const validMoves = madeMoves.filter(
    ({ objectId }) => objectId === null || visibleIds.has(objectId),
  );
  const isAtOnlyStart = validMoves.length === 0 && firstMoves.length === 1;
  const history = isAtOnlyStart ? firstMoves : validMoves;
  const lastMove = history[history.length - 1];
  const walk = {
    history,
    totalCount,
    objectId: lastMove?.objectId ?? null,
    canGoBack: history.length > 1 || lastMove?.kind === 'start',
  };
  if (!lastMove) {
    const emphasizedIds = firstMoves.map(({ objectId }) => objectId);
    return { ...walk, phase: 'start', moves: firstMoves, emphasizedIds };
  }
  if (lastMove.objectId === null) {
    const emphasizedIds = hasExits ? listPathIds(model, history) : null;
    return { ...walk, phase: 'end', moves: [], emphasizedIds };
  }
  const moves = route.listMoves(lastMove);
  return {
    ...walk,
    phase: 'step',
    moves,
    emphasizedIds: listEmphasizedIds(
      model,
      model.objects[lastMove.objectId],
      moves,
    ),
    stepNumber: route.getStepNumber(history),
  };
}
