import { memo } from 'react';
import { getNotation } from '../../diagram/notations/registry';
import { Drawing } from '../canvas/Drawing';

const PICTURE_SIZE = { width: 120, height: 76 };

/** Fills its parent with the picture of a diagram type. */
export const NotationPicture = memo(function NotationPicture({ diagramType }) {
  const primitives = getNotation(diagramType).drawPicture();
  return <Drawing drawing={{ ...PICTURE_SIZE, primitives }} />;
});
