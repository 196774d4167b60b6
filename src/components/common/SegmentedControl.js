import { View } from 'react-native';
import { FittedText } from './FittedText';
import { Touchable } from './Touchable';
import { RADII, SHADOWS, TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/fonts';
import { createThemedStyles } from '../../context/ThemeContext';

/** `options` is [{ value, label }]; `label` names the group. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChecked && styles.checked]}>
              <FittedText
                variant="labelBold"
                color={isChecked ? 'controlFill' : 'edgeStroke'}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE.control}
              >
                {option.label}
              </FittedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.button,
    backgroundColor: colors.trackBackground,
  },
  target: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADII.input,
  },
  checked: {
    backgroundColor: colors.thumbBackground,
    boxShadow: SHADOWS.card,
  },
}));
