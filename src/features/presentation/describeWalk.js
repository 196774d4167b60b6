import { getText, resolveText } from '../../diagram/model/localizedText';
import { getTypeNameKey } from '../../diagram/notations/registry';
import { joinDetails } from '../../diagram/text/joinDetails';
import { getElementName } from '../editor/getElementName';

function describeStep(t, { model, languageOrder }, walk) {
  const { objectId, history, stepNumber: number, totalCount: total } = walk;
  const object = model.objects[objectId];
  const label = resolveText(object.label, languageOrder);
  const typeName = t(getTypeNameKey(model, object));
  const isParallel = history[history.length - 1].pendingEdgeIds.length > 0;
  const contextParts = [
    total === null
      ? t('presentation.walk.step', { number })
      : t('presentation.walk.stepOfTotal', { number, total }),
    object.parentId && getElementName(t, model, object.parentId, languageOrder),
    isParallel && t('presentation.walk.parallel'),
  ];
  return {
    context: joinDetails(contextParts),
    title: label.text.replace(/\s+/g, ' ') || typeName,
    isTitleFallback: label.isFallback,
    description: resolveText(object.description, languageOrder),
  };
}

/** Returns the caption of `walk`: { context, title, isTitleFallback, description }. */
export function describeWalk(t, editor, walk) {
  if (walk.phase === 'step') {
    return describeStep(t, editor, walk);
  }
  if (walk.phase === 'start') {
    return {
      context: getText(editor.model.diagram.name, editor.languageOrder),
      title: t('presentation.walk.chooseStart'),
    };
  }
  return {
    context: t('presentation.walk.stepCount', {
      count: walk.history.length - 1,
    }),
    title:
      walk.totalCount === null
        ? t('presentation.walk.endOfFlow')
        : t('presentation.walk.endOfDiagram'),
  };
}

/** The starts of several pools often share one name, so the parent tells them apart. */
function getStartLabel({ id, parentId }, getName) {
  return joinDetails([id, parentId].filter(Boolean).map(getName));
}

/** A branch without a label is named after the object that it leads to. */
export function getMoveLabel(t, { model, languageOrder }, move) {
  const getName = id => getElementName(t, model, id, languageOrder);
  const edge = model.edges[move.edgeId];
  switch (move.kind) {
    case 'branch':
      return getName(
        getText(edge.label, languageOrder) ? edge.id : edge.targetId,
      );
    case 'boundary':
      return t('presentation.walk.boundary', { name: getName(move.objectId) });
    case 'start':
      return getStartLabel(model.objects[move.objectId], getName);
    default:
      return t('presentation.walk.next');
  }
}
