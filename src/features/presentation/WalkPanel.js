import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWindowClass } from '../../hooks/useWindowClass';
import { describeWalk, getMoveLabel } from './describeWalk';
import { WalkButton } from './WalkButton';
import { WalkCaption } from './WalkCaption';

// The caption and the choices each scroll beyond this share of the window's height.
const MAX_HEIGHT_RATIO = 0.26;

/** The caption and controls of a walk-through. `walkThrough` is the result of useWalkThrough. */
export function WalkPanel({ editor, walkThrough }) {
  const { t } = useTranslation();
  const { height, isLandscape, isTablet } = useWindowClass();
  const { walk } = walkThrough;
  const heightLimit = { maxHeight: height * MAX_HEIGHT_RATIO };
  return (
    <View
      style={[
        styles.panel,
        isTablet && styles.largePanel,
        isLandscape && styles.row,
      ]}
    >
      <WalkCaption
        key={walk.objectId}
        caption={describeWalk(t, editor, walk)}
        style={[heightLimit, isLandscape && styles.fill]}
      />
      <View style={[styles.controls, isLandscape && styles.sideControls]}>
        <WalkButton
          isIconOnly
          icon="stop"
          label={t('presentation.walk.stop')}
          onPress={walkThrough.stopWalk}
        />
        <WalkButton
          isIconOnly
          icon="arrow-back"
          label={t('presentation.walk.previous')}
          disabled={!walk.canGoBack}
          onPress={walkThrough.undoMove}
        />
        <ScrollView
          indicatorStyle="white"
          style={[styles.fill, heightLimit]}
          contentContainerStyle={styles.moves}
        >
          {walk.moves.map((move, index) => (
            <WalkButton
              key={index}
              label={getMoveLabel(t, editor, move)}
              icon={move.kind === 'next' ? 'arrow-forward' : null}
              onPress={() => walkThrough.makeMove(move)}
              style={styles.move}
            />
          ))}
          {walk.phase === 'end' && (
            <WalkButton
              icon="replay"
              label={t('presentation.walk.restart')}
              onPress={walkThrough.startWalk}
              style={styles.move}
            />
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  largePanel: { gap: 20, paddingHorizontal: 32, paddingVertical: 22 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  fill: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  sideControls: { width: '38%', minWidth: 280 },
  moves: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  move: { flexGrow: 1 },
});
