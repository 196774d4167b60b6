// A tail is a path that still needs its next object: { sourceId, label, lastKind, lastLabel, edgeId }.
// `label` is the branch label that the next edge carries, and `edgeId` an existing edge to reuse.
// `lastKind` ('task' or 'event') and `lastLabel` describe the last object that was not a connector.
// `writer` is { draft, wizard, words, … }, as created by insertSteps.
import { addEdge, addObject, updateEdge } from '../model/draft';
import { setText } from '../model/localizedText';
import { changeEdgeEnds } from '../operations/edges/changeEdgeEnds';
import { connectObjects } from '../operations/edges/connect';

/** Edges among new objects are valid by construction, so only those to existing objects are judged. */
export function connectTail(writer, tail, targetId) {
  const { draft, wizard, words, newIds } = writer;
  const { sourceId, edgeId } = tail;
  const label = setText({}, words.language, tail.label);
  if (edgeId) {
    changeEdgeEnds(draft, edgeId, { targetId });
  } else if (newIds.has(sourceId) && newIds.has(targetId)) {
    addEdge(draft, { edgeType: wizard.edgeType, sourceId, targetId, label });
  } else {
    updateEdge(draft, connectObjects(draft, sourceId, targetId).id, { label });
  }
}

/** Adds the object `wizard[kind]` after `tails`, by default in the lane of the first, and returns its tail. */
export function addNode(writer, tails, kind, label = '', fields = {}) {
  const { draft, wizard, words, newIds } = writer;
  const [previous] = tails;
  const { id } = addObject(draft, {
    ...wizard[kind],
    ...fields,
    label: setText({}, words.language, label),
    parentId:
      fields.parentId ??
      (previous ? draft.objects[previous.sourceId].parentId : writer.parentId),
  });
  newIds.add(id);
  tails.forEach(tail => connectTail(writer, tail, id));
  const isConnector = ['decision', 'parallel', 'merge'].includes(kind);
  const { lastKind, lastLabel } = isConnector
    ? previous
    : { lastKind: kind === 'task' ? 'task' : 'event', lastLabel: label };
  return { sourceId: id, label: '', lastKind, lastLabel };
}

/** Where events and tasks alternate, a branch label is an event. */
function writeBranchEvent(writer, tail) {
  return writer.wizard.isAlternating && tail.label
    ? addNode(writer, [{ ...tail, label: '' }], 'event', tail.label)
    : tail;
}

/** Where events and tasks alternate, extends a path until its last object is of `lastKind`. */
export function alignTail(writer, labeledTail, lastKind) {
  const { wizard, words } = writer;
  const tail = writeBranchEvent(writer, labeledTail);
  if (!wizard.isAlternating || tail.lastKind === lastKind) {
    return tail;
  }
  const label =
    lastKind === 'event' && tail.lastLabel
      ? words.formatTaskDone(tail.lastLabel)
      : words.continue;
  return addNode(writer, [tail], lastKind, label);
}

/** Aligns alternative paths and, where the notation has a merge, leads them through one. */
export function mergeTails(writer, tails, lastKind) {
  const alignedTails = tails.map(tail => alignTail(writer, tail, lastKind));
  return writer.wizard.merge && tails.length > 1
    ? [addNode(writer, alignedTails, 'merge')]
    : alignedTails;
}
