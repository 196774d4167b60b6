import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { IconTile } from '../../../components/common/IconTile';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Text } from '../../../components/common/Text';
import { PAGE_MARGIN } from '../../../constants/dimensions';
import { BranchRails } from './BranchRails';
import { Hint } from './Hint';

/** The `branchIds` of a row are the depths of its ancestors. */
function listOutlineRows(items, branchIds = []) {
  return items.flatMap(({ label, children }) => [
    { label, branchIds },
    ...listOutlineRows(children, [...branchIds, branchIds.length]),
  ]);
}

function renderRow({ item }) {
  return (
    <BranchRails row={item}>
      <Card style={styles.card}>
        <Text variant={item.branchIds.length === 0 ? 'bodyBold' : 'body'}>
          {item.label}
        </Text>
      </Card>
    </BranchRails>
  );
}

export function OutlinePreview({ items }) {
  const { t } = useTranslation();
  const rows = listOutlineRows(items);
  if (rows.length === 0) {
    return (
      <Hint
        title={t('wizard.outline.emptyTitle')}
        message={t('wizard.outline.emptyMessage')}
      >
        <IconTile icon="account-tree" />
      </Hint>
    );
  }
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <SectionHeading
          title={t('wizard.outline.preview', { count: rows.length })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN },
  card: { marginVertical: 3, paddingHorizontal: 12, paddingVertical: 8 },
});
