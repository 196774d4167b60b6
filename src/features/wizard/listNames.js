import { getText } from '../../diagram/model/localizedText';
import { listObjects } from '../../diagram/model/queries';
import { findCurrentSwimlane } from '../../diagram/operations/adding/placement';
import { getModelNotation } from '../../diagram/operations/roles';
import { listLaneChoices } from '../../diagram/operations/hierarchy/swimlanes';
import { flattenSteps } from '../../diagram/wizard/steps';

/** Returns the names of the lanes or participants that the diagram already has at an insertion point. */
export function listDiagramNames(model, { anchor, hasLanes }, languageOrder) {
  const { lane, participantKeys = [] } = getModelNotation(model).wizard;
  return hasLanes
    ? listLaneChoices(model, anchor ?? findCurrentSwimlane(model, lane)).map(
        ({ label }) => getText(label, languageOrder),
      )
    : listObjects(model).flatMap(({ builtIn }) =>
        participantKeys.map(key => builtIn[key]),
      );
}

/** Returns `diagramNames` and the names in the form's values, each once. */
export function listNames(diagramNames, { steps, who, recipient }) {
  const typedNames = [...flattenSteps(steps), { who, recipient }].flatMap(
    entry => [entry.who, entry.recipient],
  );
  return [...new Set([...diagramNames, ...typedNames])].filter(Boolean);
}
