import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThumbnail } from '../../features/thumbnails/useThumbnail';
import { Drawing } from '../canvas/Drawing';
import { NotationPicture } from './NotationPicture';

/** Fills its parent with a miniature of `diagram`, or with its type's picture while there is none. */
export const DiagramThumbnail = memo(function DiagramThumbnail({ diagram }) {
  const drawing = useThumbnail(diagram);
  return drawing ? (
    <View testID="thumbnail" style={styles.fill}>
      <Drawing drawing={drawing} />
    </View>
  ) : (
    <View testID="thumbnail-placeholder" style={styles.placeholder}>
      <NotationPicture diagramType={diagram.type} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { flex: 1, opacity: 0.4 },
});
