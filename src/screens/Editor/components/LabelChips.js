import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Text } from '../../../components/common/Text';
import { createThemedStyles } from '../../../context/ThemeContext';
import { isSameFamily } from '../../../diagram/operations/changeType';
import { findMatchingItem } from '../../../diagram/operations/paletteItems';
import {
  findEnclosing,
  hasRole,
  listIncomingFlows,
} from '../../../diagram/operations/roles';
import {
  canChooseLane,
  listLaneChoices,
} from '../../../diagram/operations/swimlanes';
import { getElementName } from '../../../features/editor/getElementName';

function listTypeChoices(t, { model, notation, labelActions }, object) {
  const currentItem = findMatchingItem(model, object);
  const hasPredecessor = listIncomingFlows(model, object.id).length > 0;
  const items = notation
    .listPaletteItems(model)
    .filter(
      ({ id, isCommon, fields }) =>
        id === currentItem?.id ||
        (isCommon &&
          isSameFamily(model, object, fields) &&
          !(hasPredecessor && hasRole(model, fields, 'start'))),
    );
  return items.map(item => ({
    id: item.id,
    label: t(item.nameKey),
    isSelected: item.id === currentItem?.id,
    onPress: () => labelActions.chooseType(item),
  }));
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

const LIST_FUNCTIONS_BY_FIELD = {
  label: listTypeChoices,
  branch: listBranchChoices,
  lane: listWhoChoices,
};

function WhoChip({ editor, object, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { model, languageOrder, labelMode } = editor;
  const isOpen = labelMode.field === 'lane';
  const lane = !isOpen && findEnclosing(model, object, 'lane');
  const name = lane && getElementName(t, model, lane.id, languageOrder);
  return (
    <Chip
      aria-label={
        name
          ? t('editor.labelBar.whoNamed', { name })
          : t('editor.labelBar.who')
      }
      aria-expanded={isOpen}
      icon="person-outline"
      label={name || t('editor.labelBar.who')}
      trailingIcon={isOpen ? 'close' : undefined}
      onPress={onPress}
      style={styles.who}
    />
  );
}

/** The choices for the label bar's current field. `onChoice` is called after each of them. */
export function LabelChips({ editor, onChoice, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { model, labelMode, labelActions } = editor;
  const { field, elementId } = labelMode;
  const object = model.objects[elementId];
  if (!object && field === 'label') {
    return null;
  }
  const choices = LIST_FUNCTIONS_BY_FIELD[field](t, editor, object);

  function applyChoice(action) {
    action();
    onChoice();
  }

  return (
    <View style={[styles.row, style]}>
      <ScrollView
        key={`${elementId}:${field}`}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.choices}
      >
        {field === 'branch' && (
          <Text variant="labelBold" color="textMuted">
            {t('editor.labelBar.branchHint')}
          </Text>
        )}
        {field === 'lane' && choices.length === 0 && (
          <Text variant="label" color="textMuted">
            {t('editor.labelBar.firstLaneHint')}
          </Text>
        )}
        {choices.map(({ id, onPress, ...chipProps }) => (
          <Chip key={id} {...chipProps} onPress={() => applyChoice(onPress)} />
        ))}
      </ScrollView>
      {field !== 'branch' && canChooseLane(model, object) && (
        <>
          <View style={styles.divider} />
          <WhoChip
            editor={editor}
            object={object}
            onPress={() => applyChoice(labelActions.toggleLaneField)}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  choices: { alignItems: 'center', gap: 6, paddingHorizontal: 12 },
  divider: { width: 1, height: 40, backgroundColor: colors.dividerStroke },
  who: { maxWidth: 120, marginLeft: 8, marginRight: 12 },
}));
