import { G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { MIN_DETAIL_SCALE } from '../../diagram/scene/levelOfDetail';
import { buildBadgePaths, buildRingPath } from '../../diagram/scene/markPaths';

const RING_GAP = 5;
// Below this scale a ring stops shrinking on screen, so that it can still be found.
const MIN_RING_SCALE = 0.6;

// Each stroke is [width, opacity].
const SELECTION_STROKES = {
  object: [[2.5, 1]],
  edge: [
    [10, 0.3],
    [2.5, 1],
  ],
};
const GLOW_STROKES = [
  [20, 0.12],
  [14, 0.16],
  [8, 0.26],
  [2.5, 1],
];

function Ring({ item, strokes, scale, testID }) {
  const { colors } = useTheme();
  const unit = Math.max(1, MIN_RING_SCALE / scale);
  const d = buildRingPath(item, RING_GAP * unit);
  return (
    <G testID={testID}>
      {strokes.map(([width, opacity]) => (
        <Path
          key={width}
          d={d}
          fill="none"
          stroke={colors.selectionStroke}
          strokeWidth={width * unit}
          strokeOpacity={opacity}
          strokeLinejoin="round"
        />
      ))}
    </G>
  );
}

function WarningBadges({ items }) {
  const { paints } = useTheme();
  const { discs, glyphs } = buildBadgePaths(items);
  return (
    <G testID="canvas-warnings" stroke={paints.surface} strokeLinecap="round">
      <Path d={discs} fill={paints['orange.stroke']} strokeWidth={1.5} />
      <Path d={glyphs} fill="none" strokeWidth={2} />
    </G>
  );
}

/** Draws the glow, the selection ring and the warning badges of those `items` that have one. */
export function MarkLayer({
  items,
  scale,
  selectedId,
  highlightedId,
  warningIds,
}) {
  const selectedItem = items.find(({ id }) => id === selectedId);
  const highlightedItem = items.find(({ id }) => id === highlightedId);
  const warnedItems =
    warningIds && scale >= MIN_DETAIL_SCALE
      ? items.filter(({ id }) => warningIds.has(id))
      : [];
  return (
    <>
      {highlightedItem && (
        <Ring
          testID="canvas-highlight"
          item={highlightedItem}
          strokes={GLOW_STROKES}
          scale={scale}
        />
      )}
      {selectedItem && (
        <Ring
          testID="canvas-selection"
          item={selectedItem}
          strokes={SELECTION_STROKES[selectedItem.kind]}
          scale={scale}
        />
      )}
      {warnedItems.length > 0 && <WarningBadges items={warnedItems} />}
    </>
  );
}
