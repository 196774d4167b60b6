import { editModel } from '../../../src/diagram/model/patches';
import { listEdges } from '../../../src/diagram/model/queries';
import { createWords } from '../../../src/diagram/wizard/createWords';
import { insertSteps } from '../../../src/diagram/wizard/insertSteps';
import { listRows } from '../../../src/diagram/wizard/stepRows';
import { createStep } from '../../../src/diagram/wizard/steps';
import { i18n } from '../../../src/i18n';

export const WORDS = createWords(i18n.t, 'en');

/** The id of each step and branch built here is its label. */
export function buildStep(label, fields) {
  return createStep({ id: label, label, ...fields });
}

export function buildDecision(label, stepsByAnswer) {
  const branches = Object.entries(stepsByAnswer).map(([answer, steps]) => ({
    id: answer,
    label: answer,
    steps,
  }));
  return buildStep(label, { kind: 'decision', branches });
}

export function buildJump(targetId) {
  return createStep({ kind: 'jump', targetId });
}

export function applySteps(model, steps, selectedId) {
  return editModel(model, draft =>
    insertSteps(draft, { steps, selectedId, words: WORDS }),
  ).model;
}

/** Lists the edges as 'source > target: label', naming each object by its label or else its type. */
export function formatFlows(model) {
  const getName = id =>
    model.objects[id].label.en ?? model.objects[id].objectType;
  return listEdges(model).map(({ sourceId, targetId, label }) =>
    [`${getName(sourceId)} > ${getName(targetId)}`, label.en]
      .filter(Boolean)
      .join(': '),
  );
}

/** Lists steps and [branches], indented by one space for each branch around them. */
export function formatSteps(steps) {
  return listRows(steps).map(
    ({ step, branch, branchIds }) =>
      ' '.repeat(branchIds.length) +
      (branch ? `[${branch.label}]` : step.label),
  );
}
