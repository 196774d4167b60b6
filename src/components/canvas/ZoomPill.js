import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { Icon } from '../common/Icon';
import { usePillStyles } from '../common/Pill';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MARGIN = 12;
/** The height at the top of the canvas that the pill covers. */
export const ZOOM_PILL_INSET = MARGIN + TOUCH_TARGET_SIZE;

/** Shows the zoom level, and fits the diagram when pressed. */
export const ZoomPill = memo(function ZoomPill({ scale, onPress }) {
  const { t } = useTranslation();
  const pillStyles = usePillStyles();
  const zoomLevel = t('canvas.zoomLevel', {
    percent: Math.max(1, Math.round(scale * 100)),
  });
  return (
    <Touchable
      testID="canvas-zoom"
      aria-label={t('canvas.fitToScreen')}
      aria-valuetext={zoomLevel}
      onPress={onPress}
      style={[pillStyles.pill, styles.position]}
    >
      <Text
        variant="labelBold"
        color="controlFill"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.zoomLevel}
      >
        {zoomLevel}
      </Text>
      <Icon name="fit-screen" color="controlFill" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  position: { position: 'absolute', top: MARGIN, right: MARGIN },
  zoomLevel: { marginHorizontal: 3 },
});
