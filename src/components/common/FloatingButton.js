import { StyleSheet } from 'react-native';
import { PAGE_MARGIN, RADII, SHADOWS } from '../../constants/dimensions';
import { useToastOffset } from '../../hooks/useToastOffset';
import { Button } from './Button';

const HEIGHT = 56;

/** The screen's main action. Give the list below it FLOATING_BUTTON_CLEARANCE. */
export function FloatingButton(props) {
  useToastOffset(HEIGHT + PAGE_MARGIN);
  return <Button icon="add" style={styles.floating} {...props} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    minHeight: HEIGHT,
    paddingRight: 22,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
