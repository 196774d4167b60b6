import { View } from 'react-native';
import { RADII } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { Field } from '../common/Field';
import { Touchable } from '../common/Touchable';

/** One picture of a set from which the user chooses. */
export function Tile({ label, isSelected, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
      {...props}
    />
  );
}

/** `options` is [{ value, label, picture }]. A `value` of null stands for the first. */
export function TileField({ label, value, options, onChange }) {
  const styles = useStyles();
  const selectedValue = value ?? options[0].value;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {options.map(option => (
          <Tile
            key={option.value}
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() =>
              option.value !== selectedValue && onChange(option.value)
            }
          >
            {option.picture}
          </Tile>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    minWidth: 51,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 2,
    borderColor: colors.previewBackground,
    borderRadius: RADII.button,
    backgroundColor: colors.previewBackground,
  },
  selectedTile: { borderColor: colors.selectionStroke },
}));
