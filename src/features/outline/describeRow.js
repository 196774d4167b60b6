import { hasLabel, resolveText } from '../../diagram/model/localizedText';
import {
  getEdgeType,
  getTypeNameKey,
  listVisibleFields,
} from '../../diagram/notations/registry';
import {
  getModelNotation,
  hasRole,
  listOutgoingFlows,
} from '../../diagram/operations/roles';
import { joinDetails } from '../../diagram/text/joinDetails';
import { getElementName } from '../editor/getElementName';

const MAX_SPOKEN_PREDECESSOR_COUNT = 3;

/** Says in words what indentation and order show. */
function listContextParts({ t, model, readingGraph, getName }, object) {
  const { id, parentId, builtIn } = object;
  const entries = readingGraph
    .listEntries(id)
    .slice(0, MAX_SPOKEN_PREDECESSOR_COUNT);
  const parentKey = getModelNotation(model).isTree
    ? 'outline.below'
    : 'outline.inside';
  return [
    parentId && t(parentKey, { name: getName(parentId) }),
    model.objects[builtIn.hostId] &&
      t('outline.attachedTo', { name: getName(builtIn.hostId) }),
    ...entries.map(({ sourceId }) =>
      t('outline.after', { name: getName(sourceId) }),
    ),
  ];
}

/** The texts that a shape shows besides its label, such as the members of a class. */
function listFieldTexts(model, object) {
  return listVisibleFields(model, object)
    .filter(({ type }) => type === 'text' || type === 'lines')
    .flatMap(({ key }) => object.builtIn[key] ?? []);
}

function describeObject(context, object, label) {
  const { t, model, getName } = context;
  const typeName = t(getTypeNameKey(model, object));
  const parent = model.objects[object.parentId];
  const state = object.builtIn.isCollapsed && t('outline.collapsed');
  const laneName =
    parent && hasRole(model, parent, 'lane') && getName(parent.id);
  const facts = [state, ...listFieldTexts(model, object)];
  return {
    title: label || typeName,
    detail: joinDetails([laneName, label && typeName, ...facts]),
    spokenParts: [
      typeName,
      label,
      ...listContextParts(context, object),
      ...facts,
    ],
  };
}

/** An unlabeled merge has no name to recognize, so the step after it stands in. */
function getDestinationName({ model, getName }, { targetId }) {
  const target = model.objects[targetId];
  const exits = listOutgoingFlows(model, targetId);
  const isUnlabeledMerge =
    hasRole(model, target, 'decision', 'parallel') &&
    !hasLabel(target) &&
    exits.length === 1;
  return getName(isUnlabeledMerge ? exits[0].targetId : targetId);
}

function getEdgeTitle(context, row, edge) {
  const { t, model, getName } = context;
  const type = t(getEdgeType(model, edge).nameKey);
  const name = getName(row.isIncoming ? edge.sourceId : edge.targetId);
  if (row.kind === 'join') {
    return t('outline.continuesAt', {
      name: getDestinationName(context, edge),
    });
  }
  if (row.kind === 'loop') {
    return t('outline.returnsTo', { name: getDestinationName(context, edge) });
  }
  return row.isIncoming
    ? t('outline.relationFrom', { type, name })
    : t('outline.relationTo', { type, name });
}

function describeEdge(context, row, edge, label) {
  const { t, model, getName } = context;
  const name = getName(row.isIncoming ? edge.targetId : edge.sourceId);
  if (row.kind === 'branch') {
    const title =
      label || t('outline.branchNumber', { number: row.branchNumber });
    return { title, spokenParts: [title, t('outline.branchOf', { name })] };
  }
  const title = getEdgeTitle(context, row, edge);
  const endLabels = getEdgeType(model, edge).getEndLabels(edge);
  const detail = joinDetails([
    !row.hasBranchRow && label,
    endLabels.some(Boolean) && endLabels.join(' → ').trim(),
  ]);
  return { title, detail, spokenParts: [name, title, detail] };
}

/** Returns the texts of an outline row: { title, isFallback, detail, warningText, spokenLabel }. */
export function describeRow(
  t,
  { model, languageOrder, readingGraph },
  row,
  warnings,
) {
  const getName = id => getElementName(t, model, id, languageOrder);
  const context = { t, model, readingGraph, getName };
  const object = model.objects[row.elementId];
  const edge = model.edges[row.elementId];
  const { text, isFallback } = resolveText(
    (object ?? edge).label,
    languageOrder,
  );
  const label = text.replace(/\s+/g, ' ');
  const { title, detail, spokenParts } = object
    ? describeObject(context, object, label)
    : describeEdge(context, row, edge, label);
  const warningText = warnings
    .map(({ messageKey, values }) => t(messageKey, values))
    .join(' ');
  const spokenWarning =
    warningText && t('outline.warning', { message: warningText });
  return {
    title,
    isFallback,
    detail,
    warningText,
    spokenLabel: [...spokenParts, spokenWarning].filter(Boolean).join(', '),
  };
}
