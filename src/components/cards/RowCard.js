import { Children } from 'react';
import { View } from 'react-native';
import { RADII } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { Card } from './Card';

/** A card whose children are separated by dividers. */
export function RowCard({ children, style }) {
  const styles = useStyles();
  return (
    <Card style={style}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

/** One row of a RowCard, for a virtualized list that renders its rows separately. */
export function RowCardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        styles.divider,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  divider: { borderTopWidth: 1, borderColor: colors.dividerStroke },
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    backgroundColor: colors.surfaceBackground,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
