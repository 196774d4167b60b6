import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Pill } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';
import { listObjects } from '../../diagram/model/queries';
import { useWindowClass } from '../../hooks/useWindowClass';
import { OutlineList } from './OutlineList';

// In a narrower window, or with larger text, a worded button would cut off the title.
const MIN_WIDTH_FOR_PILL = 360;

/** The outline with its heading: beside the canvas when `isSidebar`, and otherwise instead of it. `trailing` follows the title. */
export function OutlinePanel({
  editor,
  elementActions,
  isSidebar,
  bottomInset,
  trailing,
  onClose,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowClass();
  const count = listObjects(editor.model).length;
  // On a phone the keyboard leaves no room for the heading.
  const hasHeading = isSidebar || !editor.labelMode;
  return (
    <View testID="outline" style={isSidebar ? styles.sidebar : styles.fill}>
      {hasHeading && (
        <View style={styles.heading}>
          <View style={styles.fill}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
              {t('outline.title')}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
              {t('outline.objectCount', { count })}
            </Text>
          </View>
          {trailing}
          {isSidebar || width / fontScale < MIN_WIDTH_FOR_PILL ? (
            <IconButton
              icon="close"
              label={t('outline.close')}
              onPress={onClose}
            />
          ) : (
            <Pill
              icon="account-tree"
              label={t('outline.showDiagram')}
              onPress={onClose}
            />
          )}
        </View>
      )}
      <OutlineList
        editor={editor}
        elementActions={elementActions}
        bottomInset={isSidebar ? 0 : bottomInset}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  sidebar: {
    width: '42%',
    maxWidth: 360,
    borderRightWidth: 1,
    borderColor: colors.dividerStroke,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.dividerStroke,
  },
}));
