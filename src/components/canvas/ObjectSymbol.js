import { useMemo } from 'react';
import { drawSymbol } from '../../diagram/scene/drawSymbol';
import { IconTile } from '../common/IconTile';
import { Drawing } from './Drawing';

/** The small picture of an object. `fields` is an object, or a palette item's `fields`. */
export function ObjectSymbol({ diagramType, fields, width = 42, height = 34 }) {
  return useMemo(
    () => (
      <Drawing
        drawing={drawSymbol(diagramType, fields)}
        width={width}
        height={height}
      />
    ),
    [diagramType, fields, width, height],
  );
}

/** An ObjectSymbol on a tinted square, for the start of a list row. */
export function SymbolTile(props) {
  return (
    <IconTile>
      <ObjectSymbol width={32} height={28} {...props} />
    </IconTile>
  );
}
