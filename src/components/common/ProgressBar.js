import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';

/** `ratio` runs from 0 to 1. `label` is what a screen reader announces. */
export function ProgressBar({ label, ratio }) {
  const styles = useStyles();
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.dividerStroke },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.controlFill },
}));
