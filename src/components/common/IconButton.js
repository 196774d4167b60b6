import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { Icon } from './Icon';
import { memoizeButton } from './memoizeButton';
import { Touchable } from './Touchable';

/** `label` is what a screen reader announces. */
export const IconButton = memoizeButton(function IconButton({
  icon,
  label,
  color = 'textMuted',
  size = 24,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
