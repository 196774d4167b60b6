import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FittedText } from '../../../components/common/FittedText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { RADII, TOUCH_TARGET_SIZE } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getIndentWidth } from '../../../features/library/folderTree';

const ROW_PADDING = 14;

/**
 * `row` is an entry of listFolderRows with its `projectCount`. `hasToggleColumn` aligns it with
 * rows that expand, and `isCompact` shortens the count to a number.
 */
export function FolderRow({
  row: { folder, depth, hasChildren, isExpanded, projectCount },
  hasToggleColumn,
  isCompact,
  isSelected,
  handlers: { onOpenFolder, onToggleFolder, onShowMenu },
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, name } = folder;
  const countText = t('library.projectCount', { count: projectCount });
  const leafPadding = hasToggleColumn ? TOUCH_TARGET_SIZE : ROW_PADDING;
  const paddingLeft = getIndentWidth(depth) + (hasChildren ? 0 : leafPadding);
  const anchorRef = useRef(null);
  const showMenu = () => onShowMenu({ table: 'folders', id }, name, anchorRef);
  return (
    <View style={[styles.row, isSelected && styles.selected, { paddingLeft }]}>
      {hasChildren && (
        <IconButton
          icon={isExpanded ? 'expand-more' : 'chevron-right'}
          label={t('library.subfoldersOf', { name })}
          aria-expanded={isExpanded}
          onPress={() => onToggleFolder(id)}
        />
      )}
      <Touchable
        aria-label={name}
        aria-selected={isSelected}
        accessibilityHint={countText}
        onPress={() => onOpenFolder(id)}
        onLongPress={showMenu}
        style={styles.target}
      >
        <Icon name="folder" color="selectionStroke" />
        <FittedText variant="bodyBold" numberOfLines={2} style={styles.name}>
          {name}
        </FittedText>
        <Text
          variant="secondary"
          color={isSelected ? 'controlFill' : 'textMuted'}
        >
          {isCompact ? projectCount : countText}
        </Text>
      </Touchable>
      <IconButton
        ref={anchorRef}
        icon="more-vert"
        label={t('library.actionsFor', { name })}
        onPress={showMenu}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { borderRadius: RADII.button, backgroundColor: colors.controlTint },
  target: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
  },
  name: { flex: 1 },
}));
