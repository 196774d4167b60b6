import { memo } from 'react';
import { G } from 'react-native-svg';
import { groupItems } from '../../diagram/collections';
import { getCenter } from '../../diagram/geometry';
import {
  drawSilhouettes,
  splitByDetail,
} from '../../diagram/scene/levelOfDetail';
import { Primitives } from './Primitives';
import { SceneItem } from './SceneItem';

const DIMMED_OPACITY = 0.28;

/** Draws `items`, which lie in the scene rectangle `area`. Those outside `activeIds` are dimmed. */
export const ItemLayer = memo(function ItemLayer({
  items,
  area,
  scale,
  activeIds,
}) {
  const { detailedItems, simplifiedItems } = splitByDetail(
    items,
    getCenter(area),
    scale,
  );
  const getOpacity = ({ id }) =>
    !activeIds || activeIds.has(id) ? 1 : DIMMED_OPACITY;
  return (
    <>
      {detailedItems.map(item => (
        <SceneItem
          key={item.id}
          item={item}
          opacity={getOpacity(item) * (item.opacity ?? 1)}
        />
      ))}
      {Array.from(
        groupItems(simplifiedItems, getOpacity),
        ([opacity, group]) => (
          <G key={opacity} fillOpacity={opacity} strokeOpacity={opacity}>
            <Primitives primitives={drawSilhouettes(group, scale)} />
          </G>
        ),
      )}
    </>
  );
});
