import { memo } from 'react';
import { View } from 'react-native';
import { RADII } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { drawSymbol } from '../../diagram/scene/drawSymbol';
import { Drawing } from './Drawing';

/** The small picture of an object. `fields` is an object, or a palette item's `fields`. */
export const ObjectSymbol = memo(function ObjectSymbol({
  diagramType,
  fields,
  width = 42,
  height = 34,
}) {
  return (
    <Drawing
      drawing={drawSymbol(diagramType, fields)}
      width={width}
      height={height}
    />
  );
});

/** An ObjectSymbol on a tinted square, for the start of a list row. */
export function SymbolTile(props) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <ObjectSymbol width={32} height={28} {...props} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.previewBackground,
  },
}));
