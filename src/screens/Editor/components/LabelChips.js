import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Text } from '../../../components/common/Text';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import { createThemedStyles } from '../../../context/ThemeContext';
import { findEnclosing } from '../../../diagram/operations/roles';
import { canChooseLane } from '../../../diagram/operations/hierarchy/swimlanes';
import { getElementName } from '../../../features/editor/getElementName';
import { listLabelChoices } from '../listLabelChoices';

// This much of the previous chip stays visible, as a sign that the row scrolls.
const PREVIOUS_CHIP_OVERLAP = 36;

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
  const scrollRef = useRef(null);
  const { model, labelMode, labelActions } = editor;
  const { field, elementId } = labelMode;
  const object = model.objects[elementId];
  const choices = listLabelChoices(t, editor);
  const hasWhoChip =
    field !== 'branch' && object && canChooseLane(model, object);
  if (choices.length === 0 && !hasWhoChip) {
    return null;
  }

  function revealChip({ nativeEvent: { layout } }) {
    const x = Math.max(0, layout.x - PREVIOUS_CHIP_OVERLAP);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  function applyChoice(action) {
    action();
    onChoice();
  }

  return (
    <View style={[styles.row, style]}>
      <ScrollView
        key={`${elementId}:${field}`}
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.choices}
      >
        {field === 'branch' && (
          <Text
            variant="labelBold"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          >
            {t('editor.labelBar.branchHint')}
          </Text>
        )}
        {field === 'lane' && choices.length === 0 && (
          <Text
            variant="label"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          >
            {t('editor.labelBar.firstLaneHint')}
          </Text>
        )}
        {choices.map(({ id, onPress, ...chipProps }) => (
          <Chip
            key={id}
            {...chipProps}
            onLayout={
              field === 'lane' && chipProps.isSelected ? revealChip : undefined
            }
            onPress={() => applyChoice(onPress)}
          />
        ))}
      </ScrollView>
      {hasWhoChip && (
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
