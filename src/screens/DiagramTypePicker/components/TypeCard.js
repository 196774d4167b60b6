import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { NotationPicture } from '../../../components/cards/NotationPicture';
import { FittedText } from '../../../components/common/FittedText';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { RADII } from '../../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useWindowClass } from '../../../hooks/useWindowClass';

const NARROW_CARD_WIDTH = 108;
const PICTURE_ASPECT_RATIO = 1.6;
const MAX_PICTURE_HEIGHT = 88;

export function TypeCard({ notation, width, isSelected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  const height = Math.min(
    MAX_PICTURE_HEIGHT,
    Math.round(width / PICTURE_ASPECT_RATIO),
  );
  return (
    <Touchable
      role="radio"
      aria-label={t(notation.nameKey)}
      aria-checked={isSelected}
      accessibilityHint={t(notation.purposeKey)}
      onPress={() => onSelect(notation)}
      style={{ width }}
    >
      <Card style={styles.card}>
        <View style={[styles.picture, { height }]}>
          <NotationPicture diagramType={notation.type} />
        </View>
        <FittedText
          variant={width < NARROW_CARD_WIDTH ? 'captionBold' : 'labelBold'}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.name}
        >
          {t(notation.shortNameKey)}
        </FittedText>
        {isTablet && (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.purpose}
          >
            {t(notation.purposeKey)}
          </Text>
        )}
        {isSelected && <View style={styles.selection} />}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexGrow: 1 },
  picture: { padding: 4, backgroundColor: colors.previewBackground },
  name: { marginHorizontal: 4, paddingVertical: 7 },
  purpose: { marginTop: -5, paddingHorizontal: 8, paddingBottom: 9 },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.controlFill,
    borderRadius: RADII.card,
  },
}));
