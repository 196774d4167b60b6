import { hasLabel } from '../../model/localizedText';
import { getObjectType } from '../../notations/registry';
import { foldText } from '../../text/foldText';
import { isQuestion } from '../../text/textPredicates';
import {
  getModelNotation,
  hasLayoutKind,
  hasRole,
  isFlowEdge,
  listIncomingFlows,
  listOutgoingFlows,
} from '../roles';

function isMerge(model, object) {
  return (
    !hasLabel(object) &&
    listIncomingFlows(model, object.id).length > 1 &&
    listOutgoingFlows(model, object.id).length === 1
  );
}

/** True for a flow that stands for one answer of a decision. */
export function isBranch(model, edge) {
  const source = model.objects[edge.sourceId];
  const { role, hasBranchLabels } = getObjectType(model, source);
  return (
    hasLayoutKind(model, 'flow') &&
    isFlowEdge(model, edge) &&
    role === 'decision' &&
    (hasBranchLabels?.(source) ?? true) &&
    !isMerge(model, source)
  );
}

/** Returns the first of `answers` that no branch of the decision has, or '' once a branch has another label. */
export function suggestBranchLabel(model, edge, answers, language) {
  const usedLabels = listOutgoingFlows(model, edge.sourceId)
    .filter(hasLabel)
    .map(({ label }) => foldText(label[language] ?? ''));
  const foldedAnswers = answers.map(foldText);
  const answer =
    usedLabels.every(label => foldedAnswers.includes(label)) &&
    answers.find(candidate => !usedLabels.includes(foldText(candidate)));
  return answer || '';
}

/** Returns the `fields` of a decision if `text` is a question on a step, and otherwise null. */
export function findQuestionFields(model, object, text) {
  const fields = getModelNotation(model).wizard?.decision;
  const isDecision =
    isQuestion(text) &&
    fields &&
    hasRole(model, fields, 'decision') &&
    hasRole(model, object, 'step');
  return isDecision ? fields : null;
}
