import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Menu } from '../modals/Menu';
import { SearchableListSheet } from '../modals/SearchableListSheet';
import { SHEET_PADDING } from '../modals/Sheet';
import { filterByQuery } from '../../diagram/text/filterByQuery';
import { NoMatchState } from './NoMatchState';

const MAX_MENU_LENGTH = 12;

function getFullName({ label, subtitle }) {
  return subtitle ? `${label}, ${subtitle}` : label;
}

function SearchableMenuSheet({ title, items, onClose }) {
  const { t } = useTranslation();
  return (
    <SearchableListSheet
      title={title}
      searchLabel={t('inspector.fields.search')}
      listMatches={query => filterByQuery(items, query, getFullName)}
      getItemKey={item => String(item.value)}
      renderRow={item => (
        <ListRow
          aria-label={getFullName(item)}
          aria-selected={item.isSelected}
          leading={item.leading}
          title={item.label}
          subtitle={item.subtitle}
          trailing={item.isSelected && <Icon name="check" />}
          onPress={() => onClose(item)}
          style={styles.row}
        />
      )}
      emptyState={<NoMatchState />}
      onClose={onClose}
    />
  );
}

/**
 * Returns pickOption({ title, options, value, anchorRef, onChange }), which offers `options`, [{ value,
 * label, subtitle, leading }], in a Menu and calls `onChange` with a different value. A long list is searchable.
 */
export function useOptionPicker() {
  const { showOverlay } = useOverlays();
  return async function pickOption({
    title,
    options,
    value,
    anchorRef,
    onChange,
  }) {
    const items = options.map(option => ({
      ...option,
      isSelected: option.value === value,
    }));
    const Picker = items.length > MAX_MENU_LENGTH ? SearchableMenuSheet : Menu;
    const item = await showOverlay(close => (
      <Picker
        title={title}
        items={items}
        anchorRef={anchorRef}
        onClose={close}
      />
    ));
    if (item && !item.isSelected) {
      onChange(item.value);
    }
  };
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SHEET_PADDING, paddingVertical: 8 },
});
