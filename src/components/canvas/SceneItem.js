import { memo } from 'react';
import { G } from 'react-native-svg';
import { drawItem } from '../../diagram/scene/drawItem';
import { isDeepEqual } from '../../diagram/isDeepEqual';
import { formatPoint } from '../../diagram/shapes/paths';
import { Primitives } from './Primitives';

function formatLabelOffset({ frame, labelFrame }) {
  return (
    labelFrame && formatPoint(labelFrame.x - frame.x, labelFrame.y - frame.y)
  );
}

/** An object's primitives are relative to its frame, so moving it does not change them. */
function hasSamePrimitives({ item: a }, { item: b }) {
  if (a === b) {
    return true;
  }
  return a.kind === 'object'
    ? a.measurement === b.measurement &&
        a.frame.width === b.frame.width &&
        a.frame.height === b.frame.height &&
        formatLabelOffset(a) === formatLabelOffset(b)
    : isDeepEqual(a, b);
}

const ItemPrimitives = memo(function ItemPrimitives({ item }) {
  return <Primitives primitives={drawItem(item).primitives} />;
}, hasSamePrimitives);

/** One object or edge. It sets no `opacity`, for which Android allocates a bitmap of the whole Svg. */
export const SceneItem = memo(
  function SceneItem({ item, opacity }) {
    const { id, frame } = item;
    return (
      <G
        testID={`canvas-item-${id}`}
        transform={frame && `translate(${formatPoint(frame.x, frame.y)})`}
        fillOpacity={opacity}
        strokeOpacity={opacity}
      >
        <ItemPrimitives item={item} />
      </G>
    );
  },
  (previous, next) =>
    previous.opacity === next.opacity &&
    isDeepEqual(previous.item.frame, next.item.frame) &&
    hasSamePrimitives(previous, next),
);
