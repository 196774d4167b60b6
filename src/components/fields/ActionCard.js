import { createThemedStyles } from '../../context/ThemeContext';
import { RowCard } from '../cards/RowCard';

/** The action rows of a form. A sheet has the color of a card, so an outline replaces the shadow. */
export function ActionCard({ style, children }) {
  const styles = useStyles();
  return <RowCard style={[styles.card, style]}>{children}</RowCard>;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.dividerStroke,
    boxShadow: 'none',
  },
}));
