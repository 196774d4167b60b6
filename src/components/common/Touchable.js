import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that shows its pressed and disabled states. `onPress` receives no event. */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
