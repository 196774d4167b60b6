import { Text as NativeText } from 'react-native';
import {
  ITALIC_STYLE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
} from '../../constants/fonts';
import { useTheme } from '../../context/ThemeContext';

/** `variant` is a key of TEXT_STYLES, and `color` a key of the theme's colors. */
export function Text({
  variant = 'body',
  color = 'textDefault',
  isItalic,
  align,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        isItalic && ITALIC_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
