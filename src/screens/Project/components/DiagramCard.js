import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { DiagramThumbnail } from '../../../components/cards/DiagramThumbnail';
import { FittedText } from '../../../components/common/FittedText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../context/ThemeContext';
import { resolveText } from '../../../diagram/model/localizedText';
import { getNotation } from '../../../diagram/notations/registry';

export function DiagramCard({ diagram, languageOrder, onOpen, onShowMenu }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const notation = getNotation(diagram.type);
  const { text: name, isFallback } = resolveText(diagram.name, languageOrder);
  const anchorRef = useRef(null);
  const showMenu = () => onShowMenu(diagram, anchorRef);
  return (
    <Card style={styles.fill}>
      <Touchable
        aria-label={name}
        accessibilityHint={t(notation.nameKey)}
        onPress={() => onOpen(diagram)}
        onLongPress={showMenu}
        style={styles.fill}
      >
        <View style={styles.preview}>
          <View style={styles.thumbnail}>
            <DiagramThumbnail diagram={diagram} />
          </View>
        </View>
        <View style={styles.texts}>
          <FittedText
            variant="labelBold"
            isItalic={isFallback}
            numberOfLines={2}
            style={styles.name}
          >
            {name}
          </FittedText>
          <View style={styles.type}>
            <Icon name={notation.icon} size={14} color="textMuted" />
            <FittedText
              variant="caption"
              color="textMuted"
              numberOfLines={2}
              style={styles.typeName}
            >
              {t(notation.nameKey)}
            </FittedText>
          </View>
        </View>
      </Touchable>
      <IconButton
        ref={anchorRef}
        icon="more-vert"
        size={20}
        label={t('library.actionsFor', { name })}
        onPress={showMenu}
        style={styles.menuButton}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flexGrow: 1 },
  preview: { aspectRatio: 1.52, backgroundColor: colors.previewBackground },
  thumbnail: { position: 'absolute', inset: 10 },
  texts: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingVertical: 9,
    paddingLeft: 12,
    paddingRight: 8,
  },
  name: { fontSize: 15 },
  type: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 16,
  },
  typeName: { flex: 1 },
  menuButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: 7,
    paddingRight: 3,
  },
}));
