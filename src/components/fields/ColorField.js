import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../../constants/dimensions';
import { useTheme } from '../../context/ThemeContext';
import {
  getSwatchColor,
  getSwatchName,
  SWATCH_NAMES,
} from '../../diagram/shapes/paints';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { SHEET_PADDING } from '../modals/Sheet';

const SWATCH_MARGIN = 4;
const ROW_WIDTH = SWATCH_NAMES.length * TOUCH_TARGET_SIZE;
const NAME_KEYS = {
  white: 'inspector.colors.white',
  teal: 'inspector.colors.teal',
  green: 'inspector.colors.green',
  gold: 'inspector.colors.gold',
  orange: 'inspector.colors.orange',
  red: 'inspector.colors.red',
  violet: 'inspector.colors.violet',
  blue: 'inspector.colors.blue',
};

const SHAPE_SWATCHES = SWATCH_NAMES.map(name => ({
  name,
  nameKey: NAME_KEYS[name],
  fill: `${name}.fill`,
  stroke: `${name}.stroke`,
}));
// A line has only a stroke, which white shares with teal, so the standard line color takes its position.
const LINE_SWATCHES = SHAPE_SWATCHES.map(swatch =>
  swatch.name === 'white'
    ? {
        ...swatch,
        nameKey: 'inspector.colors.default',
        fill: 'edge',
        stroke: 'edge',
      }
    : { ...swatch, fill: swatch.stroke },
);

/** `value` is a hex color, or null for `defaultSwatchName`. Choosing that swatch gives null, so that it stays inherited. */
export function ColorField({
  label,
  value,
  defaultSwatchName = 'white',
  isLine,
  onChange,
}) {
  const { t } = useTranslation();
  const { paints } = useTheme();
  const { width } = useWindowClass();
  // On a narrow phone, the touch targets extend into the sheet's padding.
  const overhang = SHEET_PADDING - (width - ROW_WIDTH) / 2;
  const rowStyle = { marginHorizontal: -Math.max(SWATCH_MARGIN, overhang) };
  const selectedName = value ? getSwatchName(value) : defaultSwatchName;

  function selectSwatch(name) {
    if (name !== selectedName) {
      onChange(name === defaultSwatchName ? null : getSwatchColor(name));
    }
  }

  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[
          styles.swatches,
          width >= ROW_WIDTH ? rowStyle : styles.twoRows,
        ]}
      >
        {(isLine ? LINE_SWATCHES : SHAPE_SWATCHES).map(
          ({ name, nameKey, fill, stroke }) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(nameKey)}
              aria-checked={name === selectedName}
              onPress={() => selectSwatch(name)}
              style={styles.target}
            >
              <View
                style={[
                  styles.swatch,
                  {
                    backgroundColor: paints[fill],
                    borderColor: paints[stroke],
                  },
                ]}
              >
                {name === selectedName && (
                  <Icon
                    name="check"
                    size={22}
                    color={isLine ? 'surfaceBackground' : 'textDefault'}
                  />
                )}
              </View>
            </Touchable>
          ),
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: {
    maxWidth: 440,
    flexDirection: 'row',
    justifyContent: 'space-between',
    margin: -SWATCH_MARGIN,
  },
  twoRows: { width: ROW_WIDTH / 2 + SWATCH_MARGIN, flexWrap: 'wrap' },
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: SWATCH_MARGIN,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
});
