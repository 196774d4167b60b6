import { useState } from 'react';
import { TextInput } from 'react-native';
import { RADII } from '../../constants/dimensions';
import { FONTS, MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { Field } from './Field';

/** A labeled text input. Without `label`, pass `aria-label`. Other props, and `ref`, reach the TextInput. */
export function TextField({
  label,
  isRequired,
  accessory,
  error,
  maxFontSizeMultiplier = MAX_FONT_SCALE.content,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const theme = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Field
      label={label}
      isRequired={isRequired}
      accessory={accessory}
      error={error}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={style}
    >
      <TextInput
        aria-label={label}
        // Android would otherwise cover the app with a full-screen editor in landscape.
        disableFullscreenUI
        keyboardAppearance={theme.name}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        placeholderTextColor={theme.colors.textMuted}
        onFocus={event => {
          setHasFocus(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setHasFocus(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          props.multiline && styles.multiline,
          hasFocus && styles.focused,
          error && styles.invalid,
          inputStyle,
        ]}
        {...props}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.inputStroke,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceBackground,
    color: colors.textDefault,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  focused: { borderColor: colors.controlFill },
  invalid: { borderColor: colors.errorForeground },
}));
