import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { MAX_FORM_WIDTH } from '../../../constants/dimensions';
import { findSplit, MIN_BRANCH_COUNT } from '../../../diagram/wizard/steps';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useToastOffset } from '../../../hooks/useToastOffset';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { EntryInput } from './EntryInput';
import { KindChips } from './KindChips';
import { WhoChips } from './WhoChips';

// In a lower window, the keyboard leaves no room for a second row of chips.
const MIN_TWO_ROW_HEIGHT = 700;

function ChipRow({ trailing, children }) {
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
      {trailing}
    </View>
  );
}

function EntryAction({ actions, values: { steps, editedId } }) {
  const { t } = useTranslation();
  if (!editedId) {
    return (
      <IconButton
        icon="content-paste"
        color="iconForeground"
        label={t('wizard.paste.list')}
        onPress={actions.pasteList}
        style={styles.action}
      />
    );
  }
  return (
    <IconButton
      icon="delete-outline"
      color="errorForeground"
      label={t('common.delete')}
      disabled={
        findSplit(steps, editedId)?.branches.length === MIN_BRANCH_COUNT
      }
      onPress={() => actions.deleteRow(editedId)}
      style={styles.action}
    />
  );
}

/** Sits on the keyboard. Its one input stays mounted in every mode and orientation. */
export function EntryBar({ wizard }) {
  const { control, mapping, point, actions } = wizard;
  const values = useWatch({ control });
  const { height, isLandscape, isTablet, isWide } = useWindowClass();
  const [barHeight, setBarHeight] = useState(0);
  useToastOffset(barHeight);
  useBackHandler(
    actions.leaveModes,
    Boolean(values.nameField || values.editedId || values.isPickingTarget),
  );
  const isSideBySide = isLandscape && isWide && !isTablet;
  const isLow = height < MIN_TWO_ROW_HEIGHT;
  const whoChips = (point.hasLanes || Boolean(mapping.participantKeys)) && (
    <WhoChips wizard={wizard} values={values} isCollapsed={isLow} />
  );
  const hasWhoRow = whoChips && !isLow;
  return (
    <View
      style={isSideBySide ? styles.sideBySide : styles.stacked}
      onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
    >
      <View style={isSideBySide && styles.chipColumn}>
        {hasWhoRow && <ChipRow>{whoChips}</ChipRow>}
        <ChipRow trailing={<EntryAction actions={actions} values={values} />}>
          {!hasWhoRow && whoChips}
          {(hasWhoRow || !values.nameField) && (
            <KindChips wizard={wizard} values={values} />
          )}
        </ChipRow>
      </View>
      <EntryInput
        wizard={wizard}
        values={values}
        style={isSideBySide && styles.inputColumn}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: 2,
    paddingTop: 2,
    paddingBottom: 8,
  },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
  },
  chipColumn: { flex: 6 },
  inputColumn: { flex: 5 },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  chips: { alignItems: 'center', gap: 6, paddingHorizontal: 12 },
  action: { marginRight: 6 },
});
