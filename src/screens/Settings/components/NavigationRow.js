import { ListRow } from '../../../components/common/ListRow';

/** A row that opens a screen or a menu, and shows the current `value`. */
export function NavigationRow(props) {
  return (
    <ListRow
      aria-label={props.title}
      accessibilityHint={props.value}
      hasChevron
      {...props}
    />
  );
}
