import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { TOUCH_TARGET_SIZE } from '../../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../../constants/fonts';
import { getBranchName } from '../../../features/wizard/getRowName';

export function BranchRow({ wizard, row, isActive }) {
  const { t } = useTranslation();
  const name = getBranchName(t, row);
  return (
    <Touchable
      aria-label={t('wizard.branches.named', { name })}
      aria-selected={isActive}
      accessibilityHint={
        isActive ? t('common.rename') : t('wizard.branches.empty')
      }
      onPress={() => wizard.actions.tapBranch(row.branch)}
      style={styles.row}
    >
      <Badge
        label={isActive ? t('wizard.branches.active', { name }) : name}
        tone={isActive ? 'accent' : 'neutral'}
        style={styles.shrinking}
      />
      {isActive && <Icon name="edit" size={16} color="textMuted" />}
      {!isActive && row.branch.steps.length === 0 && (
        <Text
          variant="secondary"
          color="textMuted"
          numberOfLines={2}
          style={styles.hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        >
          {t('wizard.branches.empty')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    // The target reaches into the gaps around the row.
    marginTop: -2,
    marginBottom: -4,
  },
  hint: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
