// Turns steps into objects and edges. Each write function takes the tails that lead to its step
// and returns those that leave it; see tails.js.
import { addNode, alignTail, connectTail, mergeTails } from './tails';

const isEventLike = ({ kind }) => kind === 'event' || kind === 'end';
const getPrecedingKind = step => (isEventLike(step) ? 'task' : 'event');

function getLaneFields(writer, { who }) {
  return { parentId: writer.laneIds.get(who) };
}

function getParticipantFields({ wizard, participants }, step) {
  if (!participants) {
    return {};
  }
  const findOther = name => participants.find(other => other !== name) ?? '';
  const who = step.who || findOther(step.recipient);
  const [whoKey, recipientKey] = wizard.participantKeys;
  return {
    builtIn: {
      [whoKey]: who,
      [recipientKey]: step.recipient || findOther(who),
    },
  };
}

/** Adds the first object of `step`, after a path of `precedingKind`, and records where jumps enter it. */
function enterStep(writer, step, tails, options = {}) {
  const { kind = step.kind, precedingKind = getPrecedingKind(step) } = options;
  const laneFields = getLaneFields(writer, step);
  const hasLoopMerge = writer.wizard.merge && writer.targetIds.has(step.id);
  const alignedTails = tails.map(tail =>
    alignTail(writer, tail, precedingKind),
  );
  const entryTails = hasLoopMerge
    ? [addNode(writer, alignedTails, 'merge', '', laneFields)]
    : mergeTails(writer, alignedTails, precedingKind);
  const tail = addNode(writer, entryTails, kind, step.label, {
    ...laneFields,
    ...(kind === 'task' && getParticipantFields(writer, step)),
  });
  const { sourceId } = hasLoopMerge ? entryTails[0] : tail;
  writer.entries.set(step.id, { objectId: sourceId, precedingKind });
  return tail;
}

function writeTask(writer, step, tails) {
  return [enterStep(writer, step, tails)];
}

/** Where a branch label is an event, an event that opens the branch shares that object. */
function writeEvent(writer, step, tails) {
  const [tail] = tails;
  const opensBranch =
    writer.wizard.isAlternating &&
    tails.length === 1 &&
    tail.label &&
    !writer.targetIds.has(step.id);
  if (!opensBranch) {
    return [enterStep(writer, step, tails)];
  }
  const label = `${tail.label}: ${step.label}`;
  return [enterStep(writer, { ...step, label }, [{ ...tail, label: '' }])];
}

/** Ends each path in an event, and returns those that stop at a connector instead. */
function closeWithEvents(writer, tails) {
  const { draft, wizard } = writer;
  return tails
    .map(tail => alignTail(writer, tail, 'event'))
    .filter(
      ({ sourceId }) =>
        draft.objects[sourceId].objectType !== wizard.end.objectType,
    );
}

function writeEnd(writer, step, tails) {
  const isImplied =
    writer.wizard.isAlternating &&
    !step.label &&
    !writer.targetIds.has(step.id);
  const openTails = isImplied ? closeWithEvents(writer, tails) : tails;
  if (openTails.length > 0) {
    const label = step.label || writer.words.end;
    writeEvent(writer, { ...step, label }, openTails);
  }
  return [];
}

/** An event cannot decide, so after one the question becomes a task in front of the split. */
function enterDecision(writer, step, tails) {
  const followsTask =
    !writer.targetIds.has(step.id) &&
    tails.every(({ label, lastKind }) => !label && lastKind === 'task');
  if (!writer.wizard.isAlternating || followsTask) {
    return enterStep(writer, step, tails, { precedingKind: 'task' });
  }
  const question = enterStep(writer, step, tails, { kind: 'task' });
  return addNode(writer, [question], 'decision');
}

function writeDecision(writer, step, tails) {
  const tail = enterDecision(writer, step, tails);
  return step.branches.flatMap(({ label, steps }) =>
    writeSequence(writer, steps, [{ ...tail, label }]),
  );
}

function writeParallel(writer, step, tails) {
  const paths = step.branches
    .map(({ steps }) => steps)
    .filter(steps => steps.length > 0);
  const fork = enterStep(writer, step, tails, {
    precedingKind: getPrecedingKind(paths[0]?.[0] ?? step),
  });
  const openPaths = paths
    .map(steps => writeSequence(writer, steps, [fork]))
    .filter(pathTails => pathTails.length > 0);
  // Empty branches share one edge, since a second would repeat it.
  if (paths.length < step.branches.length) {
    openPaths.push([fork]);
  }
  if (openPaths.length < 2) {
    return openPaths.flat();
  }
  const { lastKind } = openPaths[0][0];
  const joinedTails = openPaths.flatMap(pathTails =>
    mergeTails(writer, pathTails, lastKind),
  );
  return [addNode(writer, joinedTails, 'parallel')];
}

function writeJump(writer, { targetId }, tails) {
  writer.jumps.push({ targetId, tails });
  return [];
}

const WRITE_FUNCTIONS = {
  task: writeTask,
  event: writeEvent,
  end: writeEnd,
  decision: writeDecision,
  parallel: writeParallel,
  jump: writeJump,
};

/** A step that nothing leads to gets a start; an event becomes that start. */
function writeStep(writer, step, tails) {
  if (tails.length > 0) {
    return WRITE_FUNCTIONS[step.kind](writer, step, tails);
  }
  const isStart = step.kind === 'event' && !writer.targetIds.has(step.id);
  const label = isStart ? step.label : writer.words.start;
  const start = addNode(
    writer,
    [],
    'start',
    label,
    getLaneFields(writer, step),
  );
  return isStart ? [start] : writeStep(writer, step, [start]);
}

export function writeSequence(writer, steps, firstTails) {
  return steps.reduce(
    (tails, step) => writeStep(writer, step, tails),
    firstTails,
  );
}

/** Runs after writeSequence, because reordering can put a jump above its target. */
export function connectJumps(writer) {
  for (const { targetId, tails } of writer.jumps) {
    const { objectId, precedingKind } = writer.entries.get(targetId);
    for (const tail of tails) {
      connectTail(writer, alignTail(writer, tail, precedingKind), objectId);
    }
  }
}
