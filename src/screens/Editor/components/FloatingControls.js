import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listObjects } from '../../../diagram/model/queries';
import { canWalkFrom } from '../../../diagram/reading/walkThrough';
import { getElementName } from '../../../features/editor/getElementName';
import { WalkButton } from '../../../features/presentation/WalkButton';
import { ActionBar } from './ActionBar';
import { TargetPrompt } from './TargetPrompt';

const MARGIN = 12;

function SelectionControls({ editor, actions }) {
  const { t } = useTranslation();
  const { model, selectedId, targetMode, languageOrder } = editor;
  const name = getElementName(t, model, selectedId, languageOrder);
  return targetMode ? (
    <TargetPrompt
      type={targetMode.type}
      name={name}
      onCancel={editor.leaveMode}
    />
  ) : (
    <ActionBar name={name} actions={actions} />
  );
}

/** Floats at the bottom of the canvas or outline: the selection's actions or, in a presentation, the walk-through's start. */
export function FloatingControls({
  editor,
  elementActions,
  isPresenting,
  walkThrough,
  onHeightChange,
}) {
  const { t } = useTranslation();
  const { model, selectedId } = editor;
  const walkAction = isPresenting &&
    canWalkFrom(model, selectedId) && {
      icon: 'play-arrow',
      label: t('presentation.walk.startHere'),
      isContextual: true,
      onPress: () => walkThrough.startWalkAt(selectedId),
    };
  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={styles.controls}
    >
      {selectedId ? (
        <SelectionControls
          editor={editor}
          actions={[
            ...elementActions.listActions(selectedId),
            walkAction,
          ].filter(Boolean)}
        />
      ) : (
        listObjects(model).length > 0 && (
          <WalkButton
            icon="play-arrow"
            label={t('presentation.walk.start')}
            onPress={walkThrough.startWalk}
            style={styles.walkButton}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    bottom: 0,
    paddingBottom: MARGIN,
    pointerEvents: 'box-none',
  },
  walkButton: { alignSelf: 'flex-end' },
});
