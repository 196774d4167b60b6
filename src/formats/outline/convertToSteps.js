import { isQuestion, isSameText } from '../../diagram/text/textPredicates';
import {
  completeBranches,
  createBranch,
  createStep,
} from '../../diagram/wizard/steps';

// "Card: charge it" and "Card -> charge it", but not "10:30".
const LABELED_BRANCH_PATTERN = /^(.+?) ?(?::(?: |$)|：|->|=>|→) ?(.*)$/;
// "Yes, ship it", "If no - reorder" and "No", in each interface language.
const ANSWER_PATTERN =
  /^(?:(?:if|wenn|falls|si|se) )?([^\s,.:：]+)(?: ?[,.:：]| (?:[-=]>|[-–—→])|$) ?(.*)$/i;

/** Returns [label, firstStepLabel] if `text` begins with a word for yes or no, and otherwise null. */
function matchAnswer(text, words) {
  const parts = text.match(ANSWER_PATTERN)?.slice(1);
  return parts && words.knownAnswers.some(word => isSameText(word, parts[0]))
    ? parts
    : null;
}

/** Groups the lines below a question into [{ label, items }]. */
function groupBranchItems(children, words) {
  const groups = [];
  let isGroupOpen = false;
  for (const item of children) {
    const [label, firstLabel] =
      matchAnswer(item.label, words) ??
      item.label.match(LABELED_BRANCH_PATTERN)?.slice(1) ??
      [];
    const isOnlyStep = children.length === 1 && item.children.length === 0;
    if (label) {
      const items = firstLabel
        ? [{ ...item, label: firstLabel }]
        : [...item.children];
      groups.push({ label, items });
      isGroupOpen = item.children.length === 0;
    } else if (isGroupOpen) {
      groups.at(-1).items.push(item);
    } else if (groups.length === 0 && (isOnlyStep || isQuestion(item.label))) {
      groups.push({ label: words.answers[0], items: [item] });
      isGroupOpen = true;
    } else {
      groups.push({ label: item.label, items: item.children });
    }
  }
  return groups;
}

/** Moves answers that follow a question without indentation below it. */
function nestAnswers(items, words) {
  const nestedItems = [];
  let question = null;
  for (const { label, children } of items) {
    const item = { label, children: [...children] };
    if (question && matchAnswer(label, words)) {
      question.children.push(item);
    } else {
      nestedItems.push(item);
      question = isQuestion(label) && children.length === 0 ? item : null;
    }
  }
  return nestedItems;
}

/** Converts the result of readOutline to wizard steps, each with `fields`. `words` is described in createWords. */
export function convertToSteps(items, words, fields = {}) {
  return nestAnswers(items, words).flatMap(({ label, children }) => {
    if (!isQuestion(label)) {
      const kind = isSameText(label, words.end) ? 'end' : 'task';
      return [
        createStep({ ...fields, kind, label }),
        ...convertToSteps(children, words, fields),
      ];
    }
    const branches = groupBranchItems(children, words).map(group =>
      createBranch(group.label, convertToSteps(group.items, words, fields)),
    );
    return completeBranches(
      createStep({ ...fields, kind: 'decision', label, branches }),
      words,
    );
  });
}
