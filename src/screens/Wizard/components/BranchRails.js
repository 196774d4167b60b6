import { View } from 'react-native';
import { createThemedStyles } from '../../../context/ThemeContext';

// Deeper rails are closer together, which leaves the steps their width.
const WIDE_RAIL_COUNT = 2;
const MAX_RAIL_COUNT = 12;

/** Indents a row, with a vertical line for each branch that it is in. */
export function BranchRails({ row, activeBranchId, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {row.branchIds.slice(-MAX_RAIL_COUNT).map((branchId, depth) => (
        <View
          key={branchId}
          style={[
            styles.rail,
            depth < WIDE_RAIL_COUNT && styles.wideRail,
            branchId === row.id && styles.railStart,
            branchId === activeBranchId && styles.activeRail,
          ]}
        />
      ))}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  rail: { width: 2, marginRight: 6, backgroundColor: colors.inputStroke },
  wideRail: { marginLeft: 16, marginRight: 10 },
  railStart: { marginTop: 8 },
  activeRail: { backgroundColor: colors.selectionStroke },
  content: { flex: 1 },
}));
