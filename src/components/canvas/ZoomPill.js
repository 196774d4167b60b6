import { useTranslation } from 'react-i18next';
import { RADII, SHADOWS, TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MARGIN = 12;
/** The height at the top of the canvas that the pill covers. */
export const ZOOM_PILL_INSET = MARGIN + TOUCH_TARGET_SIZE;

/** Shows the zoom level, and fits the diagram when pressed. */
export function ZoomPill({ scale, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const zoomLevel = t('canvas.zoomLevel', {
    percent: Math.max(1, Math.round(scale * 100)),
  });
  return (
    <Touchable
      testID="canvas-zoom"
      aria-label={t('canvas.fitToScreen')}
      aria-valuetext={zoomLevel}
      onPress={onPress}
      style={styles.pill}
    >
      <Text
        variant="labelBold"
        color="controlFill"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        {zoomLevel}
      </Text>
      <Icon name="fit-screen" color="controlFill" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    position: 'absolute',
    top: MARGIN,
    right: MARGIN,
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.card,
  },
}));
