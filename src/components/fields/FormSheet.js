import { createContext, useEffect, useMemo, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Sheet } from '../modals/Sheet';

const SCROLL_MARGIN = 12;

/** Holds { scrollToView, setFocusedView } for each FormField. */
export const FormScrollContext = createContext(null);

function useFormScrolling() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [focusedView, setFocusedView] = useState(null);
  const { isKeyboardOpen } = useContentInsets();
  const scrolling = useMemo(
    () => ({
      setFocusedView,
      scrollToView: view =>
        view.measureLayout(contentRef.current, (x, y) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
        ),
    }),
    [],
  );
  // The sheet shrinks above the keyboard, which can hide the focused field or its suggestions.
  useEffect(() => {
    if (isKeyboardOpen && focusedView) {
      scrolling.scrollToView(focusedView);
    }
  }, [isKeyboardOpen, focusedView, scrolling]);
  return { scrollRef, contentRef, scrolling };
}

/** A Sheet for the react-hook-form `form`, with Cancel and Save. While `hasChanges`, leaving it asks first. */
export function FormSheet({
  form,
  hasChanges,
  isSaving,
  onSave,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { scrollRef, contentRef, scrolling } = useFormScrolling();

  async function requestClose() {
    if (!hasChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      scrollRef={scrollRef}
      onClose={requestClose}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('common.cancel')}
            onPress={requestClose}
          />
          <Button label={t('common.save')} isBusy={isSaving} onPress={onSave} />
        </ButtonRow>
      }
      {...sheetProps}
    >
      <FormProvider {...form}>
        <FormScrollContext value={scrolling}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </FormScrollContext>
      </FormProvider>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 8 } });
