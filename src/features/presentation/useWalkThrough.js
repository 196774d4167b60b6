import { useMemo, useState } from 'react';
import { createMove } from '../../diagram/reading/listFlowMoves';
import { resolveWalk } from '../../diagram/reading/walkThrough';

/** `walk` is the result of resolveWalk for the current model, or null. It ends with the presentation. */
export function useWalkThrough({ model, selectElement }, isPresenting) {
  const [madeMoves, setMadeMoves] = useState(null);
  if (madeMoves && !isPresenting) {
    setMadeMoves(null);
  }
  const walk = useMemo(
    () => madeMoves && resolveWalk(model, madeMoves),
    [model, madeMoves],
  );

  function showMoves(moves) {
    selectElement(null);
    setMadeMoves(moves);
  }

  return {
    walk,
    startWalk: () => showMoves([]),
    startWalkAt: objectId => showMoves([createMove('next', objectId)]),
    makeMove: move => showMoves([...walk.history, move]),
    undoMove: () => showMoves(walk.history.slice(0, -1)),
    stopWalk: () => showMoves(null),
  };
}
