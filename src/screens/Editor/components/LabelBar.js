import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { ITALIC_STYLE, MAX_FONT_SCALE } from '../../../constants/fonts';
import { resolveText } from '../../../diagram/model/localizedText';
import { findElement } from '../../../diagram/model/queries';
import { useInitialSelection } from '../../../hooks/useInitialSelection';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { LabelChips } from './LabelChips';

// In a narrower row, or with larger text, worded buttons would leave no room for the input.
const MIN_WIDTH_FOR_BUTTON_TEXT = 360;

const FIELD_NAME_KEYS = {
  label: 'editor.labelBar.label',
  branch: 'editor.labelBar.branchLabel',
  lane: 'editor.labelBar.laneName',
};

/** Returns the text that the diagram shows while the input is empty: a suggestion or another language's label. */
function getImpliedText({ model, languageOrder, labelMode }) {
  const { field, elementId, suggestion } = labelMode;
  if (field !== 'label') {
    return field === 'branch' ? suggestion : '';
  }
  return resolveText(findElement(model, elementId).label, languageOrder).text;
}

function BarButton({ label, icon, trailingIcon, isIconOnly, ...props }) {
  const contentProps = isIconOnly
    ? { icon, style: styles.iconButton }
    : { label, trailingIcon };
  return <Button isCompact aria-label={label} {...contentProps} {...props} />;
}

/**
 * Sits on the keyboard. Its one input stays mounted from step to step, so that the keyboard stays
 * open. `isCompact` puts the chips into the input's row.
 */
export function LabelBar({ editor, isCompact }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowClass();
  const rowWidth = isCompact ? width / 2 : width;
  const isIconOnly = rowWidth / fontScale < MIN_WIDTH_FOR_BUTTON_TEXT;
  const inputRef = useRef(null);
  const { model, labelMode, labelActions } = editor;
  const { field, elementId, input } = labelMode;
  const selectionProps = useInitialSelection(input.text);
  const fieldName = t(FIELD_NAME_KEYS[field]);
  const impliedText = input.text === '' ? getImpliedText(editor) : '';
  const hasNext = Boolean(model.objects[elementId]);
  return (
    <View style={isCompact ? styles.compactContent : styles.content}>
      <LabelChips
        editor={editor}
        onChoice={() => inputRef.current.focus()}
        style={isCompact && styles.fill}
      />
      <View style={[styles.inputRow, isCompact && styles.fill]}>
        <TextField
          ref={inputRef}
          aria-label={fieldName}
          placeholder={impliedText || fieldName}
          value={input.text}
          onChangeText={labelActions.changeText}
          onSubmitEditing={labelActions.submitText}
          submitBehavior="submit"
          enterKeyHint={hasNext ? 'next' : 'done'}
          autoComplete="off"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          autoFocus
          {...selectionProps}
          style={styles.fill}
          inputStyle={field === 'label' && impliedText && styles.fallback}
        />
        <BarButton
          variant={hasNext ? 'tonal' : 'filled'}
          icon="check"
          isIconOnly={isIconOnly}
          label={t('common.done')}
          onPress={labelActions.finishLabeling}
        />
        {hasNext && (
          <BarButton
            icon="keyboard-return"
            isIconOnly={isIconOnly}
            label={t('editor.labelBar.next')}
            trailingIcon="keyboard-return"
            onPress={() => {
              inputRef.current.focus();
              labelActions.submitText();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 760,
    alignSelf: 'center',
    gap: 4,
    paddingTop: 4,
    paddingBottom: 8,
  },
  compactContent: { flexDirection: 'row', paddingVertical: 4 },
  inputRow: { flexDirection: 'row', gap: 8, paddingHorizontal: 12 },
  iconButton: { gap: 0 },
  fill: { flex: 1 },
  fallback: ITALIC_STYLE,
});
