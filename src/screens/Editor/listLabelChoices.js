import { isSameFamily } from '../../diagram/operations/changeType';
import { findMatchingItem } from '../../diagram/operations/paletteItems';
import { hasRole, listIncomingFlows } from '../../diagram/operations/roles';
import { listLaneChoices } from '../../diagram/operations/hierarchy/swimlanes';
import {
  canIndentNode,
  canOutdentNode,
} from '../../diagram/operations/hierarchy/treeLevels';
import { getElementName } from '../../features/editor/getElementName';

/** A phone shows about three chips, so the main type, the decision and the end come first. */
function sortByFrequency(model, items) {
  const isFrequent = ({ fields }, index) =>
    index === 0 || hasRole(model, fields, 'decision', 'end');
  return [...new Set([...items.filter(isFrequent), ...items])];
}

function listTypeChoices(t, { model, notation, labelActions }, object) {
  const currentItem = findMatchingItem(model, object);
  const hasPredecessor = listIncomingFlows(model, object.id).length > 0;
  const isOffered = ({ isCommon, fields }) =>
    isCommon &&
    isSameFamily(model, object, fields) &&
    !(hasPredecessor && hasRole(model, fields, 'start'));
  const items = notation
    .listPaletteItems(model)
    .filter(item => item.id === currentItem?.id || isOffered(item));
  const choices = sortByFrequency(model, items).map(item => ({
    id: item.id,
    label: t(item.shortNameKey ?? item.nameKey),
    isSelected: item.id === currentItem?.id,
    onPress: () => labelActions.chooseType(item),
  }));
  return choices.length > 1 ? choices : [];
}

function listLevelChoices(t, { model, labelActions }, object) {
  return [
    {
      id: 'outdent',
      icon: 'format-indent-decrease',
      label: t('editor.labelBar.outdent'),
      disabled: !canOutdentNode(model, object.id),
      onPress: labelActions.outdentNode,
    },
    {
      id: 'indent',
      icon: 'format-indent-increase',
      label: t('editor.labelBar.indent'),
      disabled: !canIndentNode(model, object.id),
      onPress: labelActions.indentNode,
    },
  ];
}

function listBranchChoices(t, { labelMode, labelActions }) {
  const currentText = labelMode.input.text.trim() || labelMode.suggestion;
  return [...labelActions.branchAnswers, ''].map(text => ({
    id: text,
    label: text || t('editor.labelBar.noLabel'),
    isSelected: text === currentText,
    onPress: () => labelActions.chooseBranchLabel(text),
  }));
}

function listWhoChoices(t, { model, languageOrder, labelActions }, object) {
  return listLaneChoices(model, object).map(({ id }) => ({
    id,
    label: getElementName(t, model, id, languageOrder),
    isSelected: id === object.parentId,
    onPress: () => labelActions.chooseLane(id),
  }));
}

/** Returns the `id` and Chip props of each choice for the label bar's current field. */
export function listLabelChoices(t, editor) {
  const { field, elementId } = editor.labelMode;
  const object = editor.model.objects[elementId];
  if (field === 'branch') {
    return listBranchChoices(t, editor);
  }
  if (field === 'lane') {
    return listWhoChoices(t, editor, object);
  }
  return [
    ...(editor.notation.isTree ? listLevelChoices(t, editor, object) : []),
    ...(object ? listTypeChoices(t, editor, object) : []),
  ];
}
